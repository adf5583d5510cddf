import { useState } from 'react';

import {
  Button,
  Header,
  IconButton,
  Screen,
  ScreenFrame,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/design-system';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { type Coordinates, isInSingapore } from '@/utils/distance';

import { LocationPicker, type Origin } from './LocationPicker';
import { NearbyResults } from './NearbyResults';
import type { PlaceKind } from './place';

const KIND_OPTIONS: { value: PlaceKind; label: string }[] = [
  { value: 'carpark', label: 'Carpark' },
  { value: 'petrol', label: 'Petrol' },
  { value: 'repair', label: 'Repair' },
];

function getPickerMessage(position: Coordinates | null | undefined): string {
  const instruction = 'Tap the map, or choose an area, to see what is near it.';
  if (position === null) return `We can't see where you are. ${instruction}`;
  if (position && !isInSingapore(position)) return `Nearby covers Singapore only. ${instruction}`;
  return instruction;
}

export function NearbyScreen() {
  const { position, locate } = useDevicePosition(true);
  const [kind, setKind] = useState<PlaceKind>('carpark');
  const [pickedOrigin, setPickedOrigin] = useState<Origin | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const deviceOrigin =
    position && isInSingapore(position) ? { ...position, name: 'you' } : undefined;
  const origin = pickedOrigin ?? deviceOrigin;

  if (origin && !isPicking) {
    const changeButton = (
      <IconButton icon="map-outline" label="Change location" onPress={() => setIsPicking(true)} />
    );
    return (
      <ScreenFrame
        // The bundled places need no connection, and Repair reports its own failure.
        hidesOfflineBanner
        header={
          <>
            <Header title={`Near ${origin.name}`} action={changeButton} />
            <SegmentedControl
              label="Kind of place"
              options={KIND_OPTIONS}
              value={kind}
              onChange={setKind}
            />
          </>
        }
      >
        <NearbyResults kind={kind} origin={origin} />
      </ScreenFrame>
    );
  }

  if (position === undefined && !isPicking) {
    return (
      <Screen header={<Header title="Nearby" />}>
        <Skeleton>
          <SkeletonBlock width="100%" height={52} />
          <SkeletonBlock width="100%" height={236} />
        </Skeleton>
        <Text color="secondary" align="center">
          Finding your location…
        </Text>
        <Button variant="text" label="Pick a location instead" onPress={() => setIsPicking(true)} />
      </Screen>
    );
  }

  const cancelButton = origin && (
    <IconButton icon="close" label="Keep this location" onPress={() => setIsPicking(false)} />
  );
  return (
    <Screen header={<Header title="Nearby" action={cancelButton} />}>
      <LocationPicker
        message={getPickerMessage(position)}
        currentOrigin={origin}
        locate={locate}
        onPick={(nextOrigin) => {
          setPickedOrigin(nextOrigin);
          setIsPicking(false);
        }}
      />
    </Screen>
  );
}
