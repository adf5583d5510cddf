import { use, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate, getToday } from '@/utils/date';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';
import { PlatformInputsContext } from '../theme/platformInputs';

export interface DateFieldProps extends FieldProps {
  /** A date as YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string | null) => void;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  isClearable?: boolean;
}

export function DateField(props: DateFieldProps) {
  const { label, value, onChange } = props;
  const { DatePicker } = use(PlatformInputsContext);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        error={props.error}
        hint={props.hint}
        icon="calendar-outline"
        valueLabel={value && formatDate(value)}
        placeholder={props.placeholder ?? 'Choose a date'}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        onClear={props.isClearable ? () => onChange(null) : undefined}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? getToday()}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          onPick={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
