import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/FieldRow';
import { createFormRegistry, FormContext } from '@/components/form/FormContext';
import { NumberField } from '@/components/form/NumberField';
import { ModuleSpecField } from '@/components/ModuleSpecField';
import { SheetPanel } from '@/components/Sheet';
import { cardColors } from '@/constants/theme';
import { listMissingStringMppts, listMppts } from '@/domain/editing/createStrings';
import type { Inverter, ReportDetails } from '@/types/report';
import { useAddStrings } from '@/utils/hooks/useAddStrings';

interface StringSetupSheetProps {
  details: ReportDetails;
  inverter: Inverter;
  onClose(): void;
}

export function StringSetupSheet(props: StringSetupSheetProps) {
  const [registry] = useState(() => createFormRegistry(['stringsPerMppt', 'moduleCount']));
  return (
    <Portal>
      <FormContext value={registry}>
        <StringSetupPanel {...props} />
      </FormContext>
    </Portal>
  );
}

function StringSetupPanel({ details, inverter, onClose }: StringSetupSheetProps) {
  const { t } = useTranslation();
  const { setUpInverter } = useAddStrings(details);
  const latestString = details.strings.at(-1);
  const [stringsPerMppt, setStringsPerMppt] = useState<number | null>(1);
  const [moduleCount, setModuleCount] = useState(latestString?.moduleCount ?? null);
  const [moduleSpecId, setModuleSpecId] = useState(latestString?.moduleSpecId);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const moduleSpec =
    details.moduleSpecs.find(({ id }) => id === moduleSpecId) ?? details.moduleSpecs[0];
  const addedCount = listMissingStringMppts(details, inverter, stringsPerMppt ?? 0).length;
  const isAlreadySetUp = stringsPerMppt !== null && addedCount === 0;
  const getError = (value: number | null) =>
    isSubmitted && value === null ? t('numberError.required') : undefined;

  function createStrings() {
    setIsSubmitted(true);
    if (!moduleSpec || stringsPerMppt === null || moduleCount === null) return;
    if (setUpInverter(inverter, { moduleSpec, stringsPerMppt, moduleCount })) onClose();
  }

  const summary =
    inverter.mpptCount === null
      ? t('stringSetup.mpptCountMissing')
      : t('stringSetup.summary', { count: listMppts(details, inverter).length });
  return (
    <SheetPanel
      title={t('stringSetup.title')}
      onDismiss={onClose}
      footer={
        <Button
          label={
            addedCount > 0 ? t('stringSetup.create', { count: addedCount }) : t('stringSetup.title')
          }
          isDisabled={isAlreadySetUp}
          onPress={createStrings}
        />
      }
    >
      <AppText color={cardColors.secondaryText}>
        {isAlreadySetUp ? t('stringSetup.nothingToAdd') : summary}
      </AppText>
      <FieldRow minFieldWidth={120}>
        <NumberField
          name="stringsPerMppt"
          value={stringsPerMppt}
          error={getError(stringsPerMppt)}
          onChange={(_name, value) => setStringsPerMppt(value)}
        />
        <NumberField
          name="moduleCount"
          label={t('stringSetup.modulesPerString')}
          value={moduleCount}
          error={getError(moduleCount)}
          onChange={(_name, value) => setModuleCount(value)}
        />
      </FieldRow>
      {moduleSpec && details.moduleSpecs.length > 1 && (
        <ModuleSpecField
          moduleSpecs={details.moduleSpecs}
          value={moduleSpec.id}
          onChange={setModuleSpecId}
        />
      )}
    </SheetPanel>
  );
}
