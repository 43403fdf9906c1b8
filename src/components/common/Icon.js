import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme';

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
