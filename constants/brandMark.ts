/** A sun with a check mark. The disc is centred at 24,24; both paths are round-capped strokes. */
export const BRAND_MARK = {
  viewBox: '0 0 48 48',
  discRadius: 12.5,
  raysPath:
    'M24 3.5V7M24 41v3.5M3.5 24H7M41 24h3.5M9.5 9.5L12 12M36 36l2.5 2.5M9.5 38.5L12 36M36 12l2.5-2.5',
  rayWidth: 3.4,
  checkPath: 'M18.2 24.4l4.1 4.1 7.9-8.6',
  checkWidth: 3.2,
} as const;
