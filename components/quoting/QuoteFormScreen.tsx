import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { toast } from 'sonner-native';

import { PendingScreen } from '@/components/common/PendingScreen';
import { createResolver } from '@/components/forms/createResolver';
import { FormDateField, FormPriceField, FormTextField } from '@/components/forms/FormFields';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import {
  Button,
  Card,
  goBack,
  Header,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Screen,
  StatusPill,
  Text,
} from '@/design-system';
import { useClientId } from '@/hooks/useClientId';
import { useToday } from '@/hooks/useClock';
import { useSubmit } from '@/hooks/useSubmit';
import type { Quote, RepairRequest } from '@/services/api/generated';
import { LIMITS } from '@/services/api/limits.generated';
import { useCreateQuoteMutation, useGetRequestQuery } from '@/services/api/repairs';
import { toDate } from '@/utils/date';
import { formatPrice } from '@/utils/price';
import { isStoredAsSent } from '@/utils/retry';
import { formatVehicleWithYear } from '@/utils/vehicle';

import { HoursField } from './HoursField';
import { QuoteExtraFields } from './QuoteExtraFields';
import { buildBlankValues, quoteSchema, toTemplateValues } from './quoteForm';
import { RecentQuotes } from './RecentQuotes';

const TITLE = 'Send a quote';

function QuoteForm({ request }: { request: RepairRequest }) {
  const id = useClientId();
  const today = useToday();
  const [createQuote] = useCreateQuoteMutation();
  const [showsExtraFields, setShowsExtraFields] = useState(false);
  const form = useForm({
    resolver: createResolver(quoteSchema),
    defaultValues: buildBlankValues(toDate(request.expiresAt)),
  });
  const { control } = form;
  const leaveGuard = useLeaveGuard(useFormState({ control }).isDirty);
  const { submit, isSubmitting } = useSubmit(form, async (quoteInput) => {
    const quote = await createQuote({ id: request.id, quoteInput: { ...quoteInput, id } }).unwrap();
    if (isStoredAsSent(quote, quoteInput)) {
      toast.success('Quote sent.');
    } else {
      toast.warning(`Your ${formatPrice(quote.priceCents)} quote was already sent`, {
        description: 'To make your changes, withdraw it and quote again.',
      });
    }
    leaveGuard.allowLeaving();
    goBack();
  });

  function applyTemplate(quote: Quote) {
    form.reset({ ...form.getValues(), ...toTemplateValues(quote) }, { keepDefaultValues: true });
    // A value that will be sent must be on screen.
    if (quote.breakdown ?? quote.partsGrade ?? quote.warrantyMonths) setShowsExtraFields(true);
  }

  return (
    <Screen
      header={<Header title={TITLE} />}
      gap="lg"
      footer={<Button label="Send quote" isLoading={isSubmitting} onPress={submit} />}
    >
      <Card>
        <Row wrap justify="space-between">
          <Text variant="label">{formatVehicleWithYear(request.vehicle)}</Text>
          <StatusPill label={request.categoryName} tone="neutral" />
        </Row>
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {request.description}
        </Text>
      </Card>
      <RecentQuotes category={request.category} onSelect={applyTemplate} />
      <FormPriceField
        control={control}
        name="priceCents"
        label="Total price, including any GST"
        isLarge
      />
      <HoursField control={control} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What the price covers"
        multiline
        autoCapitalize="sentences"
        characterLimit={LIMITS.QuoteInput.note.maxLength}
      />
      <FormDateField control={control} name="validUntil" label="Valid until" minimumDate={today} />
      {showsExtraFields ? (
        <QuoteExtraFields control={control} />
      ) : (
        <RowGroup>
          <ListRow
            icon="list-outline"
            title="Breakdown and warranty"
            subtitle="Optional. Helps motorists compare."
            trailing={<Icon name="add" color="secondary" />}
            onPress={() => setShowsExtraFields(true)}
          />
        </RowGroup>
      )}
      {leaveGuard.sheet}
    </Screen>
  );
}

export function QuoteFormScreen({ requestId }: { requestId: string }) {
  const query = useGetRequestQuery({ id: requestId });
  // The form stays even if the request closes, so that sending explains why and nothing typed vanishes.
  if (query.currentData) return <QuoteForm request={query.currentData} />;
  return <PendingScreen title={TITLE} query={query} subject="this request" />;
}
