import { useEffect, useRef } from 'react';
import { Button, CardList, EmptyState } from '../base/index.js';
import { isNarrowed } from './BankSearch.js';

/** The questions that a search found, from the top whenever it changes. `empty` is for a bank with none to show. */
export function BankList({ query, filters, onClearFilters, empty, plain, ...props }) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const noMatches = (
    <EmptyState plain={plain} icon="magnify" title="No questions match" message="Try other words, or fewer filters.">
      <Button variant="quiet" title="Show all questions" onPress={onClearFilters} />
    </EmptyState>
  );
  return (
    <CardList
      ref={list}
      query={query}
      plain={plain}
      rowHeight={130}
      empty={query.data && isNarrowed(query.data.filters) ? noMatches : empty}
      {...props}
    />
  );
}
