import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { DeviceNetwork } from '../device';

export function createNetwork(): DeviceNetwork {
  // Left alone, the library polls a Google address. The socket's heartbeat finds dead links instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS tells a suspended app of no change, so it could come back believing itself offline.
  AppState.addEventListener('change', state => state === 'active' && void NetInfo.refresh());
  return {
    subscribe(listener) {
      let last: NetInfoState | undefined;
      return NetInfo.addEventListener(state => {
        // The library also reports details, such as a move from 4G to 5G.
        if (state.type === last?.type && state.isConnected === last.isConnected) return;
        last = state;
        // An unknown state counts as online, so that the app at least tries.
        listener(state.isConnected ?? true);
      });
    },
  };
}
