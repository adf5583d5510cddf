import { useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Job, JobStatus } from '@/services/api/generated';

import { useMoveJob } from '../useMoveJob';
import { CollectionSheet } from './CollectionSheet';
import { MarkReadySheet } from './MarkReadySheet';

const NEXT_STEP_LABELS: Partial<Record<JobStatus, string>> = {
  booked: 'Start job',
  in_progress: 'Mark ready for collection',
  ready: 'Mark collected',
};

/**
 * Moves a workshop's jobs forward. One instance serves a whole screen, since list rows hold no
 * state; the screen renders `sheet` once.
 */
export function useNextStep() {
  const [selectedJob, setSelectedJob] = useState<Job | null>(null);
  const sheet = useDisclosure();
  const moveJob = useMoveJob();
  const startJob = useAction((job: Job) => moveJob(job.id, { status: 'in_progress' }));

  function beginNextStep(job: Job) {
    setSelectedJob(job);
    if (job.status === 'booked') startJob.run(job);
    else sheet.open();
  }

  /** Returns the props of the job's `Button`, or undefined for a closed job. */
  function getButtonProps(job: Job) {
    const label = NEXT_STEP_LABELS[job.status];
    if (!label) return undefined;
    const isLoading = startJob.isRunning && selectedJob?.id === job.id;
    return { label, isLoading, onPress: () => beginNextStep(job) };
  }

  const StepSheet = selectedJob?.status === 'ready' ? CollectionSheet : MarkReadySheet;
  return {
    getButtonProps,
    sheet: selectedJob && (
      <StepSheet key={selectedJob.id} job={selectedJob} {...sheet.sheetProps} />
    ),
  };
}
