import { Share } from 'react-native';

/** Opens the share sheet with plain text. */
export const shareText = ({ title, message }) =>
  Share.share({ title, message }, { subject: title });
