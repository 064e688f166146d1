import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform, Share } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';
import type { Device } from '../device';
import { bindToInstall } from '../mapping/bindToInstall';
import { createCallAudio } from './callAudio';
import { callMedia } from './callMedia';
import { createCallNotice } from './callNotice';
import { contacts } from './contacts';
import { images } from './images';
import { keychain } from './keychain';
import { askIfServerIsLocal } from './localNetwork';
import { location } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { watchOpenedUrls } from './openedUrls';
import { backgroundAndroid } from './specs/NativeBackgroundAndroid';
import { stayConnected } from './stayConnected';
import { createStorage } from './storage';

function modelName(): string {
  if (Platform.OS === 'android')
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createDevice(serverUrl: string): Device {
  askIfServerIsLocal(serverUrl);
  return {
    serverUrl,
    region: getCountry(),
    model: modelName(),
    uses24HourClock,
    storage: createStorage('hereabouts'),
    keychain: bindToInstall(keychain, createStorage('install')),
    network: createNetwork(),
    location,
    images,
    contacts,
    notifications: createNotifications(),
    calls: {
      media: callMedia,
      audio: createCallAudio(),
      setNotice: createCallNotice(),
      setOverLockScreen: on => backgroundAndroid?.setOverLockScreen(on),
    },
    stayConnected: Platform.OS === 'android' ? stayConnected : null,
    clipboard: { copy: text => Clipboard.setString(text) },
    async share(message) {
      await Share.share({ message });
    },
    openUrl: url => Linking.openURL(url),
    onOpenUrl: watchOpenedUrls(),
    openSettings: () => Linking.openSettings(),
  };
}
