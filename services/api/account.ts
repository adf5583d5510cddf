import { api } from './generated';

const accountApi = api.enhanceEndpoints({
  endpoints: {
    getCurrentUser: { providesTags: ['User'] },
    updateCurrentUser: { invalidatesTags: ['Staff'] },
    getDriverProfile: { providesTags: ['DriverProfile'] },
    updateDriverProfile: { invalidatesTags: ['DriverProfile'] },
    deleteDriverProfile: { invalidatesTags: ['DriverProfile'] },
  },
});

export const {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRegisterUserMutation,
  useSignOutMutation,
  useSignOutOtherDevicesMutation,
  useGetCurrentUserQuery,
  useUpdateCurrentUserMutation,
  useRequestContactCodeMutation,
  useVerifyContactCodeMutation,
  useGetDriverProfileQuery,
  useUpdateDriverProfileMutation,
  useDeleteDriverProfileMutation,
  useDeleteAccountMutation,
} = accountApi;
