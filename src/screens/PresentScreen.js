import { canPresent } from '@tallyho/rules/eventStates';
import { Loading, PageFrame, QueryState } from '../components/base/index.js';
import { Presenter } from '../components/display/Presenter.js';
import { NothingToPresent } from '../components/remote/NothingToPresent.js';
import { useGoBack } from '../hooks/useGoBack.js';
import { useLastPresentation } from '../hooks/useLastPresentation.js';
import { useNight } from '../hooks/useNight.js';

export default function PresentScreen({ navigation, route }) {
  const { eventId } = route.params;
  const night = useNight(eventId);
  const last = useLastPresentation(eventId);
  const goBack = useGoBack();

  if (night.event && canPresent(night.event.status) && last.loaded) {
    return (
      <Presenter
        night={night}
        last={last}
        onHandBack={() => navigation.popTo('Remote', { eventId, handBack: 'true' })}
        onLeave={goBack}
      />
    );
  }
  return (
    <PageFrame title="Present">
      <QueryState query={night.query}>
        {({ status }) => (canPresent(status) ? <Loading onBackdrop /> : <NothingToPresent status={status} />)}
      </QueryState>
    </PageFrame>
  );
}
