import { Banner, ConfirmSheet, playSuccessHaptic, type SheetProps } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import type { Job } from '@/services/api/generated';

import { listPendingChangeOrders } from '../jobState';
import { getMotoristName, getPlateOrName } from '../jobText';
import { useMoveJob } from '../useMoveJob';

export function MarkReadySheet({ job, ...sheetProps }: SheetProps & { job: Job }) {
  const moveJob = useMoveJob();
  const markReady = useAction(async () => {
    await moveJob(job.id, { status: 'ready' });
    playSuccessHaptic();
    sheetProps.onClose();
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={`Is ${getPlateOrName(job)} ready?`}
      message={`We'll tell ${getMotoristName(job)} to come and collect it. No extra work can be added after this.`}
      confirmLabel="Mark ready"
      isLoading={markReady.isRunning}
      onConfirm={markReady.run}
    >
      {listPendingChangeOrders(job).length > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title="Extra work is still awaiting approval"
          message="It will lapse, and you can't charge for it."
        />
      )}
    </ConfirmSheet>
  );
}
