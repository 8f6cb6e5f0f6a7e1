import { router } from 'expo-router';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyContext } from '@/components/form/FormContext';
import { Notice } from '@/components/Notice';
import { InfoIcon } from '@/constants/icons';
import { cardTones } from '@/constants/theme';
import type { NotEvaluatedReason } from '@/domain/checks/evaluateString';
import { findMissingModuleFields } from '@/domain/workflow/requiredFields';
import type { ModuleSpec } from '@/types/report';
import { routes } from '@/utils/routes';

/** Names the input that a check still needs. */
export function NotEvaluatedNotice({
  reason,
  moduleSpec,
}: {
  reason: NotEvaluatedReason;
  moduleSpec: ModuleSpec;
}) {
  const { t } = useTranslation();
  const isReadOnly = useContext(ReadOnlyContext);

  if (reason === 'irradiance_too_low') {
    return <Notice colors={cardTones.info} icon={InfoIcon} message={t(`check.reason.${reason}`)} />;
  }
  if (isReadOnly) {
    return (
      <Notice colors={cardTones.neutral} icon={InfoIcon} message={t('check.inputNotRecorded')} />
    );
  }

  function openModuleSpec() {
    const [fieldName] = findMissingModuleFields(moduleSpec);
    router.navigate(routes.moduleSpec(moduleSpec.reportId, moduleSpec.id, fieldName));
  }

  const needsModuleData = reason === 'module_data_missing' || reason === 'expected_value_zero';
  return (
    <Notice
      colors={cardTones.neutral}
      icon={InfoIcon}
      message={t(`check.reason.${reason}`)}
      action={needsModuleData ? { label: t('common.open'), onPress: openModuleSpec } : undefined}
    />
  );
}
