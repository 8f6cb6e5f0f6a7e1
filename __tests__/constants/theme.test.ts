import { cardColors, cardTones, frameColors, frameTones, solidColors } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;

/** Relative luminance of `#RRGGBB`, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, fills) {
  return foregrounds.flatMap((foreground) => fills.map((fill) => [foreground, fill]));
}

const listToneTexts = (tones) => Object.values(tones).map(({ text }) => text);

const TEXT_PAIRS = [
  ...combineColors(
    [frameColors.text, frameColors.secondaryText, frameColors.accent, ...listToneTexts(frameTones)],
    [frameColors.background, frameColors.surface],
  ),
  ...combineColors(
    [cardColors.text, cardColors.secondaryText, ...listToneTexts(cardTones)],
    [cardColors.background, cardColors.inset, cardColors.control],
  ),
  ...combineColors(
    [cardColors.placeholder, solidColors.error],
    [cardColors.background, cardColors.inset],
  ),
  ...combineColors([cardColors.background], Object.values(solidColors)),
  ...[cardTones, frameTones].flatMap(Object.values).map(({ text, fill }) => [text, fill]),
  [frameColors.accentText, frameColors.accent],
  [frameColors.text, frameColors.border],
];
const BORDER_PAIRS = [
  ...combineColors([cardColors.fieldBorder], [cardColors.background, cardColors.inset]),
  [frameColors.dashedBorder, frameColors.background],
];

it('computes the contrast of the lightest grey that meets AA on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

it.each(TEXT_PAIRS)('meets WCAG AA with the text %s on %s', (text, fill) => {
  expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(BORDER_PAIRS)('meets WCAG AA with the border %s on %s', (border, fill) => {
  expect(getContrast(border, fill)).toBeGreaterThanOrEqual(MIN_BORDER_CONTRAST);
});
