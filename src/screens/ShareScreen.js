import { Button, EmptyState, PageFrame, QueryState } from '../components/base/index.js';
import { SharePage } from '../components/sharing/SharePage.js';
import { useResults } from '../hooks/useResults.js';

const TITLE = 'Share results';

export default function ShareScreen({ navigation, route }) {
  const { eventId } = route.params;
  const results = useResults(eventId);

  if (results.error?.code === 'not_completed') {
    return (
      <PageFrame title={TITLE}>
        <EmptyState icon="podium" title="No results to share yet" message="Complete the event, and they will be here.">
          <Button title="Open the event" onPress={() => navigation.popTo('Event', { eventId })} />
        </EmptyState>
      </PageFrame>
    );
  }
  // The key drops the graphics and the description when the results change.
  if (results.data) return <SharePage key={eventId + results.data.resultsVersion} title={TITLE} query={results} />;
  return (
    <PageFrame title={TITLE}>
      <QueryState query={results} />
    </PageFrame>
  );
}
