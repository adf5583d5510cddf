import { api } from './generated';

export const accountApi = api.enhanceEndpoints({
  endpoints: {
    getCurrentUser: { providesTags: ['User'] },
    getDriverProfile: { providesTags: ['DriverProfile'] },
    updateDriverProfile: { invalidatesTags: ['DriverProfile'] },
    deleteDriverProfile: { invalidatesTags: ['DriverProfile'] },
  },
});

export const { useGetCurrentUserQuery } = accountApi;
