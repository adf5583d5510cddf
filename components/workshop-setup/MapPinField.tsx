import { useState } from 'react';
import { useController } from 'react-hook-form';

import { AreaSheet } from '@/components/common/AreaSheet';
import { Button, Column, EqualRow, Field } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useDevice } from '@/hooks/useRuntime';
import { getDevicePosition } from '@/services/location';
import { type Coordinates, SINGAPORE_CENTRE } from '@/utils/distance';

import type { WorkshopFormControl } from './workshopForm';

const ISLAND_SPAN_KM = 30;
const AREA_SPAN_KM = 3;
const STREET_SPAN_KM = 0.6;

export function MapPinField({ control }: { control: WorkshopFormControl }) {
  const { Map } = useDevice();
  const { showPermissionError } = useExternalApps();
  const { field, fieldState } = useController({ control, name: 'position' });
  const position = field.value;
  const areaSheet = useDisclosure();
  // Separate from the pin, so that moving the pin keeps the user's own pan and zoom.
  const [viewport, setViewport] = useState(
    position
      ? { centre: position, spanKm: STREET_SPAN_KM }
      : { centre: SINGAPORE_CENTRE, spanKm: ISLAND_SPAN_KM },
  );

  function placePinAndZoom({ lat, lng }: Coordinates, spanKm: number) {
    field.onChange({ lat, lng });
    setViewport({ centre: { lat, lng }, spanKm });
  }

  const locate = useAction(async () => {
    const devicePosition = await getDevicePosition(true);
    if (devicePosition) placePinAndZoom(devicePosition, STREET_SPAN_KM);
    else showPermissionError("Couldn't get your location. Tap the map, or pick an area.");
  });

  return (
    <Column gap="md">
      <Field
        label="Map pin"
        hint={
          position
            ? 'Directions lead to this pin. Tap the map to move it to your door.'
            : 'Tap the map where your workshop is.'
        }
        error={fieldState.error?.message}
      >
        <Map
          label="Map for your pin"
          height={220}
          {...viewport}
          markers={position ? [{ id: 'pin', title: 'Your workshop', ...position }] : []}
          selectedMarkerId="pin"
          onPress={(point) =>
            position ? field.onChange(point) : placePinAndZoom(point, AREA_SPAN_KM)
          }
        />
      </Field>
      <EqualRow>
        <Button
          isCompact
          variant="outline"
          label="I'm there now"
          isLoading={locate.isRunning}
          onPress={locate.run}
        />
        <Button isCompact variant="outline" label="Pick an area" onPress={areaSheet.open} />
      </EqualRow>
      <AreaSheet
        {...areaSheet.sheetProps}
        onSelect={(area) => {
          placePinAndZoom(area, AREA_SPAN_KM);
          areaSheet.close();
        }}
      />
    </Column>
  );
}
