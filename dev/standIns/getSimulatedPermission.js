/**
 * Returns the localStorage value `permission/<name>`: `granted` by default, `denied`, or `blocked`
 * if only Settings can change it. `name` is `camera`, `library` or `location`.
 */
export const getSimulatedPermission = (name) =>
  localStorage.getItem(`permission/${name}`) ?? 'granted';
