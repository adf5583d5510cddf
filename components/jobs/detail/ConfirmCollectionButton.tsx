import { Button, ConfirmSheet, playSuccessHaptic } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Job } from '@/services/api/generated';
import { formatPrice } from '@/utils/price';

import { getPlateOrName } from '../jobText';
import { useMoveJob } from '../useMoveJob';

/** Lets the motorist close a ready job, so that a workshop cannot withhold the record or the rating. */
export function ConfirmCollectionButton({ job }: { job: Job }) {
  const sheet = useDisclosure();
  const moveJob = useMoveJob();
  const collect = useAction(async () => {
    await moveJob(job.id, { status: 'collected' });
    playSuccessHaptic();
    sheet.close();
  });
  return (
    <>
      <Button variant="outline" label="I've collected it" onPress={sheet.open} />
      <ConfirmSheet
        {...sheet.sheetProps}
        title={`Collected ${getPlateOrName(job)}?`}
        message={`This closes the job and adds it to your service history at the agreed total of ${formatPrice(job.agreedTotalCents)}. If you paid less, ask the workshop to close it instead.`}
        confirmLabel="Confirm collection"
        isLoading={collect.isRunning}
        onConfirm={collect.run}
      />
    </>
  );
}
