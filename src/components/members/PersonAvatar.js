import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Avatar } from '../common';

/** An `Avatar` beside a name. It is hidden with large text, where the name needs its width. */
export function PersonAvatar(avatarProps) {
  return useIsLargeText() ? null : <Avatar {...avatarProps} />;
}
