import { Chip, Row } from '@/design-system';

import { toggleValues } from './selection';

interface CheckboxChipsProps<Id> {
  /** Names the group for screen readers. */
  label: string;
  options: { id: Id; name: string }[];
  value: Id[];
  onChange: (value: Id[]) => void;
}

export function CheckboxChips<Id extends string | number>(props: CheckboxChipsProps<Id>) {
  const { value, onChange } = props;
  return (
    <Row wrap role="group" aria-label={props.label}>
      {props.options.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          icon={value.includes(id) ? 'checkmark' : 'add'}
          isSelected={value.includes(id)}
          onPress={() => onChange(toggleValues(value, [id]))}
        />
      ))}
    </Row>
  );
}
