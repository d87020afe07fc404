import { EmptyState, PageFrame, QueryState } from '../components/base/index.js';
import { CoHostBanner } from '../components/home/CoHostBanner.js';
import { FirstSteps } from '../components/home/FirstSteps.js';
import { HomeLists, UpcomingSection } from '../components/home/HomeLists.js';
import { LiveBanner } from '../components/home/LiveBanner.js';
import { Tiles } from '../components/home/Tiles.js';
import { SyncBanner } from '../components/sync/SyncBanner.js';
import { useHome } from '../hooks/useHome.js';
import { useOnline } from '../hooks/useNight.js';

export default function HomeScreen({ navigation }) {
  const { query, underWay, invitations, ...lists } = useHome();
  const online = useOnline();
  const ownsNothing = query.data?.ownsNothing;
  const actions = [
    { icon: 'television', label: 'Use this screen as the display', onPress: () => navigation.navigate('Display') },
    { icon: 'cog-outline', label: 'Settings', onPress: () => navigation.navigate('Settings') },
  ];
  const role = ownsNothing && invitations.length > 0 ? 'Co-host' : 'Organizer';

  return (
    <PageFrame title="TALLYHO" badge={role} actions={actions} back={false}>
      <SyncBanner />
      {underWay.map((event) => (
        <LiveBanner key={event.id} event={event} />
      ))}
      {invitations.map((invitation) => (
        <CoHostBanner key={invitation.eventId} invitation={invitation} />
      ))}
      {ownsNothing && (
        <EmptyState
          icon="glass-mug-variant"
          title="Create your first league or event"
          message="An event is one quiz night. A league turns your nights into a season."
        />
      )}
      <Tiles />
      {!query.data && lists.upcoming.length > 0 && <UpcomingSection events={lists.upcoming} />}
      <QueryState query={query} quiet={!online}>
        {() => (ownsNothing ? <FirstSteps /> : <HomeLists {...lists} />)}
      </QueryState>
    </PageFrame>
  );
}
