import { api, type ServiceRecordPage } from './generated';
import { type Cursor, CURSOR_PAGING } from './paging';

const vehiclesApi = api
  .enhanceEndpoints({
    endpoints: {
      listVehicles: { providesTags: ['Vehicles'] },
      createVehicle: { invalidatesTags: ['Vehicles'] },
      updateVehicle: { invalidatesTags: ['Vehicles'] },
      deleteVehicle: { invalidatesTags: ['Vehicles', 'Requests'] },
      createServiceRecord: { invalidatesTags: (_, __, { id }) => [{ type: 'ServiceRecords', id }] },
      updateServiceRecord: {
        invalidatesTags: (record) => [{ type: 'ServiceRecords', id: record?.vehicleId }],
      },
      deleteServiceRecord: { invalidatesTags: ['ServiceRecords'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      serviceRecordPages: build.infiniteQuery<ServiceRecordPage, string, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: vehicleId, pageParam }) => ({
          url: `/vehicles/${encodeURIComponent(vehicleId)}/service-records`,
          params: { cursor: pageParam },
        }),
        providesTags: (_, __, vehicleId) => [{ type: 'ServiceRecords', id: vehicleId }],
      }),
    }),
  });

export const {
  useListVehiclesQuery,
  useCreateVehicleMutation,
  useUpdateVehicleMutation,
  useDeleteVehicleMutation,
  useLazyGetVehicleQuery,
  useServiceRecordPagesInfiniteQuery,
  useLazyListServiceRecordsQuery,
  useCreateServiceRecordMutation,
  useUpdateServiceRecordMutation,
  useDeleteServiceRecordMutation,
} = vehiclesApi;
