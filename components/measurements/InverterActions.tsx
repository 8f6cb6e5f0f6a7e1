import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Grid2x2PlusIcon, PlusIcon } from '@/constants/icons';
import { spacing } from '@/constants/theme';

interface InverterActionsProps {
  hasStrings: boolean;
  onAddString(): void;
  onSetUpStrings(): void;
}

export function InverterActions({ hasStrings, onAddString, onSetUpStrings }: InverterActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={hasStrings && styles.belowStrings}>
      <ButtonRow>
        <Button
          variant="add"
          icon={Grid2x2PlusIcon}
          label={t('stringSetup.title')}
          onPress={onSetUpStrings}
        />
        <Button variant="add" icon={PlusIcon} label={t('string.add')} onPress={onAddString} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ belowStrings: { paddingTop: spacing.md } });
