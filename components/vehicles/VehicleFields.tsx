import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormFields';
import { EqualRow } from '@/design-system';
import { getCheckLetterHint } from '@/utils/plate';

import type { ParsedVehicle, VehicleFormValues } from './vehicleSchema';

interface VehicleFieldsProps {
  form: UseFormReturn<VehicleFormValues, unknown, ParsedVehicle>;
  /** Shown under the plate, unless its check letter looks wrong. */
  plateHint?: string;
}

export function VehicleFields({ form, plateHint }: VehicleFieldsProps) {
  const { control } = form;
  const plate = useWatch({ control, name: 'plate' });

  function getFieldProps(name: keyof VehicleFormValues, nextName?: keyof VehicleFormValues) {
    return {
      control,
      name,
      autoComplete: 'off',
      autoCorrect: false,
      ...(nextName && {
        enterKeyHint: 'next' as const,
        submitBehavior: 'submit' as const,
        onSubmitEditing: () => form.setFocus(nextName),
      }),
    } as const;
  }

  return (
    <>
      <FormTextField
        {...getFieldProps('plate', 'make')}
        isLarge
        label="Plate number"
        placeholder="SGA4137A"
        autoCapitalize="characters"
        hint={getCheckLetterHint(plate) ?? plateHint}
      />
      <FormTextField
        {...getFieldProps('make', 'model')}
        label="Make"
        placeholder="e.g. Toyota"
        autoCapitalize="words"
      />
      <FormTextField
        {...getFieldProps('model', 'year')}
        label="Model"
        placeholder="e.g. Corolla"
        autoCapitalize="words"
      />
      <EqualRow>
        <FormTextField
          {...getFieldProps('year', 'mileageKm')}
          label="Year"
          placeholder="e.g. 2019"
          inputMode="numeric"
        />
        <FormTextField
          {...getFieldProps('mileageKm')}
          label="Mileage"
          suffix="km"
          inputMode="numeric"
        />
      </EqualRow>
    </>
  );
}
