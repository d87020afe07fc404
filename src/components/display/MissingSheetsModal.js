import { nameTeams } from '../../utils/eventText.js';
import { AskModal } from '../base/AskModal.js';

export function MissingSheetsModal({ missing, onAnswer }) {
  return (
    <AskModal
      icon="clipboard-alert-outline"
      title="This device lacks some sheets"
      message={missing.map(({ round, teams }) => `${round.title}: ${nameTeams(teams)}`).join('\n')}
      confirm="Show anyway"
      cancel="Not yet"
      onAnswer={onAnswer}
    />
  );
}
