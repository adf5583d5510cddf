import { useController, useForm } from 'react-hook-form';
import { toast } from 'sonner-native';
import { z } from 'zod/v3';

import { createResolver } from '@/components/forms/createResolver';
import { FormTextField } from '@/components/forms/FormFields';
import { Button, ChipGroup, Field, Sheet, type SheetProps, Text } from '@/design-system';
import { useSubmit } from '@/hooks/useSubmit';
import type { ReportInput, ReportReason } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { useCreateReportMutation } from '@/services/api/moderation';
import { buildTextSchema } from '@/utils/validation';

const REASONS: { value: ReportReason; label: string }[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'abuse', label: 'Abusive or offensive' },
  { value: 'scam', label: 'Scam or misleading' },
  { value: 'other', label: 'Something else' },
];

const reportSchema = z.object({
  reason: z.custom<ReportReason>(Boolean, 'Choose a reason.'),
  details: buildTextSchema(LIMITS.ReportInput.details),
});

interface ReportSheetProps extends SheetProps {
  subject: Pick<ReportInput, 'subjectType' | 'subjectId'>;
}

/** The form lives outside the sheet's content, so closing the sheet keeps the draft. */
export function ReportSheet({ subject, ...sheetProps }: ReportSheetProps) {
  const [createReport] = useCreateReportMutation();
  const form = useForm({ resolver: createResolver(reportSchema), defaultValues: { details: '' } });
  const reason = useController({ control: form.control, name: 'reason' });
  const { submit, isSubmitting } = useSubmit(form, async (values) => {
    await createReport({ reportInput: { ...subject, ...values } }).unwrap();
    toast.success("Thanks. We'll look into it.");
    sheetProps.onClose();
    form.reset();
  });

  return (
    <Sheet {...sheetProps} title={`Report this ${subject.subjectType}`}>
      <Text color="secondary">Only Pitkaki sees your report.</Text>
      <Field label="Reason" error={reason.fieldState.error?.message}>
        <ChipGroup
          wrap
          label="Reason"
          options={REASONS}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        multiline
        autoCapitalize="sentences"
        characterLimit={LIMITS.ReportInput.details.maxLength}
      />
      <Button label="Send report" isLoading={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
