import { api, type ListWorkshopsApiArg, type ReviewPage, type WorkshopPage } from './generated';
import { type Cursor, CURSOR_PAGING } from './paging';

/** Changes the profile's heart ahead of the server's answer. */
function patchFavourite(id: string, isFavourite: boolean) {
  return api.util.updateQueryData('getWorkshop', { id }, (workshop) => ({
    ...workshop,
    isFavourite,
  }));
}

const workshopsApi = api
  .enhanceEndpoints({
    endpoints: {
      getOwnWorkshop: { providesTags: [{ type: 'Workshops', id: 'own' }] },
      getWorkshop: { providesTags: (_, __, { id }) => [{ type: 'Workshops', id }] },
      listReviews: { providesTags: ['Reviews'] },
      listStaff: { providesTags: ['Staff'] },

      saveOwnWorkshop: { invalidatesTags: ['Workshops', 'User', 'Requests', 'Dashboard'] },
      joinWorkshop: { invalidatesTags: ['User'] },
      removeStaffMember: { invalidatesTags: ['Staff', 'User'] },
      replyToReview: { invalidatesTags: ['Reviews'] },
      addFavourite: {
        invalidatesTags: (_, __, { workshopId: id }) => ['Favourites', { type: 'Workshops', id }],
        async onQueryStarted({ workshopId }, { dispatch, queryFulfilled }) {
          const patch = dispatch(patchFavourite(workshopId, true));
          await queryFulfilled.catch(patch.undo);
        },
      },
      removeFavourite: {
        invalidatesTags: (_, __, { workshopId: id }) => ['Favourites', { type: 'Workshops', id }],
        async onQueryStarted({ workshopId }, { dispatch, queryFulfilled }) {
          const patch = dispatch(patchFavourite(workshopId, false));
          await queryFulfilled.catch(patch.undo);
        },
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      workshopPages: build.infiniteQuery<WorkshopPage, ListWorkshopsApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/workshops',
          params: { ...queryArg, cursor: pageParam },
        }),
        // Each row says whether it is a favourite.
        providesTags: ['Favourites'],
      }),
      favouritePages: build.infiniteQuery<WorkshopPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/favourites', params: { cursor: pageParam } }),
        providesTags: ['Favourites'],
      }),
      reviewPages: build.infiniteQuery<ReviewPage, string, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: workshopId, pageParam }) => ({
          url: `/workshops/${encodeURIComponent(workshopId)}/reviews`,
          params: { cursor: pageParam },
        }),
        providesTags: ['Reviews'],
      }),
    }),
  });

export const {
  useGetOwnWorkshopQuery,
  useGetWorkshopQuery,
  useListReviewsQuery,
  useListStaffQuery,
  useSaveOwnWorkshopMutation,
  useJoinWorkshopMutation,
  useCreateInvitationMutation,
  useRemoveStaffMemberMutation,
  useReplyToReviewMutation,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useWorkshopPagesInfiniteQuery,
  useFavouritePagesInfiniteQuery,
  useReviewPagesInfiniteQuery,
} = workshopsApi;
