import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormFields';
import { ChipGroup, Column, EqualRow, Field } from '@/design-system';
import type { Vehicle } from '@/services/api/generated';
import { getCheckLetterHint } from '@/utils/plate';
import { joinParts } from '@/utils/text';

import { needsVehicleDetails, NEW_VEHICLE_ID, type PostValues } from './postValues';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface PostVehicleFieldsProps {
  form: UseFormReturn<PostValues>;
  vehicles: Vehicle[];
  /** The vehicle whose chip comes first, so that a preset choice is never scrolled out of view. */
  firstVehicleId: string;
}

export function PostVehicleFields({ form, vehicles, firstVehicleId }: PostVehicleFieldsProps) {
  const { control } = form;
  const [vehicleId, typedPlate] = useWatch({ control, name: ['vehicleId', 'plate'] });
  const findVehicle = (id: string) => vehicles.find((vehicle) => vehicle.id === id);
  const vehicle = findVehicle(vehicleId);
  const options = [
    ...vehicles.map(({ id, plate, model }) => ({ value: id, label: joinParts(plate, model) })),
    { value: NEW_VEHICLE_ID, label: 'Another vehicle' },
  ].sort(
    (first, second) =>
      Number(second.value === firstVehicleId) - Number(first.value === firstVehicleId),
  );

  function selectVehicle(id: string) {
    if (id === vehicleId) return;
    form.setValue('vehicleId', id);
    form.setValue('make', findVehicle(id)?.make ?? '');
    form.setValue('model', findVehicle(id)?.model ?? '');
    form.clearErrors(['plate', 'make', 'model']);
  }

  return (
    <Column gap="md">
      {vehicles.length > 0 && (
        <Field label="Vehicle">
          <ChipGroup label="Vehicle" options={options} value={vehicleId} onChange={selectVehicle} />
        </Field>
      )}
      {!vehicle && (
        <FormTextField
          control={control}
          name="plate"
          label="Plate number"
          placeholder="e.g. SGA4137A"
          hint={getCheckLetterHint(typedPlate) ?? 'Only the workshop you accept sees it.'}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('make')}
        />
      )}
      {needsVehicleDetails(vehicle) && (
        <EqualRow>
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="make"
            label="Make"
            placeholder="e.g. Toyota"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('model')}
          />
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="model"
            label="Model"
            placeholder="e.g. Corolla"
            enterKeyHint="done"
          />
        </EqualRow>
      )}
    </Column>
  );
}
