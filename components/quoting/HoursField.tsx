import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormFields';
import { ChipGroup, Field } from '@/design-system';
import type { QuoteInput } from '@/services/api/generated';

import type { QuoteFormValues } from './quoteForm';

const PRESET_HOURS = ['2', '4', '24', '48'];
const OPTIONS = [
  ...PRESET_HOURS.map((value) => ({ value, label: `${value} h` })),
  { value: 'other', label: 'Other' },
];

export function HoursField({
  control,
}: {
  control: Control<QuoteFormValues, unknown, QuoteInput>;
}) {
  const { field } = useController({ control, name: 'estHours' });
  // Typing 240 passes through the presets 2 and 24, which must not close the field.
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = isTyping || !PRESET_HOURS.includes(field.value);

  function selectOption(option: string) {
    setIsTyping(option === 'other');
    if (option !== 'other') field.onChange(option);
  }

  return (
    <>
      <Field label="Estimated time">
        <ChipGroup
          label="Estimated time"
          options={OPTIONS}
          value={isCustom ? 'other' : field.value}
          onChange={selectOption}
        />
      </Field>
      {isCustom && (
        <FormTextField
          control={control}
          name="estHours"
          label="Hours"
          hint="From when you start to when it is ready, nights included."
          inputMode="numeric"
          selectTextOnFocus
          onFocus={() => setIsTyping(true)}
        />
      )}
    </>
  );
}
