import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { CircleCheckIcon } from '@/constants/icons';
import { frameColors, frameTones, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Signature } from '@/types/report';

import { STROKE_PROPS } from './SignaturePad';

export function SignedCard({ signature }: { signature: Signature }) {
  const { t, formatDateTime } = useLocalization();
  return (
    <View accessible style={[cardStyles.dark, styles.card]}>
      <View style={styles.header}>
        <CircleCheckIcon size={24} color={frameTones.ok.text} />
        <View style={styles.texts}>
          <AppText variant="strong" color={frameColors.text}>
            {`${t(`role.${signature.role}`)}: ${signature.printedName}`}
          </AppText>
          <AppText variant="detail" color={frameColors.secondaryText}>
            {t('signing.signedAt', { time: formatDateTime(signature.signedAt) })}
          </AppText>
        </View>
      </View>
      <Svg width="100%" height={72} viewBox={signature.viewBox} aria-hidden>
        <Path d={signature.svgPath} stroke={frameColors.text} {...STROKE_PROPS} strokeWidth={6} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
