import { useState } from 'react';

import {
  Button,
  Field,
  IconButton,
  Row,
  RowGroup,
  SegmentedControl,
  spacing,
  Text,
} from '@/design-system';
import { formatTimeOfDay } from '@/utils/date';
import {
  ALL_DAY_PERIOD,
  formatWeekday,
  isAllDay,
  type OpeningGroup,
  type OpeningPeriod,
  WEEKDAYS,
} from '@/utils/openingHours';

import { CheckboxChips } from './CheckboxChips';
import { stepPeriod } from './timeSteps';

export const USUAL_PERIOD: OpeningPeriod = { opensAt: '09:00', closesAt: '18:00' };

const WEEKDAY_OPTIONS = WEEKDAYS.map((id) => ({ id, name: formatWeekday(id) }));
const MODE_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'allDay', label: '24 hours' },
  { value: 'closed', label: 'Closed' },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];

function getMode(period: OpeningPeriod | undefined): Mode {
  if (!period) return 'closed';
  return isAllDay(period) ? 'allDay' : 'open';
}

interface OpeningPeriodEditorProps {
  initialGroup: OpeningGroup;
  onApply: (group: OpeningGroup) => void;
}

/** Sets the same hours for several weekdays, inside a sheet. */
export function OpeningPeriodEditor({ initialGroup, onApply }: OpeningPeriodEditorProps) {
  const [weekdays, setWeekdays] = useState(initialGroup.weekdays);
  const [mode, setMode] = useState(getMode(initialGroup.period));
  const [period, setPeriod] = useState(
    mode === 'open' && initialGroup.period ? initialGroup.period : USUAL_PERIOD,
  );
  const hasWeekday = weekdays.length > 0;
  const periodByMode = { open: period, allDay: ALL_DAY_PERIOD, closed: undefined };

  function renderStepper(label: string, end: keyof OpeningPeriod) {
    return (
      <Row style={{ paddingVertical: spacing.sm }}>
        <Text fill variant="label">
          {label}
        </Text>
        <IconButton
          icon="remove"
          label={`${label} earlier`}
          onPress={() => setPeriod(stepPeriod(period, end, 'earlier'))}
        />
        <Text
          variant="button"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={{ minWidth: 76 }}
        >
          {formatTimeOfDay(period[end])}
        </Text>
        <IconButton
          icon="add"
          label={`${label} later`}
          onPress={() => setPeriod(stepPeriod(period, end, 'later'))}
        />
      </Row>
    );
  }

  return (
    <>
      <Field label="Days to set" error={hasWeekday ? undefined : 'Choose at least one day.'}>
        <CheckboxChips
          label="Days"
          options={WEEKDAY_OPTIONS}
          value={weekdays}
          onChange={setWeekdays}
        />
      </Field>
      <SegmentedControl label="Hours" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'open' && (
        <RowGroup>
          {renderStepper('Opens', 'opensAt')}
          {renderStepper('Closes', 'closesAt')}
        </RowGroup>
      )}
      <Button
        variant="solid"
        label="Set hours"
        isDisabled={!hasWeekday}
        onPress={() => onApply({ weekdays, period: periodByMode[mode] })}
      />
    </>
  );
}
