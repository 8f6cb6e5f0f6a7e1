import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Touchable } from '@/components/Touchable';
import { STEP_STATUS_APPEARANCES } from '@/constants/appearances';
import {
  ClipboardCheckIcon,
  FileTextIcon,
  GaugeIcon,
  ScanEyeIcon,
  SignatureIcon,
  SolarPanelIcon,
  type LucideIcon,
} from '@/constants/icons';
import { cardColors, cardTones, frameColors, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Step, StepId } from '@/domain/workflow/steps';
import type { ReportDetails } from '@/types/report';
import { describeStep } from '@/utils/describeStep';
import { routes } from '@/utils/routes';

interface StepTileProps {
  details: ReportDetails;
  step: Step;
  stepNumber: number;
  isNext: boolean;
}

const STEP_ICONS: Record<StepId, LucideIcon> = {
  'system-data': SolarPanelIcon,
  'visual-inspection': ScanEyeIcon,
  measurements: GaugeIcon,
  result: ClipboardCheckIcon,
  signatures: SignatureIcon,
  pdf: FileTextIcon,
};
const NEXT_STEP_COLORS = { text: frameColors.accentText, fill: frameColors.accent };
const SINGLE_COLUMN_FONT_SCALE = 1.25;

export function StepTile({ details, step, stepNumber, isNext }: StepTileProps) {
  const localization = useLocalization();
  const { t } = localization;
  const isFullWidth = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE;
  const { tone, icon: StatusIcon } = STEP_STATUS_APPEARANCES[step.status];
  const defaultColors = cardTones[step.status === 'complete' ? 'ok' : 'neutral'];

  return (
    <Touchable
      onPress={() => router.navigate(routes.step(details.report.id, step.id))}
      style={[
        cardStyles.white,
        styles.tile,
        isFullWidth && styles.fullWidth,
        isNext && styles.next,
      ]}
    >
      <View style={styles.top}>
        <IconCircle icon={STEP_ICONS[step.id]} colors={isNext ? NEXT_STEP_COLORS : defaultColors} />
        <AppText variant="strong" color={cardColors.placeholder}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="strong">{t(`step.${step.id}`)}</AppText>
        <View style={styles.status}>
          <StatusIcon size={14} color={cardTones[tone].text} />
          <AppText variant="label" color={cardTones[tone].text}>
            {t(`stepStatus.${step.status}`)}
          </AppText>
        </View>
        <AppText variant="caption" color={cardColors.secondaryText}>
          {describeStep(details, step, localization)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    padding: 11,
    gap: 10,
    borderWidth: 3,
    borderColor: cardColors.background,
  },
  fullWidth: { flexBasis: '100%' },
  next: { borderColor: frameColors.accent },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  texts: { gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
