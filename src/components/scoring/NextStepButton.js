import { useNavigation } from '@react-navigation/native';
import { useBoardEvent } from '../../hooks/useScoreboard.js';
import { Button } from '../base/index.js';
import { StatusButton } from './StatusButton.js';

/** What follows a round that is marked: the next one, or the end of the night. */
export function NextStepButton({ round, ...props }) {
  const navigation = useNavigation();
  const event = useBoardEvent();
  const next = event.rounds[round.index + 1];
  if (!next) return <StatusButton variant="primary" {...props} />;
  return <Button title="Next round" onPress={() => navigation.setParams({ round: next.index + 1 })} {...props} />;
}
