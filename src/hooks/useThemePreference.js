import { createContext, useContext, useEffect, useState } from 'react';
import { ThemeProvider } from '../theme';
import { useServices } from './useServices';

// The preference belongs to the phone rather than to a member, so it also applies to sign-in.
const STORAGE_KEY = 'midrail:themePreference';

const ThemePreferenceContext = createContext(null);

export function ThemePreferenceProvider({ children }) {
  const { setColorScheme, storage } = useServices();
  const [preference, setPreference] = useState('system');

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (storedPreference) => storedPreference && setPreference(storedPreference),
      // An unreadable preference leaves the system theme in effect.
      () => {},
    );
  }, [storage]);

  // The system draws date pickers, share sheets and permission prompts in this scheme.
  useEffect(() => {
    setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setColorScheme]);

  function savePreference(nextPreference) {
    setPreference(nextPreference);
    return storage.setItem(STORAGE_KEY, nextPreference);
  }

  return (
    <ThemePreferenceContext value={[preference, savePreference]}>
      <ThemeProvider preference={preference}>{children}</ThemeProvider>
    </ThemePreferenceContext>
  );
}

/** Returns `[preference, savePreference]`; a preference is "system", "light" or "dark". */
export function useThemePreference() {
  return useContext(ThemePreferenceContext);
}
