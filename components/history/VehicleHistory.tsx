import { router } from 'expo-router';

import { PagedList } from '@/components/common/PagedList';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  RowGroup,
  ScreenFooter,
  ScreenFrame,
  Section,
} from '@/design-system';
import { useToday } from '@/hooks/useClock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { REFETCH_OPTIONS } from '@/services/api/base';
import type { Vehicle } from '@/services/api/generated';
import { flattenPages } from '@/services/api/paging';
import { useServiceRecordPagesInfiniteQuery } from '@/services/api/vehicles';

import { ExportSheet } from './ExportSheet';
import { HistorySummary } from './HistorySummary';
import { RecordRow } from './RecordRow';
import { groupByYear } from './records';

export function VehicleHistory({ title, vehicle }: { title: string; vehicle: Vehicle }) {
  const query = useServiceRecordPagesInfiniteQuery(vehicle.id, REFETCH_OPTIONS);
  const today = useToday();
  const exportSheet = useDisclosure();
  const records = flattenPages(query.currentData);
  // A year can span pages, so the list gets the years as its rows.
  const yearPages = { pages: [{ items: groupByYear(records), nextCursor: null }] };

  const shareButton = records.length > 0 && (
    <IconButton icon="share-outline" label="Share history" onPress={exportSheet.open} />
  );

  return (
    <ScreenFrame header={<Header title={title} action={shareButton} />}>
      <PagedList
        query={{ ...query, currentData: query.currentData && yearPages }}
        subject="the service history"
        header={
          <HistorySummary vehicle={vehicle} firstPage={query.currentData?.pages[0]} today={today} />
        }
        renderItem={(group) => (
          <Section title={group.id}>
            <RowGroup>
              {group.records.map((record) => (
                <RecordRow key={record.id} record={record} today={today} />
              ))}
            </RowGroup>
          </Section>
        )}
        emptyState={
          <EmptyState
            icon="construct-outline"
            title="No service history yet"
            message="Repairs booked through Pitkaki appear here once you collect the vehicle. Add any other work yourself."
          />
        }
      />
      <ScreenFooter>
        <Button
          variant="solid"
          icon="add"
          label="Add an entry"
          onPress={() => router.push(`/vehicles/${vehicle.id}/records/new`)}
        />
      </ScreenFooter>
      <ExportSheet {...exportSheet.sheetProps} vehicle={vehicle} />
    </ScreenFrame>
  );
}
