import { useState } from 'react';

import { AreaSheet } from '@/components/common/AreaSheet';
import { PagedList } from '@/components/common/PagedList';
import {
  Banner,
  ChipGroup,
  Column,
  EmptyState,
  Header,
  ScreenFrame,
  SearchField,
  SegmentedControl,
} from '@/design-system';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { LIMITS } from '@/services/api/limits.generated';
import { useWorkshopPagesInfiniteQuery } from '@/services/api/workshops';

import { useDirectorySort } from './useDirectorySort';
import { useServices } from './useServices';
import { WorkshopCard } from './WorkshopCard';

const SEARCH_DELAY_MS = 250;
const ALL_SERVICES = 'all';
const SORT_OPTIONS = [
  { value: 'rating', label: 'Top rated' },
  { value: 'distance', label: 'Nearest' },
] as const;

export function DirectoryScreen() {
  const [searchText, setSearchText] = useState('');
  const [serviceId, setServiceId] = useState(ALL_SERVICES);
  const sorting = useDirectorySort();
  const serviceOptions = useServices().map(({ id, name }) => ({ value: id, label: name }));
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  const service = serviceId === ALL_SERVICES ? undefined : serviceId;
  const query = useWorkshopPagesInfiniteQuery(
    { search, service, ...sorting.parameters },
    REFETCH_OPTIONS,
  );

  function clearFilters() {
    setSearchText('');
    setServiceId(ALL_SERVICES);
  }

  const controls = (
    <Column gap="md">
      <ChipGroup
        label="Service"
        options={[{ value: ALL_SERVICES, label: 'All services' }, ...serviceOptions]}
        value={serviceId}
        onChange={setServiceId}
      />
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        value={sorting.selectedSort}
        onChange={sorting.changeSort}
      />
      {sorting.area && (
        <Banner
          tone="neutral"
          icon="location-outline"
          title={`Distances from ${sorting.area.name}`}
          onPress={sorting.openAreaSheet}
        />
      )}
    </Column>
  );
  const emptyState =
    (search ?? service) ? (
      <EmptyState
        icon="search-outline"
        title="No workshop matches"
        message="Check the spelling, or try another service."
        action={{ label: 'Show all', onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="construct-outline"
        title="No workshops yet"
        message="Workshops appear here once we've approved them."
      />
    );

  return (
    <ScreenFrame
      header={
        <>
          <Header title="Find a workshop" />
          <SearchField
            label="Search by name"
            value={searchText}
            onChangeText={setSearchText}
            maxLength={LIMITS.WorkshopInput.name.maxLength}
          />
        </>
      }
    >
      <PagedList
        query={query}
        subject="the workshops"
        header={controls}
        renderItem={(workshop) => <WorkshopCard workshop={workshop} origin={sorting.origin} />}
        emptyState={emptyState}
      />
      <AreaSheet {...sorting.areaSheetProps} />
    </ScreenFrame>
  );
}
