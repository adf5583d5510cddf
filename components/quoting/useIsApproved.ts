import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetOwnWorkshopQuery } from '@/services/api/workshops';

/** Returns whether the user's workshop may quote, or undefined while that is unknown. */
export function useIsApproved(): boolean | undefined {
  return useGetOwnWorkshopQuery(undefined, REFETCH_OPTIONS).data?.approved;
}
