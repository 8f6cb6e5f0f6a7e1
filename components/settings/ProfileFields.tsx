import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { INSTRUMENT_FIELD_ORDER, InstrumentFields } from '@/components/form/InstrumentFields';
import { TextField } from '@/components/form/TextField';
import { SectionTitle } from '@/components/SectionTitle';
import { useProfile, useSetProfileField } from '@/utils/hooks/useProfile';

import { LogoRow } from './LogoRow';

export const PROFILE_FIELD_ORDER = ['name', 'company', 'qualification', ...INSTRUMENT_FIELD_ORDER];

export function ProfileFields() {
  const { t } = useTranslation();
  const profile = useProfile();
  const setField = useSetProfileField();
  const nameProps = { onChange: setField, autoCapitalize: 'words', autoCorrect: false } as const;
  return (
    <>
      <SectionTitle title={t('role.inspector')} />
      <Card>
        <TextField name="name" value={profile.name} {...nameProps} />
        <TextField name="company" value={profile.company} {...nameProps} />
        <TextField
          name="qualification"
          value={profile.qualification}
          onChange={setField}
          placeholder={t('placeholder.qualification')}
        />
        <LogoRow logoPath={profile.logoUri} />
      </Card>
      <SectionTitle title={t('instrument.title')} />
      <Card>
        <InstrumentFields instrument={profile} onChange={setField} />
      </Card>
    </>
  );
}
