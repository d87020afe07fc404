import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { Button, CardList, EmptyState, PageFrame } from '../components/base/index.js';
import { LeagueCard } from '../components/leagues/LeagueCard.js';
import { LeagueFormModal } from '../components/leagues/LeagueFormModal.js';
import { useLeagues } from '../hooks/useLeagues.js';
import { widths } from '../theme.js';

export default function LeaguesScreen() {
  const leagues = useLeagues();
  const [adding, setAdding] = useState(false);
  return (
    <PageFrame
      title="Leagues"
      badge={leagues.data && countOf(leagues.data.total, 'league')}
      maxWidth={widths.reading}
      scroll={false}
    >
      <Button variant="accent" icon="plus" title="New league" onPress={() => setAdding(true)} />
      <CardList
        query={leagues}
        renderItem={(league) => <LeagueCard league={league} />}
        empty={
          <EmptyState
            icon="trophy-outline"
            title="No leagues yet"
            message="A league turns your nights into a season, with a table that keeps itself up to date."
          />
        }
      />
      {adding && <LeagueFormModal onClose={() => setAdding(false)} />}
    </PageFrame>
  );
}
