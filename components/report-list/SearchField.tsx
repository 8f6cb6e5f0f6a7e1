import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MicrophoneButton } from '@/components/form/MicrophoneButton';
import { useDictation } from '@/components/form/useDictation';
import { IconButton } from '@/components/IconButton';
import { SearchIcon, XIcon } from '@/constants/icons';
import { fonts, frameColors, radii, sizes, spacing } from '@/constants/theme';

interface SearchFieldProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps) {
  const { t } = useTranslation();
  const { inputRef, dictationProps, isDictating, startDictation } = useDictation({ text: query });
  const label = t('search.placeholder');
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <SearchIcon size={20} color={frameColors.secondaryText} />
        <TextInput
          {...dictationProps}
          ref={inputRef}
          role="searchbox"
          aria-label={label}
          placeholder={label}
          placeholderTextColor={frameColors.secondaryText}
          selectionColor={frameColors.accent}
          value={query}
          onChangeText={onChangeQuery}
          returnKeyType="search"
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon={XIcon}
            label={t('search.clear')}
            color={frameColors.secondaryText}
            onPress={() => onChangeQuery('')}
          />
        )}
        <MicrophoneButton
          fieldLabel={label}
          color={frameColors.secondaryText}
          onPress={startDictation}
        />
      </View>
      {isDictating && (
        <AppText variant="label" color={frameColors.secondaryText} aria-live="polite">
          {t('dictation.hint')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: frameColors.border,
    borderRadius: radii.control,
    backgroundColor: frameColors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    color: frameColors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
});
