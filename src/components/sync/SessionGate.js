import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { restoreSession, startApp } from '../../store/sessionLifecycle';
import { selectSessionStatus } from '../../store/slices/sessionSlice';
import { ErrorState, Screen } from '../common';

/** Starts the store, and replaces the splash screen with `children` once the stored session has been read. */
export function SessionGate({ children }) {
  const dispatch = useDispatch();
  const { splashScreen } = useServices();
  const status = useSelector(selectSessionStatus);

  useEffect(() => dispatch(startApp()), [dispatch]);

  useEffect(() => {
    if (status !== 'starting') splashScreen.hide();
  }, [splashScreen, status]);

  if (status === 'starting') return <Screen />;
  if (status !== 'unreadable') return children;
  return (
    <Screen>
      <ErrorState
        title="Couldn’t open your saved work"
        message="Nothing was deleted. Free up space on this phone or update Midrail, then try again."
        onRetry={() => dispatch(restoreSession())}
      />
    </Screen>
  );
}
