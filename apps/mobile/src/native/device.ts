import type { DeviceCalls } from './calls';
import type { DevicePhotos } from './photos';

/** Everything the app needs from the phone. The entry point builds one and hands it to `startApp`. */
export interface Device {
  /** The server's HTTP address, with no trailing slash. */
  serverUrl: string;
  /** The ISO 3166 code of the phone's region, such as `GB`, if its settings name one. */
  region: string | null;
  /** What kind of phone it is, such as "Pixel 9". It names it in the member's list of devices. */
  model: string;
  uses24HourClock(): boolean;
  storage: DeviceStorage;
  keychain: DeviceKeychain;
  network: DeviceNetwork;
  location: DeviceLocation;
  images: DeviceImages;
  contacts: DeviceContacts;
  notifications: DeviceNotifications;
  calls: DeviceCalls;
  /** Null on iOS, which lets no app hold a connection in the background. */
  stayConnected: DeviceStayConnected | null;
  clipboard: { copy(text: string): void };
  /** Opens the system's share sheet. Dismissing it is not an error. */
  share(text: string): Promise<void>;
  /** Rejects when nothing on the phone can open the address. */
  openUrl(url: string): Promise<void>;
  /** Hears of links that open the app. One that came while nobody listened comes first. */
  onOpenUrl(listener: (url: string) => void): Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export type Unsubscribe = () => void;

/**
 * `undetermined` means that a request may show the system's prompt. Android reveals a refusal only
 * in answer to a request, so there a check never says `denied`.
 */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface DeviceStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface DeviceKeychain {
  /** Rejects while the keychain is locked, and if its key is lost. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** The tokens of sessions that have ended on this phone, but not yet on the server. */
  getRetired(): Promise<string[]>;
  setRetired(tokens: string[]): Promise<void>;
}

export interface DeviceNetwork {
  /** Calls the listener soon with the present state, then on every change of network. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export interface DeviceStayConnected {
  /** Keeps the app running, also after the phone restarts. It takes hold only from the front. */
  setOn(on: boolean): void;
  /** Whether the system may still stop the app to save battery. */
  isBatteryLimited(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}

export interface LocationFix {
  kind: 'fix';
  lat: number;
  lng: number;
  accuracyM: number;
  /** The member allowed only an approximate position. */
  approximate: boolean;
}

export type LocationOutcome =
  LocationFix | { kind: 'denied' } | { kind: 'servicesOff' } | { kind: 'timedOut' };

export type LocationAnswer = 'granted' | 'denied' | 'servicesOff';

export interface DeviceLocation {
  /** Never prompts. */
  checkPermission(): Promise<PermissionState>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<LocationAnswer>;
  /** A fresh position. Never asks for permission, and never rejects. */
  getFix(): Promise<LocationOutcome>;
  /**
   * Reports moves of about ten metres, and failures, while the app is in front. Never prompts. On
   * Android, one that is begun while location services are off stays silent for good.
   */
  watch(listener: (outcome: LocationOutcome) => void): Unsubscribe;
}

export type ImageOutcome =
  { kind: 'picked'; base64: string; mimeType: string } | { kind: 'cancelled' };

export interface DeviceImages extends DevicePhotos {
  /** Opens the system's picker for a profile photo. Rejects when the chosen photo cannot be read. */
  pick(): Promise<ImageOutcome>;
  /** Erases the app's copies of the photos that it has shown or picked. */
  clearCache(): Promise<void>;
}

type ContactsOutcome = { kind: 'granted'; numbers: string[] } | { kind: 'denied' };

export interface DeviceContacts {
  /** Never prompts. */
  checkPermission(): Promise<PermissionState>;
  /** Prompts if needed, then gives every number just as the address book spells it. */
  readNumbers(): Promise<ContactsOutcome>;
}

/** Android lets a member silence each channel apart. `reminders` is for fading, watching and plans. */
type NotificationChannel = 'messages' | 'waves' | 'reminders' | 'incoming-call';

export type NotificationData = Record<string, string>;

interface NotificationButton {
  id: string;
  title: string;
  /** Makes it ask for text, with this in the empty field. */
  placeholder?: string;
}

export interface LocalNotification {
  /** Replaces the notification, shown or scheduled, that has the same id. */
  id: string;
  channel: NotificationChannel;
  /** Notifications of one group, such as a conversation's id, can be cancelled together. */
  group?: string;
  /** Plain text, like `body`. */
  title: string;
  body: string;
  data: NotificationData;
  /**
   * Android only. A press leaves the app where it is, and adds the button's id to the data as
   * `action`, and what was typed as `input`.
   */
  buttons?: NotificationButton[];
}

export interface DeviceNotifications {
  /** Never prompts. */
  checkPermission(): Promise<PermissionState>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Does nothing without permission, like `schedule`. */
  show(notification: LocalNotification): Promise<void>;
  /** Changes the words of one that is still shown, without alerting again. */
  rewrite(notification: LocalNotification): Promise<void>;
  /** `atMs` is on the phone's own clock. A time that has passed shows it now. */
  schedule(notification: LocalNotification, atMs: number): Promise<void>;
  /** Each way of cancelling covers both shown and scheduled notifications. */
  cancel(id: string): Promise<void>;
  cancelGroup(group: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** A press made while nobody listened, such as the one that launched the app, comes first. */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}
