import { type CSSProperties, type MouseEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, radii, useColors } from '@/design-system';
import type { MapProps } from '@/services/device/Map';
import { MapOriginDot } from '@/services/device/MapOriginDot';
import type { Coordinates } from '@/utils/distance';

const KM_PER_DEGREE = 111;
const PIN_SIZE = 28;
const SELECTED_PIN_SIZE = 38;

/** Places the markers to scale on a drawn street pattern. It cannot pan or zoom. */
export function Map({ centre, height, origin, ...props }: MapProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const pixelsPerDegree = (Math.min(width, height) * KM_PER_DEGREE) / props.spanKm;

  function getPosition({ lat, lng }: Coordinates): CSSProperties {
    return {
      position: 'absolute',
      left: width / 2 + (lng - centre.lng) * pixelsPerDegree,
      top: height / 2 - (lat - centre.lat) * pixelsPerDegree,
    };
  }

  function handleClick({ clientX, clientY, currentTarget }: MouseEvent) {
    const bounds = currentTarget.getBoundingClientRect();
    props.onPress?.({
      lat: centre.lat - (clientY - bounds.top - height / 2) / pixelsPerDegree,
      lng: centre.lng + (clientX - bounds.left - width / 2) / pixelsPerDegree,
    });
  }

  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{
        height,
        borderRadius: radii.card,
        overflow: 'hidden',
        backgroundColor: colors.strong,
      }}
    >
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Path d={STREETS} stroke={colors.raised} strokeWidth={4} fill="none" />
        <Path d={ROADS} stroke={colors.card} strokeWidth={9} fill="none" />
      </Svg>
      <div
        role="img"
        aria-label={props.label}
        onClick={handleClick}
        style={{ position: 'absolute', inset: 0 }}
      >
        {origin && (
          <div style={{ ...getPosition(origin), transform: 'translate(-50%, -50%)', zIndex: 1 }}>
            <MapOriginDot />
          </div>
        )}
        {props.markers.map((marker) => {
          const isSelected = marker.id === props.selectedMarkerId;
          const size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
          return (
            <div
              key={marker.id}
              title={marker.title}
              onClick={(event) => {
                event.stopPropagation();
                props.onMarkerPress?.(marker.id);
              }}
              style={{
                ...getPosition(marker),
                transform: 'translate(-50%, -100%)',
                display: 'flex',
                zIndex: isSelected ? 1 : 0,
              }}
            >
              <Icon name="location" size={size} color={isSelected ? 'brand' : 'decorationEnd'} />
            </div>
          );
        })}
      </div>
    </View>
  );
}

const STREETS = Array.from({ length: 14 }, (_, index) => {
  const offset = index * 56;
  return `M${offset - 20} 0l70 700M0 ${offset + 20}l700 -70`;
}).join('');
const ROADS =
  'M0 150C120 140 200 40 460 70M110 0C130 140 260 220 280 700M0 330C160 380 300 300 460 340';
