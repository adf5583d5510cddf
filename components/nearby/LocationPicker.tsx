import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { toast } from 'sonner-native';

import { AreaSheet } from '@/components/common/AreaSheet';
import { Banner, Button, Column, Text } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useDevice } from '@/hooks/useRuntime';
import { type Coordinates, isInSingapore, SINGAPORE_CENTRE } from '@/utils/distance';

const MAP_HEIGHT_RATIO = 0.46;
const ISLAND_SPAN_KM = 42;
const TOWN_SPAN_KM = 5;

/** The position that Nearby measures from. `name` completes "Near …". */
export interface Origin extends Coordinates {
  name: string;
}

interface LocationPickerProps {
  /** Says why the picker shows. */
  message: string;
  currentOrigin?: Origin;
  locate: () => Promise<Coordinates | null>;
  /** Receives null for the phone's own position. */
  onPick: (origin: Origin | null) => void;
}

export function LocationPicker({ message, currentOrigin, locate, onPick }: LocationPickerProps) {
  const { Map } = useDevice();
  const { openSettings } = useExternalApps();
  const windowHeight = useWindowDimensions().height;
  const areaSheet = useDisclosure();
  const [hasLocateFailed, setHasLocateFailed] = useState(false);

  const pickDevicePosition = useAction(async () => {
    const position = await locate();
    setHasLocateFailed(position === null);
    if (!position) return;
    if (isInSingapore(position)) onPick(null);
    else toast.error("You're outside Singapore. Pick a location instead.");
  });

  function pickMapPoint(point: Coordinates) {
    if (isInSingapore(point)) onPick({ ...point, name: 'your pin' });
    else toast.error('Pick a location in Singapore.');
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="subheading" role="heading">
          Pick a location on the map
        </Text>
        <Text color="secondary">{message}</Text>
      </Column>
      {hasLocateFailed && (
        <Banner
          tone="warning"
          icon="location-outline"
          title="Couldn't get your location"
          message="Open Settings to check that Pitkaki may use it."
          onPress={openSettings}
        />
      )}
      <Map
        label="Map for picking a location"
        height={Math.round(windowHeight * MAP_HEIGHT_RATIO)}
        centre={currentOrigin ?? SINGAPORE_CENTRE}
        spanKm={currentOrigin ? TOWN_SPAN_KM : ISLAND_SPAN_KM}
        origin={currentOrigin}
        markers={[]}
        onPress={pickMapPoint}
      />
      <Button label="Choose an area" icon="list-outline" onPress={areaSheet.open} />
      <Button
        variant="outline"
        label="Use my location"
        icon="locate-outline"
        isLoading={pickDevicePosition.isRunning}
        onPress={pickDevicePosition.run}
      />
      <AreaSheet
        {...areaSheet.sheetProps}
        onSelect={(area) => {
          areaSheet.close();
          onPick(area);
        }}
      />
    </>
  );
}
