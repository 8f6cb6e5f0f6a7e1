import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardColors, cardTones, frameTones, radii, solidColors, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { DeviationCheck } from '@/domain/checks/evaluateString';

/** The track spans this many tolerances to each side, so the band is its middle third. */
const TOLERANCES_PER_SIDE = 3;
const MARKER_SIZE = 20;

export function ToleranceGauge({
  check,
  tolerancePct,
}: {
  check: DeviationCheck;
  tolerancePct: number;
}) {
  const { t } = useLocalization();
  const isEvaluated = check.status !== 'not_evaluated';
  const offset = isEvaluated ? check.deviationPct / (tolerancePct * TOLERANCES_PER_SIDE) : 0;
  const positionPct = Math.min(Math.max(50 + 50 * offset, 3), 97);
  const isFlagged = check.status === 'flagged';
  const labelProps = {
    variant: 'caption',
    color: cardColors.secondaryText,
    maxFontSizeMultiplier: 1.3,
  } as const;

  return (
    <View style={styles.gauge}>
      <View style={styles.track} aria-hidden>
        <View style={styles.band} />
        {isEvaluated && (
          <View
            style={[
              styles.marker,
              { left: `${positionPct}%`, backgroundColor: solidColors[isFlagged ? 'error' : 'ok'] },
            ]}
          />
        )}
      </View>
      <View style={styles.labels}>
        <AppText {...labelProps} style={styles.label}>{`−${tolerancePct}\u00A0%`}</AppText>
        <AppText {...labelProps} style={styles.label}>{`+${tolerancePct}\u00A0%`}</AppText>
        {isEvaluated && (
          <AppText
            {...labelProps}
            variant="badge"
            color={cardTones[isFlagged ? 'error' : 'ok'].text}
            style={styles.status}
          >
            {t(`stringStatus.${check.status}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { paddingTop: 6, gap: spacing.sm },
  track: {
    height: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: cardColors.divider,
  },
  band: {
    width: `${100 / TOLERANCES_PER_SIDE}%`,
    height: '100%',
    backgroundColor: frameTones.ok.text,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: cardColors.background,
    borderRadius: radii.round,
    boxShadow: `0 1px 3px ${cardColors.fieldBorder}`,
  },
  labels: { flexDirection: 'row', justifyContent: 'center' },
  label: { width: `${100 / TOLERANCES_PER_SIDE}%`, textAlign: 'center' },
  status: { position: 'absolute', right: 0 },
});
