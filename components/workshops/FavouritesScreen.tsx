import { router } from 'expo-router';

import { PagedList } from '@/components/common/PagedList';
import { EmptyState, ListRow, RowGroup, ScreenFrame, TabHeader } from '@/design-system';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { flattenPages } from '@/services/api/paging';
import { useFavouritePagesInfiniteQuery } from '@/services/api/workshops';

import { WorkshopCard } from './WorkshopCard';

function openDirectory() {
  router.push('/workshops');
}

export function FavouritesScreen() {
  const query = useFavouritePagesInfiniteQuery(undefined, REFETCH_OPTIONS);
  const { position } = useDevicePosition(false);
  const directoryRow = (
    <RowGroup>
      <ListRow
        icon="search-outline"
        title="Find a workshop"
        subtitle="Search by name or service"
        onPress={openDirectory}
      />
    </RowGroup>
  );

  return (
    <ScreenFrame header={<TabHeader title="Favourites" />}>
      <PagedList
        query={query}
        subject="your favourites"
        header={flattenPages(query.currentData).length > 0 ? directoryRow : undefined}
        renderItem={(workshop) => <WorkshopCard workshop={workshop} origin={position} />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="No favourites yet"
            message="Tap the heart on a workshop you trust, and it will be here when you need it."
            action={{ label: 'Find a workshop', onPress: openDirectory }}
          />
        }
      />
    </ScreenFrame>
  );
}
