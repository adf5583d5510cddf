export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The `infiniteQueryOptions` of every keyset-paged list. The page parameter is the cursor. */
export const CURSOR_PAGING = {
  initialPageParam: undefined,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

export type Cursor = string | undefined;

export function flattenPages<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
