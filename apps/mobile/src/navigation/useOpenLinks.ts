import { closeOverlays } from '@hereabouts/design';
import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StoreApi } from 'zustand';
import type { Routes } from '../routes';
import type { Link } from '../routes/notificationLink';

/** Opens each link of the session, beginning with one that came before any screen was up. */
export function useOpenLinks(
  navigation: NavigationContainerRef<Routes>,
  pendingLink: StoreApi<Link | null>
): void {
  useEffect(() => {
    function open(link: Link | null): void {
      if (!link) return;
      pendingLink.setState(null);
      closeOverlays();
      // The tabs lie beneath every other screen, and must not be opened a second time.
      const pop = link.name === 'Tabs';
      navigation.dispatch(CommonActions.navigate(link.name, link.params, { pop }));
    }
    open(pendingLink.getState());
    return pendingLink.subscribe(open);
  }, [navigation, pendingLink]);
}
