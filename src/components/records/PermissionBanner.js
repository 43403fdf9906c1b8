import { useServices } from '../../hooks/useServices';
import { Banner } from '../common';

/**
 * Reports a permission that a form was denied. It offers `onRetry` while the system still shows its
 * prompt, and Settings after that. `noun` is what the record can be saved without.
 */
export function PermissionBanner({ title, noun, canAskAgain, onRetry }) {
  const { openSettings } = useServices();
  const remedy = canAskAgain ? 'Allow it' : 'Turn it on in Settings';
  return (
    <Banner
      tone="warning"
      title={title}
      message={`${remedy}, or save without ${noun}.`}
      action={
        canAskAgain
          ? { title: 'Allow access', onPress: onRetry }
          : { title: 'Open Settings', onPress: openSettings }
      }
    />
  );
}
