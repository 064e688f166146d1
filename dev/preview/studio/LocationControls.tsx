import { haversineM, SECOND_MS, type Position } from '@hereabouts/contracts';
import { Chip, ChipGroup } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { TOWN_CENTRE, walk } from '../../town/places';
import type { BrowserPhone } from '../device/browserPhone';
import type { LocationSignal } from '../device/phoneState';
import { Group } from './Group';

/** Just enough to make the nearby list refresh. */
const STEP_M = 60;

const PLACES: Record<string, Position> = {
  'Main stage': TOWN_CENTRE,
  'Food stalls': walk({ northM: 180, eastM: 240 }),
  'Canal market': walk({ eastM: 2000 }),
  'Far away': walk({ northM: 20_000 }),
};

const SIGNALS: Record<string, LocationSignal> = {
  Precise: 'precise',
  Approximate: 'approximate',
  Searching: 'searching',
  'Times out': 'timedOut',
  'Services off': 'servicesOff',
};

function realPosition(): Promise<Position> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ message }) => reject(new Error(`The browser gave no position. ${message}`)),
      { timeout: 10 * SECOND_MS }
    );
  });
}

export function LocationControls({ phone: { store } }: { phone: BrowserPhone }): ReactElement {
  const { position, locationSignal } = useStore(store);
  const moveTo = (place: Position): void => store.setState({ position: place });
  const locate = useMutation({ mutationFn: realPosition, onSuccess: moveTo });
  const metresOut = Math.round(haversineM(TOWN_CENTRE, position)).toLocaleString('en');

  return (
    <>
      <Group
        title="Position"
        status={`${metresOut} m from the main stage`}
        error={locate.error?.message}
      >
        <ChipGroup>
          {Object.entries(PLACES).map(([label, place]) => (
            <Chip
              key={label}
              label={label}
              selected={haversineM(place, position) === 0}
              onPress={() => moveTo(place)}
            />
          ))}
          <Chip
            label={`Walk ${STEP_M} m east`}
            icon="walk"
            onPress={() => moveTo(walk({ eastM: STEP_M }, position))}
          />
          <Chip
            label="Use my real position"
            icon="crosshairs-gps"
            disabled={locate.isPending}
            onPress={() => locate.mutate()}
          />
        </ChipGroup>
      </Group>
      <Group title="Location signal">
        <ChipGroup role="radiogroup">
          {Object.entries(SIGNALS).map(([label, signal]) => (
            <Chip
              key={signal}
              role="radio"
              label={label}
              selected={signal === locationSignal}
              onPress={() => store.setState({ locationSignal: signal })}
            />
          ))}
        </ChipGroup>
      </Group>
    </>
  );
}
