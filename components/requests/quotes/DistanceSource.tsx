import { Column, ScalePressable, sizes, Text } from '@/design-system';

import type { DistanceOrigin } from './distanceOrigin';

interface DistanceSourceProps {
  origin: DistanceOrigin;
  /** Without it, only the source is shown. */
  locateAction?: { run: () => void; isRunning: boolean };
}

/** Names what distances are measured from, and offers the phone's position in its place. */
export function DistanceSource({ origin, locateAction }: DistanceSourceProps) {
  const label = (
    <Text variant="caption" color="secondary">
      {origin.label}
    </Text>
  );
  if (origin.source === 'device' || !locateAction) return label;
  return (
    <ScalePressable aria-busy={locateAction.isRunning} onPress={() => locateAction.run()}>
      <Column justify="center" style={{ minHeight: sizes.touchTarget }}>
        {label}
        <Text variant="captionStrong" color="brand">
          {locateAction.isRunning ? 'Finding you…' : 'Use my location'}
        </Text>
      </Column>
    </ScalePressable>
  );
}
