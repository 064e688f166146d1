import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceLocation, LocationOutcome } from '../../../apps/mobile/src/native/device';
import type { Permissions } from './permissions';
import { until, type PhoneState, type PhoneStore } from './phoneState';

const ACCURACY_M = { precise: 8, approximate: 2000 };

function outcomeOf({ permissions, locationSignal, position }: PhoneState): LocationOutcome {
  if (permissions.location !== 'granted') return { kind: 'denied' };
  if (locationSignal === 'servicesOff') return { kind: 'servicesOff' };
  if (locationSignal === 'timedOut' || locationSignal === 'searching') return { kind: 'timedOut' };
  return {
    kind: 'fix',
    ...position,
    accuracyM: ACCURACY_M[locationSignal],
    approximate: locationSignal === 'approximate',
  };
}

function hasAnswer({ permissions, locationSignal }: PhoneState): boolean {
  return locationSignal !== 'searching' || permissions.location !== 'granted';
}

export function createLocation(store: PhoneStore, permissions: Permissions): DeviceLocation {
  return {
    checkPermission: () => permissions.check('location'),
    async requestPermission() {
      if (store.getState().locationSignal === 'servicesOff') return 'servicesOff';
      return permissions.request('location');
    },
    async getFix() {
      await until(store, hasAnswer);
      return outcomeOf(store.getState());
    },
    watch(listener) {
      // As on Android.
      if (store.getState().locationSignal === 'servicesOff') return () => undefined;
      return store.subscribe((state, previous) => {
        const outcome = outcomeOf(state);
        if (hasAnswer(state) && !shallow(outcome, outcomeOf(previous))) listener(outcome);
      });
    },
  };
}
