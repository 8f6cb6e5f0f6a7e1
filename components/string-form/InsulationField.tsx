import { memo, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { DictationInput, type DictationInputHandle } from '@/components/form/DictationInput';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { ReadOnlyField } from '@/components/form/ReadOnlyField';
import { useNumberInput } from '@/components/form/useNumberInput';
import { Touchable } from '@/components/Touchable';
import { cardColors, radii, solidColors, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { StringChanges } from '@/domain/editing/dependentEdits';

interface InsulationFieldProps {
  name: 'insPosMOhm' | 'insNegMOhm';
  value: number | null;
  isOverRange: boolean;
  isFlagged: boolean;
  onUpdate(changes: StringChanges): void;
}

/** The number pad has no ">" key, so a toggle beside the field writes it into the text. */
export const InsulationField = memo(function InsulationField({
  name,
  value,
  isOverRange,
  isFlagged,
  onUpdate,
}: InsulationFieldProps) {
  const { t, formatReading } = useLocalization();
  const isReadOnly = useContext(ReadOnlyContext);
  const inputRef = useRef<DictationInputHandle>(null);
  const label = t(`field.${name}`);

  function storeReading(newValue: number | null, newIsOverRange: boolean) {
    onUpdate(
      name === 'insPosMOhm'
        ? { insPosMOhm: newValue, insPosIsOverRange: newIsOverRange }
        : { insNegMOhm: newValue, insNegIsOverRange: newIsOverRange },
    );
  }

  const { inputProps, readOnlyText, isEditing } = useNumberInput({
    name,
    value,
    isOverRange,
    onChange: storeReading,
  });
  if (isReadOnly)
    return <ReadOnlyField name={name} label={label} text={readOnlyText} variant="reading" />;

  const isToggleOn = value === null ? inputProps.text.startsWith('>') : isOverRange;

  function toggleOverRange() {
    if (value === null) {
      inputProps.onChangeText(isToggleOn ? '' : '>');
      inputRef.current?.focus();
    } else if (isEditing) {
      inputProps.onChangeText(formatReading(value, !isToggleOn));
    } else {
      storeReading(value, !isToggleOn);
    }
  }

  return (
    <DictationInput
      {...inputProps}
      ref={inputRef}
      label={label}
      isFlagged={isFlagged}
      leadingControl={
        <OverRangeToggle fieldLabel={label} isOn={isToggleOn} onPress={toggleOverRange} />
      }
    />
  );
});

function OverRangeToggle({
  fieldLabel,
  isOn,
  onPress,
}: {
  fieldLabel: string;
  isOn: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={t('insulation.overRange', { label: fieldLabel })}
      onPress={onPress}
      style={[styles.toggle, isOn && styles.toggleOn]}
    >
      <AppText
        variant="strong"
        maxFontSizeMultiplier={1.2}
        color={isOn ? cardColors.background : cardColors.secondaryText}
      >
        {t('insulation.overRangeShort')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: cardColors.control,
  },
  toggleOn: { backgroundColor: solidColors.selected },
});
