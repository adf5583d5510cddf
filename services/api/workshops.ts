import { api } from './generated';

const workshopsApi = api.enhanceEndpoints({
  endpoints: {
    getOwnWorkshop: { providesTags: [{ type: 'Workshops', id: 'own' }] },
    getWorkshop: { providesTags: (_, __, { id }) => [{ type: 'Workshops', id }] },
  },
});

export const { useGetOwnWorkshopQuery, useGetWorkshopQuery } = workshopsApi;
