import { api } from './generated';

export const {
  useStartIdentityImportMutation,
  useGetIdentityResultQuery,
  useConfirmIdentityImportMutation,
} = api.enhanceEndpoints({
  endpoints: {
    getIdentityResult: { keepUnusedDataFor: 0 },
    confirmIdentityImport: { invalidatesTags: ['Vehicles', 'DriverProfile'] },
  },
});
