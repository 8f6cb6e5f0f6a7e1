import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReadOnlyContext } from '@/components/form/FormContext';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { StatusBadge } from '@/components/StatusBadge';
import { CheckIcon, CircleDashedIcon, MinusIcon, XIcon } from '@/constants/icons';
import { solidColors } from '@/constants/theme';
import type { ChecklistItem, Verdict } from '@/types/report';

const APPEARANCES = {
  unset: { tone: 'neutral', icon: CircleDashedIcon },
  pass: { tone: 'ok', icon: CheckIcon },
  fail: { tone: 'error', icon: XIcon },
  na: { tone: 'neutral', icon: MinusIcon },
} as const;
const SELECTABLE_VERDICTS = ['pass', 'fail', 'na'] as const;

interface VerdictControlProps {
  item: ChecklistItem;
  onChange(verdict: Verdict): void;
}

export function VerdictControl({ item, onChange }: VerdictControlProps) {
  const { t } = useTranslation();
  const isReadOnly = useContext(ReadOnlyContext);

  if (isReadOnly) {
    return (
      <View style={styles.badge}>
        <StatusBadge {...APPEARANCES[item.verdict]} label={t(`verdict.${item.verdict}`)} />
      </View>
    );
  }
  return (
    <SegmentedControl<Verdict>
      label={item.text}
      value={item.verdict}
      onChange={onChange}
      segments={SELECTABLE_VERDICTS.map((value) => ({
        value,
        label: t(`checklist.verdict.${value}`),
        accessibilityLabel: t(`verdict.${value}`),
        selectedIcon: APPEARANCES[value].icon,
        selectedFill: solidColors[APPEARANCES[value].tone],
      }))}
    />
  );
}

const styles = StyleSheet.create({ badge: { flex: 1, alignItems: 'flex-start' } });
