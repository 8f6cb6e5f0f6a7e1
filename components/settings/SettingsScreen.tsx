import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Form } from '@/components/form/Form';
import { SaveIndicator } from '@/components/screen/SaveIndicator';
import { Screen } from '@/components/screen/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import type { LanguagePreference } from '@/types/profile';
import { useLanguagePreference } from '@/utils/hooks/useProfile';

import { AboutSection } from './AboutSection';
import { PROFILE_FIELD_ORDER, ProfileFields } from './ProfileFields';
import { ProfileHeader } from './ProfileHeader';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', 'en', 'de'];

export function SettingsScreen() {
  const { t } = useTranslation();
  const { preference, setPreference } = useLanguagePreference();
  return (
    <Screen title={t('settings.title')} accessory={<SaveIndicator />}>
      <Form fieldOrder={PROFILE_FIELD_ORDER}>
        <ProfileHeader />
        <ProfileFields />
        <SectionTitle title={t('settings.app')} />
        <Card>
          <ChoiceField
            name="language"
            label={t('settings.language')}
            segments={LANGUAGE_PREFERENCES.map((value) => ({
              value,
              label: t(`language.${value}`),
            }))}
            value={preference}
            onChange={setPreference}
          />
        </Card>
        <AboutSection />
      </Form>
    </Screen>
  );
}
