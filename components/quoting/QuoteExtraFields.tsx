import { type Control, useController } from 'react-hook-form';

import { PARTS_GRADE_LABELS } from '@/components/common/statuses';
import { FormDateField, FormPriceField, FormTextField } from '@/components/forms/FormFields';
import { ChipGroup, Field, SectionLabel } from '@/design-system';
import { useToday } from '@/hooks/useClock';
import type { PartsGrade, QuoteInput } from '@/services/api/generated';

import type { QuoteFormValues } from './quoteForm';

const GRADE_OPTIONS = (Object.keys(PARTS_GRADE_LABELS) as PartsGrade[]).map((value) => ({
  value,
  label: PARTS_GRADE_LABELS[value],
}));

/** The optional fields that make quotes comparable. */
export function QuoteExtraFields({
  control,
}: {
  control: Control<QuoteFormValues, unknown, QuoteInput>;
}) {
  const { field: grade } = useController({ control, name: 'partsGrade' });
  const today = useToday();
  return (
    <>
      <SectionLabel>Breakdown (optional)</SectionLabel>
      <FormPriceField control={control} name="partsCents" label="Parts" />
      <FormPriceField control={control} name="labourCents" label="Labour" />
      <FormPriceField
        control={control}
        name="feesCents"
        label="Fees"
        hint="Parts, labour and fees add up to your price."
      />
      <SectionLabel>Parts and warranty (optional)</SectionLabel>
      <Field label="Parts grade">
        <ChipGroup
          wrap
          label="Parts grade"
          options={GRADE_OPTIONS}
          value={grade.value}
          onChange={(value) => grade.onChange(value === grade.value ? null : value)}
        />
      </Field>
      <FormTextField
        control={control}
        name="warrantyMonths"
        label="Warranty"
        suffix="months"
        inputMode="numeric"
      />
      <FormDateField
        control={control}
        name="earliestDropOffDate"
        label="Earliest drop-off"
        placeholder="Any day"
        minimumDate={today}
        isClearable
      />
    </>
  );
}
