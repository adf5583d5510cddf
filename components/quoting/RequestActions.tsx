import { router } from 'expo-router';

import { isAcceptable } from '@/components/common/statuses';
import { Button, EqualRow } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { RepairRequest } from '@/services/api/generated';

import { WithdrawSheet } from './WithdrawSheet';

/** What an approved workshop can do about an open request. */
export function RequestActions({ request }: { request: RepairRequest }) {
  const { ownQuote } = request;
  const openThread = useOpenThread();
  const withdrawSheet = useDisclosure();
  const hasValidQuote = ownQuote !== undefined && isAcceptable(ownQuote);

  return (
    <>
      <EqualRow>
        <Button
          variant="outline"
          icon={hasValidQuote ? 'chatbubble-outline' : undefined}
          label={hasValidQuote ? 'Chat' : 'Ask a question'}
          isLoading={openThread.isRunning}
          onPress={() => openThread.run({ requestId: request.id })}
        />
        {hasValidQuote ? (
          <Button variant="destructive" label="Withdraw" onPress={withdrawSheet.open} />
        ) : (
          <Button
            label={ownQuote ? 'Quote again' : 'Send a quote'}
            onPress={() => router.push(`/quote/${request.id}`)}
          />
        )}
      </EqualRow>
      {ownQuote && <WithdrawSheet {...withdrawSheet.sheetProps} quote={ownQuote} />}
    </>
  );
}
