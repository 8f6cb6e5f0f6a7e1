import { randomUUID } from 'expo-crypto';
import FactoryIcon from 'lucide-react-native/icons/factory';
import HouseIcon from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { TrashIcon, UserIcon } from '@/constants/icons';
import { cardTones, typography } from '@/constants/theme';
import { previewApi } from '@/dev/control/previewApi';
import { buildSampleProfile } from '@/dev/samples/buildSampleProfile';
import { buildSampleReport, type SampleReportName } from '@/dev/samples/buildSampleReport';
import { getPreviewLocale } from '@/dev/stand-ins/deviceLocale';
import type { Language } from '@/types/profile';
import { createLocalization } from '@/utils/localization';

import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const ACTIONS = [
  { Icon: HouseIcon, label: 'Load a 10 kWp house', run: () => storeSample('residential') },
  {
    Icon: FactoryIcon,
    label: 'Load a 300 kWp roof with 40 strings',
    run: () => storeSample('commercial'),
  },
  {
    Icon: UserIcon,
    label: 'Load an inspector profile',
    run: () => previewApi.storeProfile(buildSampleProfile(getLanguage()), { hasLogo: true }),
  },
  { Icon: TrashIcon, label: 'Reset to a fresh install', run: previewApi.resetData },
];

export function DataSection() {
  const [busyLabel, setBusyLabel] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(label: string, run: () => Promise<void>) {
    setBusyLabel(label);
    try {
      await run();
      location.assign('/');
    } catch (error) {
      setBusyLabel(null);
      setErrorMessage(`${error} Reload the page to restart the app.`);
    }
  }

  return (
    <PanelSection title="Sample data">
      {ACTIONS.map(({ Icon, label, run }) => (
        <PanelButton
          key={label}
          Icon={Icon}
          label={label}
          isBusy={busyLabel === label}
          isDisabled={busyLabel !== null}
          onPress={() => runAction(label, run)}
        />
      ))}
      {errorMessage && <Text style={styles.error}>{errorMessage}</Text>}
    </PanelSection>
  );
}

function getLanguage(): Language {
  return createLocalization('system', getPreviewLocale()).language;
}

function storeSample(name: SampleReportName): Promise<void> {
  const details = buildSampleReport(name, { language: getLanguage(), generateId: randomUUID });
  return previewApi.storeReports([details]);
}

const styles = StyleSheet.create({
  error: { ...typography.detail, color: cardTones.error.text },
});
