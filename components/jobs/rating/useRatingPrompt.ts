import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Job } from '@/services/api/generated';

import { isActive, isAwaitingRating } from '../jobState';

/** Opens Rate job once, when `job` becomes collected while its screen is in front. */
export function useRatingPrompt(job: Job): void {
  const isFocused = useIsFocused();
  const wasActiveRef = useRef(isActive(job));
  useEffect(() => {
    if (wasActiveRef.current && isFocused && isAwaitingRating(job)) router.push(`/rate/${job.id}`);
    wasActiveRef.current = isActive(job);
  }, [job, isFocused]);
}
