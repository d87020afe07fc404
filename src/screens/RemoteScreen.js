import { useIsFocused } from '@react-navigation/native';
import { canPresent } from '@tallyho/rules/eventStates';
import { Backdrop, PageFrame, QueryState } from '../components/base/index.js';
import { NothingToPresent } from '../components/remote/NothingToPresent.js';
import { Remote } from '../components/remote/Remote.js';
import { useKeepAwake } from '../hooks/useKeepAwake.js';
import { useEvent, useNight } from '../hooks/useNight.js';
import { useKeepPictures } from '../hooks/usePictures.js';
import { useRemote } from '../hooks/useRemote.js';

function RemotePage({ eventId, remote }) {
  const { query, event, entries, rankings } = useNight(eventId);
  if (event && query.error?.status !== 404 && canPresent(event.status))
    return <Remote {...{ event, entries, rankings, remote }} />;
  return (
    <PageFrame title="Remote">
      <QueryState query={query}>{({ status }) => <NothingToPresent status={status} />}</QueryState>
    </PageFrame>
  );
}

export default function RemoteScreen({ route }) {
  const { eventId } = route.params;
  const { data: event } = useEvent(eventId);
  const remote = useRemote(eventId, Boolean(event) && canPresent(event.status));
  useKeepPictures(event);
  useKeepAwake();
  // Under Scoring it keeps its socket, and so its control, but is not drawn again for each mark.
  return useIsFocused() ? <RemotePage eventId={eventId} remote={remote} /> : <Backdrop />;
}
