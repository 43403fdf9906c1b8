import { memo } from 'react';

/** While `isPaused`, keeps showing the `children` that it last rendered and skips their updates. */
export const RenderGate = memo(
  function RenderGate({ children }) {
    return children;
  },
  (_previousProps, { isPaused }) => isPaused,
);
