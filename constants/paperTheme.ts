import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { cardColors, fonts, frameColors, solidColors } from './theme';

/** Paper's components appear on white cards only, so this is a light theme. */
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: cardColors.text,
    background: cardColors.background,
    surface: cardColors.background,
    onSurface: cardColors.text,
    onSurfaceVariant: cardColors.secondaryText,
    outline: cardColors.fieldBorder,
    error: solidColors.error,
    backdrop: frameColors.backdrop,
    elevation: { ...MD3LightTheme.colors.elevation, level3: cardColors.background },
  },
};
