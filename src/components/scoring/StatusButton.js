import { useNavigation } from '@react-navigation/native';
import { useBoardEvent } from '../../hooks/useScoreboard.js';
import { Button } from '../base/index.js';
import { useSharedSteps } from './StatusSteps.js';

const STEPS = {
  scheduled: { title: 'Go live', status: 'live' },
  live: { title: 'Close scoring', status: 'scoringClosed' },
  scoringClosed: { title: 'Complete', status: 'completed' },
};

/** The owner's next step for the night. */
export function StatusButton(props) {
  const navigation = useNavigation();
  const event = useBoardEvent();
  const { moveTo, busy } = useSharedSteps();
  const step = STEPS[event.status];
  if (event.role !== 'owner') return null;
  if (event.status === 'completed') {
    const share = () => navigation.navigate('Share', { eventId: event.id }, { pop: true });
    return <Button title="Share results" onPress={share} {...props} />;
  }
  return step ? <Button title={step.title} busy={busy} onPress={() => moveTo(step.status)} {...props} /> : null;
}
