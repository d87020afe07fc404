import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

const PAGE_SIZE = 50;
const SEARCH_PAUSE = 150;

const joinPages = ({ pages }) => ({
  ...pages[0],
  // By id, since a record added between two pages pushes another into both.
  items: [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
});

/**
 * A long list as one query whose data is `{items, total, filters}`. `list` takes the filters with `limit` and `offset`.
 * A `search` may be given as it is typed: the last results, and the filters that found them, stay until new ones come.
 */
export function usePagedList(name, { search: typed = '', ...others } = {}, list) {
  const [search] = useDebounce(typed, SEARCH_PAUSE);
  const filters = { ...others, search: search || undefined };
  return useInfiniteQuery({
    queryKey: [name, 'pages', filters],
    queryFn: async ({ pageParam }) => ({
      filters,
      ...(await list({ ...filters, limit: PAGE_SIZE, offset: pageParam })),
    }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, pages, offset) => (offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null),
    placeholderData: keepPreviousData,
    select: joinPages,
  });
}
