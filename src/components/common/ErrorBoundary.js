import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { Screen } from './Screen';
import { ErrorState } from './States';

function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <ErrorState
        message="Your drafts and unsent reports are still on this phone."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Catches a rendering error. "Try again" remounts `children`; state held above it is kept. */
export function ErrorBoundary({ children }) {
  return <ReactErrorBoundary FallbackComponent={CrashScreen}>{children}</ReactErrorBoundary>;
}
