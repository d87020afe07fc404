import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout.js';
import { Button, Columns, Stack } from '../base/index.js';
import { EventCard } from '../events/EventCard.js';
import { LeagueCard } from '../leagues/LeagueCard.js';
import { HomeSection } from './HomeSection.js';
import { LastNightCard } from './LastNightCard.js';

const MOST_CARDS = 6;

function ListSection({ items, renderItem, emptyText, ...section }) {
  return (
    <HomeSection {...section} emptyText={items.length === 0 && emptyText}>
      {items.slice(0, MOST_CARDS).map(renderItem)}
      {items.length > MOST_CARDS && <Button variant="glass" title="See the rest" onPress={section.link.onPress} />}
    </HomeSection>
  );
}

export function UpcomingSection({ events }) {
  const { navigate } = useNavigation();
  return (
    <ListSection
      title="Upcoming"
      link={{ title: 'All events', onPress: () => navigate('Events') }}
      items={events}
      renderItem={(event) => <EventCard key={event.id} event={event} />}
      emptyText="Nothing is planned yet. Your next night will show here."
    />
  );
}

export function HomeLists({ upcoming, lastNight, leagues }) {
  const { navigate } = useNavigation();
  const { isWide } = useLayout();
  const leaguesSection = (
    <ListSection
      title="Leagues"
      link={{ title: 'All leagues', onPress: () => navigate('Leagues') }}
      items={leagues}
      renderItem={(league) => <LeagueCard key={league.id} league={league} />}
      emptyText="No season is running. A league adds your nights up into one table."
    />
  );
  return (
    <Columns count={isWide ? 2 : 1}>
      <Stack>
        <UpcomingSection events={upcoming} />
        {lastNight && leaguesSection}
      </Stack>
      {lastNight ? (
        <HomeSection title="Latest results">
          <LastNightCard event={lastNight} />
        </HomeSection>
      ) : (
        leaguesSection
      )}
    </Columns>
  );
}
