import { useController } from 'react-hook-form';

import { Button, FieldError, ListRow, RowGroup, Sheet } from '@/design-system';
import { useItemDisclosure } from '@/hooks/useItemDisclosure';
import {
  formatOpeningPeriod,
  formatWeekdayRange,
  groupOpeningHours,
  type OpeningGroup,
  setOpeningPeriod,
} from '@/utils/openingHours';

import { OpeningPeriodEditor, USUAL_PERIOD } from './OpeningPeriodEditor';
import type { WorkshopFormControl } from './workshopForm';

const USUAL_GROUP: OpeningGroup = { weekdays: [1, 2, 3, 4, 5, 6], period: USUAL_PERIOD };

export function OpeningHoursField({ control }: { control: WorkshopFormControl }) {
  const { field, fieldState } = useController({ control, name: 'openingHours' });
  const sheet = useItemDisclosure<OpeningGroup>();
  const editedGroup = sheet.item ?? USUAL_GROUP;
  const hasHours = field.value.length > 0;

  function applyGroup(group: OpeningGroup) {
    field.onChange(setOpeningPeriod(field.value, group));
    sheet.close();
  }

  return (
    <>
      <RowGroup>
        {hasHours ? (
          groupOpeningHours(field.value).map((group) => (
            <ListRow
              key={group.weekdays[0]}
              title={formatWeekdayRange(group.weekdays)}
              subtitle={formatOpeningPeriod(group.period)}
              onPress={() => sheet.open(group)}
            />
          ))
        ) : (
          <ListRow
            icon="time-outline"
            title="Add opening hours"
            subtitle="Optional. Motorists book drop-offs within them."
            onPress={() => sheet.open(USUAL_GROUP)}
          />
        )}
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {hasHours && (
        <Button
          isCompact
          variant="text"
          label="Remove opening hours"
          onPress={() => field.onChange([])}
        />
      )}
      <Sheet {...sheet.sheetProps} title="Opening hours">
        <OpeningPeriodEditor
          key={editedGroup.weekdays.join()}
          initialGroup={editedGroup}
          onApply={applyGroup}
        />
      </Sheet>
    </>
  );
}
