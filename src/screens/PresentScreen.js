import { canPresent } from '@tallyho/rules/eventStates';
import { Loading, PageFrame, QueryState } from '../components/base/index.js';
import { Presenter } from '../components/display/Presenter.js';
import { NothingToPresent } from '../components/remote/NothingToPresent.js';
import { useGoBack } from '../hooks/useGoBack.js';
import { useLastPresentation } from '../hooks/useLastPresentation.js';
import { useNight } from '../hooks/useNight.js';
import { useAsk } from '../hooks/useOverlays.js';

const STOP_PRESENTING = {
  icon: 'eye-off-outline',
  title: 'Stop presenting?',
  message: 'The next screen may show the answers, so take this one off the TV first.',
  confirm: 'Stop',
  cancel: 'Carry on',
};

export default function PresentScreen({ navigation, route }) {
  const { eventId } = route.params;
  const night = useNight(eventId);
  const last = useLastPresentation(eventId);
  const goBack = useGoBack();
  const ask = useAsk();

  async function leave() {
    if (night.event.status === 'completed' || (await ask(STOP_PRESENTING))) goBack();
  }

  if (night.event && canPresent(night.event.status) && last.loaded) {
    return (
      <Presenter
        night={night}
        last={last}
        onHandBack={() => navigation.popTo('Remote', { eventId, handBack: 'true' })}
        onLeave={leave}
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
