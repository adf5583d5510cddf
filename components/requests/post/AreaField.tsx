import { AreaSheet } from '@/components/common/AreaSheet';
import { SelectField } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Area } from '@/services/api/generated';

import { ANYWHERE_ID } from './postValues';

interface AreaFieldProps {
  areas: Area[];
  value: string;
  onChange: (id: string) => void;
  error?: string;
}

export function AreaField({ areas, value, onChange, error }: AreaFieldProps) {
  const sheet = useDisclosure();
  const isAnywhere = value === ANYWHERE_ID;

  function selectArea(id: string) {
    onChange(id);
    sheet.close();
  }

  return (
    <>
      <SelectField
        label="Preferred area"
        icon="location-outline"
        placeholder="Choose an area"
        valueLabel={isAnywhere ? 'Anywhere' : areas.find(({ id }) => id === value)?.name}
        hint={`Workshops ${isAnywhere ? 'across Singapore' : 'that serve this area'} can quote for 7 days.`}
        error={error}
        onPress={sheet.open}
      />
      <AreaSheet
        {...sheet.sheetProps}
        selectedId={value}
        onSelect={({ id }) => selectArea(id)}
        onSelectAnywhere={() => selectArea(ANYWHERE_ID)}
      />
    </>
  );
}
