import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { Column, IconDisc, radii, Text, useColors } from '@/design-system';
import type { Coordinates } from '@/utils/distance';

import { MapOriginDot } from './MapOriginDot';

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
}

export interface MapProps {
  label: string;
  height: number;
  /** The map moves when this or `spanKm` changes. */
  centre: Coordinates;
  /** The least distance shown from edge to edge. */
  spanKm: number;
  /** Shown as a dot: the position that distances are measured from. */
  origin?: Coordinates;
  markers: MapMarker[];
  selectedMarkerId?: string;
  onMarkerPress?: (id: string) => void;
  onPress?: (coordinates: Coordinates) => void;
}

const KM_PER_DEGREE = 111;

function toRegion(latitude: number, longitude: number, spanKm: number): Region {
  const delta = spanKm / KM_PER_DEGREE;
  return { latitude, longitude, latitudeDelta: delta, longitudeDelta: delta };
}

// An Android build with no Google Maps key crashes when it creates a map.
function isMapAvailable(): boolean {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return Platform.OS !== 'android' || hasKey || isRunningInExpoGo();
}

/** A map. With neither press handler it is a still picture that does not capture scrolling. */
export function Map(props: MapProps) {
  const { centre, spanKm, origin, onMarkerPress, onPress } = props;
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const isInteractive = onPress !== undefined || onMarkerPress !== undefined;

  useEffect(() => {
    mapRef.current?.animateToRegion(toRegion(centre.lat, centre.lng, spanKm));
  }, [centre.lat, centre.lng, spanKm]);

  return (
    <View
      aria-label={props.label}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={[styles.frame, { height: props.height, backgroundColor: colors.strong }]}
    >
      {isMapAvailable() ? (
        <MapView
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={toRegion(centre.lat, centre.lng, spanKm)}
          toolbarEnabled={false}
          pitchEnabled={false}
          rotateEnabled={false}
          onPress={({ nativeEvent: { action, coordinate } }) => {
            if (action === 'marker-press') return;
            onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
          }}
        >
          {origin && (
            <Marker
              coordinate={{ latitude: origin.lat, longitude: origin.lng }}
              anchor={{ x: 0.5, y: 0.5 }}
              tappable={false}
            >
              <MapOriginDot />
            </Marker>
          )}
          {props.markers.map((marker) => {
            const isSelected = marker.id === props.selectedMarkerId;
            return (
              <Marker
                // Android applies pinColor only when it creates the marker.
                key={`${marker.id}:${isSelected}`}
                coordinate={{ latitude: marker.lat, longitude: marker.lng }}
                title={marker.title}
                pinColor={isSelected ? colors.primaryStart : colors.decorationEnd}
                zIndex={isSelected ? 1 : 0}
                onPress={() => onMarkerPress?.(marker.id)}
              />
            );
          })}
        </MapView>
      ) : (
        <Column fill gap="sm" align="center" justify="center">
          <IconDisc name="map-outline" />
          <Text variant="caption" color="secondary">
            The map is unavailable.
          </Text>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.card, overflow: 'hidden' } });
