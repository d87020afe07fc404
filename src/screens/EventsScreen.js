import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CardList, EmptyState, PageFrame, Row, SearchField } from '../components/base/index.js';
import { EventCard } from '../components/events/EventCard.js';
import { EventFilters } from '../components/events/EventFilters.js';
import { EventFormModal } from '../components/events/EventFormModal.js';
import { useEvents } from '../hooks/useEvents.js';
import { useLayout } from '../hooks/useLayout.js';

/** Every event, past ones too. The status and league filters are kept in the address. */
export default function EventsScreen({ route, navigation }) {
  const { status, leagueId } = route.params ?? {};
  const { isWide } = useLayout();
  const [search, setSearch] = useState('');
  const events = useEvents({ status, leagueId, search });
  const [adding, setAdding] = useState(false);

  function clearFilters() {
    setSearch('');
    navigation.setParams({ status: undefined, leagueId: undefined });
  }

  const empty = Object.values(events.data?.filters ?? {}).some(Boolean) ? (
    <EmptyState icon="calendar-search" title="No events match">
      <Button variant="quiet" title="Show all events" onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState icon="calendar-plus" title="No events yet" message="Tap New event to plan your first quiz night." />
  );

  return (
    <PageFrame title="Events" badge={events.data && countOf(events.data.total, 'event')} scroll={false}>
      <Row wrap>
        <SearchField
          label="Search events"
          placeholder="Search"
          value={search}
          onChange={setSearch}
          style={styles.search}
        />
        <Button variant="accent" icon="plus" title="New event" onPress={() => setAdding(true)} style={styles.add} />
      </Row>
      <EventFilters status={status} leagueId={leagueId} onChange={navigation.setParams} />
      <CardList
        query={events}
        rowHeight={120}
        columns={isWide ? 2 : 1}
        renderItem={(event) => <EventCard event={event} />}
        empty={empty}
      />
      {adding && <EventFormModal initial={leagueId && { leagueId }} onClose={() => setAdding(false)} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 100, flexBasis: 170 },
  add: { flexGrow: 1, alignSelf: 'stretch' },
});
