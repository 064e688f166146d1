import { useState, type ComponentType, type ReactNode } from 'react';

/**
 * Mounts an overlay when it is first wanted, and keeps it from then on, so that it can slide away.
 * A screen holds a dozen sheets and dialogs, and most visits open none.
 */
export function onDemand<Props extends object>(
  Component: ComponentType<Props>,
  isWanted: (props: Props) => unknown
): (props: Props) => ReactNode {
  return function OnDemand(props) {
    const wanted = Boolean(isWanted(props));
    const [mounted, setMounted] = useState(wanted);
    if (wanted && !mounted) setMounted(true);
    return mounted && <Component {...props} />;
  };
}
