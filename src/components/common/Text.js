import { Text as NativeText } from 'react-native';
import { typography, useTheme } from '../../theme';

const DEFAULT_COLORS = { secondary: 'textSecondary', label: 'textSecondary', link: 'primary' };

// Display sizes are already large, and a doubled numeral would not fit a 320 dp screen.
const MAX_FONT_SCALES = { score: 1.3, number: 1.5, title: 1.5, tab: 1.1 };

/** `tone` names a status tone and `color` a key of the theme's colors; `tone` takes precedence. */
export function Text({ variant = 'body', tone, color, align, flex, style, ...textProps }) {
  const { colors, tones } = useTheme();
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'textPrimary';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[colorName], textAlign: align },
        flex ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
