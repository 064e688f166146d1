import NetInfo from '@react-native-community/netinfo';
import type { DeviceNetwork } from '../device';

export function createNetwork(): DeviceNetwork {
  // Left alone, the library polls a Google address. The socket's heartbeat finds dead links instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that the app at least tries.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
}
