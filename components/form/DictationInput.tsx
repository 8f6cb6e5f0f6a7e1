import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { cardColors, cardTones, fonts, radii, sizes, spacing, typography } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

import { FieldFrame } from './FieldFrame';
import { MicrophoneButton } from './MicrophoneButton';
import { useDictation } from './useDictation';
import { useFieldOrder } from './useFieldOrder';

export interface DictationInputHandle {
  focus(): void;
  startDictation(): void;
}

export type NativeInputProps = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'keyboardType' | 'multiline' | 'placeholder'
>;

interface DictationInputProps extends NativeInputProps {
  ref?: Ref<DictationInputHandle>;
  name: string;
  label: string;
  isLabelHidden?: boolean;
  text: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  onBlur?(): void;
  isNumeric?: boolean;
  unit?: string;
  isFlagged?: boolean;
  error?: string;
  hint?: string;
  leadingControl?: ReactNode;
}

const TEXT_FONT = { fontFamily: fonts.regular, fontSize: 16, fontVariant: undefined };
const MAX_FONT_SCALE = 2;
const MICROPHONE_INSET = 42;
const UNIT_CHARACTER_WIDTH = 9;

/** The text box of every field, with its label, unit, microphone and messages. */
export function DictationInput({
  ref,
  name,
  label,
  isLabelHidden,
  text,
  onFocus,
  onBlur,
  isNumeric = false,
  unit = '',
  isFlagged = false,
  error,
  hint,
  leadingControl,
  keyboardType,
  ...inputProps
}: DictationInputProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { inputRef, dictationProps, isDictating, startDictation, focusInput } = useDictation({
    text,
    keyboardType,
    onBlur: () => {
      if (isFlagged) haptics.signalWarning();
      onBlur?.();
    },
  });
  const returnKeyProps = useFieldOrder(name, inputRef);
  useImperativeHandle(ref, () => ({ focus: () => focusInput(), startDictation }));

  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { fontFamily, fontSize, fontVariant } = isNumeric ? typography.reading : TEXT_FONT;
  const height = sizes.control + Math.max(0, fontScale - 1) * fontSize;
  const paddingRight = MICROPHONE_INSET + unit.length * UNIT_CHARACTER_WIDTH * fontScale;

  return (
    <FieldFrame
      name={name}
      label={isLabelHidden ? undefined : label}
      error={error}
      hints={[hint, isDictating && t('dictation.hint')]}
    >
      <View style={styles.row}>
        {leadingControl}
        <TextInput
          {...inputProps}
          {...dictationProps}
          {...(!inputProps.multiline && returnKeyProps)}
          ref={inputRef}
          mode="outlined"
          aria-label={label}
          value={text}
          autoComplete="off"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={cardColors.placeholder}
          error={Boolean(error) || isFlagged}
          onFocus={() => onFocus?.()}
          outlineStyle={styles.outline}
          style={[styles.input, { fontSize }, !inputProps.multiline && { height }]}
          contentStyle={[
            styles.text,
            inputProps.multiline && styles.multilineText,
            { fontFamily, fontVariant, paddingRight },
          ]}
        />
        <View style={[styles.accessories, { height }]}>
          <AppText variant="detail" color={cardColors.secondaryText} style={styles.unit}>
            {unit}
          </AppText>
          <MicrophoneButton
            fieldLabel={label}
            color={isDictating ? cardTones.info.text : undefined}
            onPress={startDictation}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
  outline: { borderRadius: radii.control },
  text: { paddingLeft: spacing.md },
  multilineText: { paddingTop: 15, paddingBottom: 15, lineHeight: 22 },
  accessories: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  unit: { marginRight: -spacing.sm, pointerEvents: 'none' },
});
