import { useWindowDimensions } from 'react-native';
import { Avatar } from '../common';

const MAX_FONT_SCALE = 1.5;

/** An `Avatar` beside a name. It is hidden with large text, where the name needs its width. */
export function PersonAvatar(avatarProps) {
  const { fontScale } = useWindowDimensions();
  return fontScale <= MAX_FONT_SCALE ? <Avatar {...avatarProps} /> : null;
}
