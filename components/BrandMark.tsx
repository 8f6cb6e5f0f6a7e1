import Svg, { Circle, Path } from 'react-native-svg';

import { BRAND_MARK } from '@/constants/brandMark';
import { frameColors } from '@/constants/theme';

export function BrandMark({ size }: { size: number }) {
  const { viewBox, discRadius, raysPath, rayWidth, checkPath, checkWidth } = BRAND_MARK;
  return (
    <Svg width={size} height={size} viewBox={viewBox} aria-hidden>
      <Circle cx={24} cy={24} r={discRadius} fill={frameColors.accent} />
      <Path d={raysPath} stroke={frameColors.accent} strokeWidth={rayWidth} strokeLinecap="round" />
      <Path
        d={checkPath}
        fill="none"
        stroke={frameColors.accentText}
        strokeWidth={checkWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
