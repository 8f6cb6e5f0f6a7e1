import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Form } from '@/components/form/Form';
import { SaveIndicator } from '@/components/screen/SaveIndicator';
import { Screen } from '@/components/screen/Screen';
import { CheckIcon } from '@/constants/icons';
import { navigateBack, routes } from '@/utils/routes';

import { PROFILE_FIELD_ORDER, ProfileFields } from './ProfileFields';

/** The profile on its own, opened from the PDF step so that "Done" returns there. */
export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('profile.title')}
      subtitle={t('profile.requiredFields')}
      parentRoute={routes.reportList}
      accessory={<SaveIndicator />}
      footer={
        <Button
          label={t('common.done')}
          icon={CheckIcon}
          onPress={() => navigateBack(routes.reportList)}
        />
      }
    >
      <Form fieldOrder={PROFILE_FIELD_ORDER}>
        <ProfileFields />
      </Form>
    </Screen>
  );
}
