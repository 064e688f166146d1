import { useState, type ReactNode } from 'react';

interface OnDemandProps {
  wanted: unknown;
  children: ReactNode;
}

/**
 * Mounts its children when they are first wanted, and keeps them from then on, so that a sheet can
 * slide away. A screen holds a dozen sheets and dialogs, and most visits open none.
 */
export function OnDemand({ wanted, children }: OnDemandProps): ReactNode {
  const [mounted, setMounted] = useState(Boolean(wanted));
  if (wanted && !mounted) setMounted(true);
  return mounted && children;
}
