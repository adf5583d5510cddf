import { useState } from 'react';

import {
  CardsSkeleton,
  Icon,
  ListRow,
  RowGroup,
  SearchField,
  Sheet,
  type SheetProps,
  Text,
} from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetCatalogQuery } from '@/services/api/catalog';
import type { Area } from '@/services/api/generated';
import { joinParts } from '@/utils/text';

import { QueryContent } from './QueryContent';

interface AreaListProps {
  selectedId?: string;
  onSelect: (area: Area) => void;
  /** Adds an "Anywhere" row, whose id is `anywhere`. */
  onSelectAnywhere?: () => void;
}

function matchesSearch(area: Area, searchText: string): boolean {
  const normalize = (text: string) => text.toLowerCase().replace(/[\s-]/g, '');
  const names = [area.name, area.region, ...area.aliases];
  return names.some((name) => normalize(name).includes(normalize(searchText)));
}

function AreaList({ selectedId, onSelect, onSelectAnywhere }: AreaListProps) {
  const catalogQuery = useGetCatalogQuery(undefined, REFETCH_OPTIONS);
  const [searchText, setSearchText] = useState('');
  const renderMark = (id: string) => id === selectedId && <Icon name="checkmark" color="brand" />;

  function renderAreas(areas: Area[]) {
    if (areas.length === 0) {
      return <Text color="secondary">No area matches. Try a nearby town, such as Bishan.</Text>;
    }
    return (
      <RowGroup>
        {onSelectAnywhere && searchText === '' && (
          <ListRow
            title="Anywhere"
            subtitle="All of Singapore"
            trailing={renderMark('anywhere')}
            onPress={onSelectAnywhere}
          />
        )}
        {areas.map((area) => (
          <ListRow
            key={area.id}
            title={area.name}
            subtitle={joinParts(area.region, area.aliases.join(', '))}
            trailing={renderMark(area.id)}
            onPress={() => onSelect(area)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SearchField label="Search areas" value={searchText} onChangeText={setSearchText} />
      <QueryContent query={catalogQuery} subject="the areas" skeleton={<CardsSkeleton />}>
        {({ areas }) => renderAreas(areas.filter((area) => matchesSearch(area, searchText)))}
      </QueryContent>
    </>
  );
}

/** A searchable list of areas. The caller closes it after a choice. */
export function AreaSheet({ isOpen, onClose, ...listProps }: SheetProps & AreaListProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose an area">
      <AreaList {...listProps} />
    </Sheet>
  );
}
