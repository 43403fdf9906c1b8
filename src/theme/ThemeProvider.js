import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from './palettes';

export const ThemeContext = createContext(lightTheme);

/** @param {{preference?: 'system' | 'light' | 'dark'}} props */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
