import { useController } from 'react-hook-form';

import { Button, Column, RowGroup, SelectField, Sheet, SwitchRow } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Area } from '@/services/api/generated';

import { CheckboxChips } from './CheckboxChips';
import { toggleValues } from './selection';
import { formatServiceAreas, groupAreasByRegion } from './serviceAreas';
import type { WorkshopFormControl } from './workshopForm';

export function AreasField({ control, areas }: { control: WorkshopFormControl; areas: Area[] }) {
  const { field, fieldState } = useController({ control, name: 'areas' });
  const sheet = useDisclosure();

  function renderSwitch(title: string, switchedAreas: Area[]) {
    const ids = switchedAreas.map(({ id }) => id);
    return (
      <SwitchRow
        title={title}
        value={ids.every((id) => field.value.includes(id))}
        onChange={() => field.onChange(toggleValues(field.value, ids))}
      />
    );
  }

  return (
    <>
      <SelectField
        label="Service areas"
        icon="map-outline"
        placeholder="Choose areas"
        valueLabel={formatServiceAreas(areas, field.value)}
        hint="You'll see open requests from these areas."
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <Sheet {...sheet.sheetProps} title="Service areas">
        <RowGroup>{renderSwitch('All of Singapore', areas)}</RowGroup>
        {groupAreasByRegion(areas).map((group) => (
          <Column key={group.region}>
            {renderSwitch(group.region, group.areas)}
            <CheckboxChips
              label={`${group.region} areas`}
              options={group.areas}
              value={field.value}
              onChange={field.onChange}
            />
          </Column>
        ))}
        <Button variant="solid" label="Done" onPress={sheet.close} />
      </Sheet>
    </>
  );
}
