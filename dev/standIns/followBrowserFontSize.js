import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/**
 * Reports the page's font size as `fontScale`, which react-native-web leaves at 1, so that layouts
 * react to large text as on a phone. Call it before the first render, to be the first listener.
 */
export function followBrowserFontSize() {
  Dimensions.addEventListener('change', (dimensions) => {
    const { fontSize } = window.getComputedStyle(window.document.documentElement);
    dimensions.window.fontScale = parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX;
  });
}
