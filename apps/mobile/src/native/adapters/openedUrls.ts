import { Linking } from 'react-native';
import type { Device } from '../device';
import { createInbox } from '../mapping/inbox';

export function watchOpenedUrls(): Device['onOpenUrl'] {
  const inbox = createInbox<string>();
  Linking.addEventListener('url', ({ url }) => inbox.deliver(url));

  return listener => {
    let heardLater = false;
    // A link that launches the app raises no event. It is asked for each time, because Android can
    // launch a new screen in a process that is already running.
    void Linking.getInitialURL().then(url => url && !heardLater && inbox.deliver(url));
    return inbox.subscribe(url => {
      heardLater = true;
      listener(url);
    });
  };
}
