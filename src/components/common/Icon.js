import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme';

const MAX_INLINE_SCALE = 1.5;

/** A decorative icon: the text or control beside it carries the meaning. */
export function Icon({ name, size = 20, tone, color = 'textSecondary', style }) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={style}
    />
  );
}

/** An icon within a line of text, which grows with the system's text size. */
export function InlineIcon({ size, ...iconProps }) {
  const { fontScale } = useWindowDimensions();
  return <Icon size={size * Math.min(fontScale, MAX_INLINE_SCALE)} {...iconProps} />;
}
