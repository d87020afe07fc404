import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

const PAGE_SIZE = 50;

const joinPages = ({ pages }) => ({
  // By id, since a record added between two pages pushes another into both.
  items: [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
  total: pages[0].total,
});

/** A long list as one query whose data is `{items, total}`. `list` takes the filters with `limit` and `offset`. */
export const usePagedList = (name, filters, list) =>
  useInfiniteQuery({
    queryKey: [name, 'pages', filters],
    queryFn: ({ pageParam }) => list({ ...filters, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, pages, offset) => (offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null),
    placeholderData: keepPreviousData,
    select: joinPages,
  });
