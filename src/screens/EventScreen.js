import { PageFrame, QueryState, SegmentedTabs } from '../components/base/index.js';
import { TeamsTab } from '../components/checkIn/TeamsTab.js';
import { DetailsTab } from '../components/events/DetailsTab.js';
import { EventHub } from '../components/events/EventHub.js';
import { RoundsTab } from '../components/rounds/RoundsTab.js';
import { useEventEditor } from '../hooks/useEventEditor.js';
import { useKeepPictures } from '../hooks/usePictures.js';

const TABS = [
  { value: 'details', label: 'Details', Panel: DetailsTab },
  { value: 'rounds', label: 'Rounds', Panel: RoundsTab },
  { value: 'teams', label: 'Teams', Panel: TeamsTab },
];

const tabNamed = (name) => TABS.find(({ value }) => value === name);

/** One event, from planning to results. Its `tab` is kept in the address. */
export default function EventScreen({ route, navigation }) {
  const { eventId, tab } = route.params;
  const { query, event, edits } = useEventEditor(eventId);
  useKeepPictures(query.data);

  if (!event) {
    return (
      <PageFrame title="Event">
        <QueryState query={query} />
      </PageFrame>
    );
  }

  const { value, Panel } = tabNamed(tab) ?? tabNamed(event.status === 'completed' ? 'teams' : 'rounds');
  return (
    <EventHub key={eventId} event={event}>
      <SegmentedTabs tabs={TABS} value={value} onChange={(chosen) => navigation.setParams({ tab: chosen })} />
      <Panel event={event} edits={edits} />
    </EventHub>
  );
}
