import { useController } from 'react-hook-form';

import { Field } from '@/design-system';
import type { Catalog } from '@/services/api/generated';

import { CheckboxChips } from './CheckboxChips';
import type { WorkshopFormControl } from './workshopForm';

interface ServicesFieldProps {
  control: WorkshopFormControl;
  services: Catalog['services'];
}

export function ServicesField({ control, services }: ServicesFieldProps) {
  const { field, fieldState } = useController({ control, name: 'services' });
  return (
    <Field label="What you offer" error={fieldState.error?.message}>
      <CheckboxChips
        label="Services"
        options={services}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
