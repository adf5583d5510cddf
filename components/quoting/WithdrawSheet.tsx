import { toast } from 'sonner-native';

import { ConfirmSheet, type SheetProps } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import type { Quote } from '@/services/api/generated';
import { useWithdrawQuoteMutation } from '@/services/api/repairs';
import { formatPrice } from '@/utils/price';

export function WithdrawSheet({ quote, ...sheetProps }: SheetProps & { quote: Quote }) {
  const [withdrawQuote] = useWithdrawQuoteMutation();
  const withdraw = useAction(async () => {
    await withdrawQuote({ id: quote.id }).unwrap().finally(sheetProps.onClose);
    toast.success('Quote withdrawn.');
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Withdraw your ${formatPrice(quote.priceCents)} quote?`}
      message="The motorist will no longer see it. You can quote again while the request is open."
      confirmLabel="Withdraw quote"
      cancelLabel="Keep it"
      isDestructive
      isLoading={withdraw.isRunning}
      onConfirm={withdraw.run}
    />
  );
}
