import { router } from 'expo-router';
import { useContext } from 'react';

import { ReadOnlyContext } from '@/components/form/FormContext';
import { SummaryCard } from '@/components/SummaryCard';
import { ChevronRightIcon, PencilIcon, SunIcon } from '@/constants/icons';
import { frameTones } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { findMissingInstrumentFields } from '@/domain/workflow/requiredFields';
import type { Report } from '@/types/report';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

export function ConditionsCard({ report }: { report: Report }) {
  const { t, formatDate } = useLocalization();
  const isReadOnly = useContext(ReadOnlyContext);
  const [missingField] = findMissingInstrumentFields(report);
  const instrument = joinParts([
    joinParts([report.instrumentMake, report.instrumentModel], ' '),
    report.calibrationDate &&
      t('instrument.calibrated', { date: formatDate(report.calibrationDate) }),
  ]);
  return (
    <SummaryCard
      icon={SunIcon}
      title={report.weather.trim() || t('conditions.title')}
      detail={missingField ? t('instrument.missing') : instrument}
      detailColor={missingField && frameTones.warning.text}
      actionIcon={isReadOnly ? ChevronRightIcon : PencilIcon}
      onPress={() => router.navigate(routes.conditions(report.id, missingField))}
    />
  );
}
