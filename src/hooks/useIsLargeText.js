import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.5;

/** True when text is so large that it needs the width of the decorative icon beside it. */
export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
