import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Column, spacing, Text, useContentPadding } from '@/design-system';
import { useDevice } from '@/hooks/useRuntime';
import type { Coordinates } from '@/utils/distance';

import { calculateSpanKm, type NearbyPlace } from './findNearestPlaces';
import type { PlaceKind } from './place';
import { PlaceRow } from './PlaceRow';
import { useNearbyPlaces } from './useNearbyPlaces';

const MAP_HEIGHT_RATIO = 0.28;

/** A map above a list. Selecting a place in one shows it in the other. */
export function NearbyResults({ kind, origin }: { kind: PlaceKind; origin: Coordinates }) {
  const { Map } = useDevice();
  const padding = useContentPadding();
  const windowHeight = useWindowDimensions().height;
  const listRef = useRef<FlashListRef<NearbyPlace>>(null);
  const { places, credit, hasWorkshopError, refetchWorkshops } = useNearbyPlaces(kind, origin);
  const [selection, setSelection] = useState<{ id?: string; centre?: Coordinates }>({});

  // Reset the selection and scroll offset for another kind. A `key` would recreate the map and rows.
  const [shownKind, setShownKind] = useState(kind);
  if (kind !== shownKind) {
    setShownKind(kind);
    setSelection({});
  }
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [kind]);

  function selectMarker(id: string) {
    setSelection({ ...selection, id });
    const index = places.findIndex((place) => place.id === id);
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <>
      <Column
        gap="xs"
        style={{ paddingHorizontal: padding.paddingHorizontal, paddingVertical: spacing.xs }}
      >
        <Map
          label="Map of nearby places"
          height={Math.round(windowHeight * MAP_HEIGHT_RATIO)}
          centre={selection.centre ?? origin}
          spanKm={calculateSpanKm(places)}
          origin={origin}
          markers={places.map(({ id, name, lat, lng }) => ({ id, title: name, lat, lng }))}
          selectedMarkerId={selection.id}
          onMarkerPress={selectMarker}
        />
        <Text variant="tab" color="secondary" maxFontSizeMultiplier={1.3}>
          Source: {credit}
        </Text>
      </Column>
      <FlashList
        ref={listRef}
        data={places}
        keyExtractor={(place) => place.id}
        renderItem={({ item }) => (
          <PlaceRow
            place={item}
            isSelected={item.id === selection.id}
            onSelect={() => setSelection({ id: item.id, centre: item })}
          />
        )}
        // The default would keep a workshop that loads into the first row out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={
          hasWorkshopError ? (
            <View style={{ paddingBottom: spacing.sm }}>
              <Banner
                tone="error"
                icon="refresh-outline"
                message="Couldn't load Pitkaki's workshops. Try again."
                onPress={() => void refetchWorkshops()}
              />
            </View>
          ) : null
        }
        ListFooterComponent={
          <Text
            variant="caption"
            color="secondary"
            align="center"
            style={{ marginTop: spacing.sm }}
          >
            These are the nearest {places.length}, in a straight line. Change the location to look
            elsewhere.
          </Text>
        }
      />
    </>
  );
}
