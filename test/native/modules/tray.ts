import type { Notification } from '@notifee/react-native/dist/types/Notification';
import { doNothing, type StandIns } from '../registry';

type Shelf = Map<string | undefined, Notification>;

const AUTHORIZED = { authorizationStatus: 1 };
const NOT_DETERMINED = { authorizationStatus: -1 };

/** Notifee's NotificationType. */
const [ALL, DISPLAYED, SCHEDULED] = [0, 1, 2];

const list = (shelf: Shelf): object[] =>
  [...shelf].map(([id, notification]) => ({ id, notification }));

/** The system's notifications, as Notifee's JavaScript hands them over after checking them. */
export class Tray {
  private readonly displayed: Shelf = new Map();
  private readonly scheduled: Shelf = new Map();
  private settings = NOT_DETERMINED;

  readonly modules: StandIns = {
    NotifeeApiModule: {
      getNotificationSettings: async () => this.settings,
      requestPermission: async () => (this.settings = AUTHORIZED),
      displayNotification: async (shown: Notification) => void this.displayed.set(shown.id, shown),
      createTriggerNotification: async (due: Notification) => void this.scheduled.set(due.id, due),
      getDisplayedNotifications: async () => list(this.displayed),
      getTriggerNotifications: async () => list(this.scheduled),
      cancelDisplayedNotification: async (id: string) => this.cancel([id], DISPLAYED),
      cancelTriggerNotification: async (id: string) => this.cancel([id], SCHEDULED),
      cancelNotification: async (id: string) => this.cancel([id]),
      cancelAllNotificationsWithIds: async (ids: string[], which?: number) =>
        this.cancel(ids, which),
      cancelAllNotifications: async () =>
        [this.displayed, this.scheduled].forEach(shelf => shelf.clear()),
      setNotificationCategories: async () => undefined,
      isBatteryOptimizationEnabled: async () => true,
      openBatteryOptimizationSettings: async () => undefined,
      addListener: doNothing,
      removeListeners: doNothing,
    },
  };

  get shown(): Notification[] {
    return [...this.displayed.values()];
  }

  private cancel(ids: string[], which = ALL): void {
    for (const id of ids) {
      if (which !== SCHEDULED) this.displayed.delete(id);
      if (which !== DISPLAYED) this.scheduled.delete(id);
    }
  }
}
