import { isOutsideSeason } from '@tallyho/rules/events';
import { wallClockOf } from '@tallyho/rules/wallClock';
import { useState } from 'react';
import { useEvents } from '../../hooks/useEvents.js';
import { Button, EmptyState, Notice, QueryState, Stack, TopFirst } from '../base/index.js';
import { EventCard } from '../events/EventCard.js';
import { EventFormModal } from '../events/EventFormModal.js';

function LeagueEvent({ league, event }) {
  const isStray = event.status !== 'cancelled' && isOutsideSeason(wallClockOf(event).date, league);
  return (
    <Stack gap={4}>
      <EventCard event={event} withLeague={false} />
      <Notice
        tone="warning"
        icon="arrow-up"
        text={isStray && 'Dated outside the season. It still counts toward the table.'}
      />
    </Stack>
  );
}

export function LeagueEvents({ league }) {
  const events = useEvents({ leagueId: league.id });
  const [adding, setAdding] = useState(false);
  const empty = (
    <EmptyState
      icon="calendar-plus"
      title="No events yet"
      message="Add one here, or choose this league when you edit an event."
    />
  );
  return (
    <>
      {league.status === 'active' && (
        <Button variant="accent" icon="plus" title="New event" onPress={() => setAdding(true)} />
      )}
      <QueryState quiet query={events}>
        {({ items }) =>
          items.length === 0 ? (
            empty
          ) : (
            <TopFirst count={3}>
              {items.map((event) => (
                <LeagueEvent key={event.id} league={league} event={event} />
              ))}
            </TopFirst>
          )
        }
      </QueryState>
      {events.hasNextPage && (
        <Button
          variant="glass"
          title="Show more events"
          busy={events.isFetchingNextPage}
          onPress={() => events.fetchNextPage()}
        />
      )}
      {adding && <EventFormModal initial={{ leagueId: league.id }} onClose={() => setAdding(false)} />}
    </>
  );
}
