import { api } from './generated';
import { getRequestTags } from './repairs';

// A block also changes which open requests a workshop sees.
const BLOCK_TAGS = ['Blocks', ...getRequestTags(undefined)] as const;

const moderationApi = api.enhanceEndpoints({
  endpoints: {
    listBlocks: { providesTags: ['Blocks'] },
    createBlock: { invalidatesTags: BLOCK_TAGS },
    deleteBlock: { invalidatesTags: BLOCK_TAGS },
  },
});

export const {
  useCreateReportMutation,
  useListBlocksQuery,
  useCreateBlockMutation,
  useDeleteBlockMutation,
} = moderationApi;
