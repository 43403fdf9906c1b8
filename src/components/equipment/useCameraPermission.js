import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

/** Asks for the camera on mount. Returns the state, null until known, and a way to ask again. */
export function useCameraPermission() {
  const { appState, tagScanner } = useServices();
  const [permission, setPermission] = useState(null);

  const requestPermission = useCallback(
    () => tagScanner.requestPermission().then(setPermission),
    [tagScanner],
  );

  useEffect(() => {
    requestPermission();
    // The user may come back from Settings with the camera turned on.
    return appState.subscribe((isActive) => {
      if (isActive) tagScanner.getPermission().then(setPermission);
    });
  }, [appState, tagScanner, requestPermission]);

  return [permission, requestPermission];
}
