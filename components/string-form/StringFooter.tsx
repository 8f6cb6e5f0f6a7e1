import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ArrowRightIcon, CheckIcon, MicIcon, PlusIcon } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { isReportLocked } from '@/domain/workflow/signing';
import { findNextOpenString } from '@/domain/workflow/stringSequence';
import type { ReportDetails, StringMeasurement } from '@/types/report';
import { useAddStrings } from '@/utils/hooks/useAddStrings';
import { useIsCompact } from '@/utils/hooks/useIsCompact';
import { navigateBack, routes } from '@/utils/routes';

interface StringFooterProps {
  details: ReportDetails;
  measurement: StringMeasurement;
  onDictate(): void;
}

export function StringFooter({ details, measurement, onDictate }: StringFooterProps) {
  const { t } = useTranslation();
  const { addStringAfter } = useAddStrings(details);
  const isCompact = useIsCompact();
  const nextString = findNextOpenString(details, measurement.id);

  function openString(openedString: StringMeasurement | null) {
    // Blurring gives the warning for a flagged field before its string is left.
    Keyboard.dismiss();
    if (openedString) router.replace(routes.string(details.report.id, openedString.id));
  }

  function finishStrings() {
    Keyboard.dismiss();
    navigateBack(routes.step(details.report.id, 'measurements'));
  }

  if (isReportLocked(details)) {
    return <Button icon={CheckIcon} label={t('common.done')} onPress={finishStrings} />;
  }
  return (
    <View style={styles.row}>
      <Button
        variant="frame"
        icon={MicIcon}
        label={t('dictation.action')}
        isLabelHidden={isCompact}
        onPress={onDictate}
        style={styles.fixed}
      />
      {nextString ? (
        <Button
          label={t('string.next')}
          trailingIcon={ArrowRightIcon}
          onPress={() => openString(nextString)}
          style={styles.flexible}
        />
      ) : (
        <>
          <Button
            variant="frame"
            icon={PlusIcon}
            label={t('string.addShort')}
            accessibilityLabel={t('string.add')}
            onPress={() => openString(addStringAfter(measurement))}
            style={styles.flexible}
          />
          <Button label={t('common.done')} onPress={finishStrings} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fixed: { flexGrow: 0 },
  flexible: { flexShrink: 1 },
});
