import { tidyCode } from '@tallyho/rules/pairing';
import { Button, EmptyState, GroupPill, Notice, PageFrame, QueryState } from '../components/base/index.js';
import { EventChoice } from '../components/remote/EventChoice.js';
import { useClaimDisplay } from '../hooks/useDisplays.js';
import { usePresentableEvents } from '../hooks/usePresentableEvents.js';
import { widths } from '../theme.js';

/** Where a display's QR code leads, when a phone's own camera reads it. */
export default function PairScreen({ navigation, route }) {
  const code = tidyCode(route.params.code);
  const events = usePresentableEvents();
  const claim = useClaimDisplay();
  const pair = ({ id: eventId }) =>
    claim.mutate({ eventId, code }, { onSuccess: () => navigation.replace('Remote', { eventId }) });

  return (
    <PageFrame title="Pair a display" badge={`Code ${code}`} maxWidth={widths.reading}>
      <Notice text={claim.error?.message} />
      <QueryState query={events}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="television-off"
              title="No event to show yet"
              message="Schedule an event, or accept your invitation to co-host one, and then scan the code again."
            >
              <Button title="Go to Home" onPress={() => navigation.popTo('Home')} />
            </EmptyState>
          ) : (
            <>
              <GroupPill text="Which event should it show?" />
              {items.map((event) => (
                <EventChoice key={event.id} event={event} disabled={claim.isPending} onPress={() => pair(event)} />
              ))}
            </>
          )
        }
      </QueryState>
    </PageFrame>
  );
}
