import { NoPermissionState, Screen } from '../components/common';
import { useHasPermission } from '../hooks/useMember';

/** Returns a screen that shows `ScreenComponent` only while the member has `permission`. */
export function requirePermission(permission, title, ScreenComponent) {
  return function GuardedScreen(screenProps) {
    if (useHasPermission(permission)) return <ScreenComponent {...screenProps} />;
    return (
      <Screen title={title}>
        <NoPermissionState />
      </Screen>
    );
  };
}
