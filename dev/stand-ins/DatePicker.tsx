import { useState } from 'react';
import { useColorScheme } from 'react-native';

import { Button, type DatePickerProps, radii, Sheet, spacing, typography } from '@/design-system';

export function DatePicker(props: DatePickerProps) {
  const [date, setDate] = useState(props.initialDate);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <Sheet isOpen title={props.title} onClose={props.onCancel}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        min={props.minimumDate}
        max={props.maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          colorScheme,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
          padding: spacing.lg,
          border: '1px solid',
          borderRadius: radii.card,
        }}
      />
      <Button
        label="Done"
        variant="solid"
        onPress={() => props.onPick(date || props.initialDate)}
      />
    </Sheet>
  );
}
