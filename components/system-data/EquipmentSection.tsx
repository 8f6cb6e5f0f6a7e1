import { router, type Href } from 'expo-router';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ExpandableList } from '@/components/ExpandableList';
import { FormAnchor } from '@/components/form/FormAnchor';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { IconCircle } from '@/components/IconCircle';
import { LinkRow } from '@/components/LinkRow';
import { SectionTitle } from '@/components/SectionTitle';
import { PlusIcon, type LucideIcon } from '@/constants/icons';
import { cardColors, cardTones, frameColors } from '@/constants/theme';

interface EquipmentSectionProps<Row> {
  name: string;
  title: string;
  icon: LucideIcon;
  rows: Row[];
  describeRow(
    row: Row,
    rowNumber: number,
  ): { title: string; detail: string; missingCount: number; href: Href };
  addLabel: string;
  onAdd(): void;
}

const ICON_COLORS = { text: frameColors.accent, fill: frameColors.surface };

/** The list of module types or of inverters. */
export function EquipmentSection<Row>({
  name,
  title,
  icon,
  rows,
  describeRow,
  addLabel,
  onAdd,
}: EquipmentSectionProps<Row>) {
  const { t } = useTranslation();
  const isReadOnly = useContext(ReadOnlyContext);

  function renderRow(row: Row, index: number) {
    const { missingCount, href, ...texts } = describeRow(row, index + 1);
    return (
      <LinkRow
        {...texts}
        leading={<IconCircle icon={icon} colors={ICON_COLORS} />}
        onPress={() => router.navigate(href)}
      >
        {missingCount > 0 && (
          <AppText variant="label" color={cardTones.warning.text}>
            {t('overview.fieldsMissing', { count: missingCount })}
          </AppText>
        )}
      </LinkRow>
    );
  }

  return (
    <FormAnchor name={name}>
      <SectionTitle title={title} />
      {rows.length > 0 && (
        <Card>
          <ExpandableList items={rows} initialCount={12} renderItem={renderRow} />
        </Card>
      )}
      {rows.length === 0 && isReadOnly && (
        <Card>
          <AppText color={cardColors.placeholder}>{t('common.notRecorded')}</AppText>
        </Card>
      )}
      {!isReadOnly && <Button variant="add" icon={PlusIcon} label={addLabel} onPress={onAdd} />}
    </FormAnchor>
  );
}
