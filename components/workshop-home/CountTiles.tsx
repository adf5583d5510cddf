import { router } from 'expo-router';

import { Card, Row, Skeleton, SkeletonBlock, StatTile } from '@/design-system';
import type { Dashboard } from '@/services/api/generated';
import { formatCappedCount, formatInteger } from '@/utils/text';

const TILES = [
  { label: 'Open requests', field: 'openRequestCount', href: '/requests?tab=open' },
  { label: 'Quotes sent', field: 'pendingQuoteCount', href: '/requests?tab=quotes' },
  { label: 'Active jobs', field: 'activeJobCount', href: '/jobs?filter=active' },
] as const;

export function CountTiles({ dashboard }: { dashboard: Dashboard }) {
  return (
    <Row align="stretch">
      {TILES.map(({ label, field, href }) => (
        <StatTile
          key={field}
          label={label}
          // The server stops counting open requests at 100.
          value={(field === 'openRequestCount' ? formatCappedCount : formatInteger)(
            dashboard[field],
          )}
          onPress={() => router.navigate(href)}
        />
      ))}
    </Row>
  );
}

export function CountTilesSkeleton() {
  return (
    <Skeleton>
      <Row>
        {TILES.map(({ field }) => (
          <Card key={field} gap="md" style={{ flex: 1 }}>
            <SkeletonBlock width="45%" height={30} />
            <SkeletonBlock width="90%" />
          </Card>
        ))}
      </Row>
    </Skeleton>
  );
}
