import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

const ReportTapContext = createContext(() => {});
const IsGuardActiveContext = createContext(false);

/**
 * A press often puts another pinned button under the finger: the next stage's, the next screen's
 * or the one behind a sheet. Screen footers therefore ignore touches just after a button's press.
 */
export function DoubleTapGuard({ children }) {
  const { doubleTapTimeoutMs, timers } = useServices();
  const [isActive, setIsActive] = useState(false);
  const reportTap = useCallback(() => setIsActive(doubleTapTimeoutMs > 0), [doubleTapTimeoutMs]);

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = timers.setTimeout(() => setIsActive(false), doubleTapTimeoutMs);
    return () => timers.clearTimeout(timer);
  }, [doubleTapTimeoutMs, isActive, timers]);

  return (
    <ReportTapContext value={reportTap}>
      <IsGuardActiveContext value={isActive}>{children}</IsGuardActiveContext>
    </ReportTapContext>
  );
}

export const useReportTap = () => useContext(ReportTapContext);

export const useIsDoubleTapGuardActive = () => useContext(IsGuardActiveContext);
