import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, type DatePickerProps, Sheet, useColors } from '@/design-system';
import { fromLocalDate } from '@/utils/date';

/** The system's date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DatePicker(props: DatePickerProps) {
  const { minimumDate, maximumDate, onPick, onCancel } = props;
  const colors = useColors();
  const [selection, setSelection] = useState(() => parseISO(props.initialDate));
  const pickerProps = {
    value: selection,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_, date) => onPick(fromLocalDate(date))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet isOpen title={props.title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        accentColor={colors.brand}
        onValueChange={(_, date) => setSelection(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" variant="solid" onPress={() => onPick(fromLocalDate(selection))} />
    </Sheet>
  );
}
