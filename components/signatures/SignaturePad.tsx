import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { cardColors, radii, solidColors, spacing } from '@/constants/theme';
import {
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_VIEW_BOX,
  SIGNATURE_WIDTH,
} from '@/domain/signaturePath';

import type { SignatureDrawing } from './useSignatureDrawing';

interface SignaturePadProps {
  drawing: SignatureDrawing;
  label: string;
  hasError: boolean;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const STROKE_PROPS = {
  fill: 'none',
  strokeWidth: SIGNATURE_STROKE_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const BASELINE_Y = 215;
const BASELINE_INSET = 36;

export function SignaturePad({ drawing, label, hasError }: SignaturePadProps) {
  const { t } = useTranslation();
  return (
    <GestureDetector gesture={drawing.gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={drawing.handleLayout}
        style={[styles.pad, hasError && styles.invalidPad]}
      >
        <View style={styles.content}>
          <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
            <Line
              x1={BASELINE_INSET}
              x2={SIGNATURE_WIDTH - BASELINE_INSET}
              y1={BASELINE_Y}
              y2={BASELINE_Y}
              stroke={cardColors.fieldBorder}
              strokeWidth={2}
              strokeDasharray="6 6"
            />
            <AnimatedPath
              animatedProps={drawing.pathProps}
              stroke={cardColors.text}
              {...STROKE_PROPS}
            />
          </Svg>
          {drawing.svgPath === '' && (
            <AppText
              variant="caption"
              color={cardColors.secondaryText}
              maxFontSizeMultiplier={1.3}
              style={styles.prompt}
            >
              {t('signing.signHere')}
            </AppText>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    borderWidth: 1,
    borderColor: cardColors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: cardColors.inset,
  },
  invalidPad: { borderWidth: 2, borderColor: solidColors.error },
  content: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  prompt: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
