import { countOf } from '@tallyho/rules/text';
import { nameTeams } from '../../utils/eventText.js';
import { AskModal } from '../base/AskModal.js';
import { MarkingGaps } from '../events/MarkingGaps.js';

const allClear = (title) => ({
  icon: 'clipboard-check-outline',
  title,
  choices: [{ label: 'Show the standings', value: 'show' }],
});

function sheetsQuestion({ missing, bets, noShows }, event) {
  const [gaps, thing] = missing.length > 0 ? [missing, 'sheet'] : [bets, 'Bet'];
  if (gaps.length === 0) return allClear('Every sheet is marked now');
  const count = gaps.reduce((sum, { teams }) => sum + teams.length, 0);
  const canRemove = noShows.length > 0 && event.role === 'owner';
  return {
    icon: 'clipboard-alert-outline',
    title: `${countOf(count, `${thing} is`, `${thing}s are`)} not marked`,
    message: `The standings would count ${count === 1 ? 'it' : 'them'} as 0.`,
    body: <MarkingGaps gaps={missing} bets={bets} />,
    choices: [
      { label: 'Go to scoring', value: 'scoring' },
      canRemove && { label: 'Remove no-shows', value: 'noShows', variant: 'quiet' },
      { label: 'Show anyway', value: 'show', variant: 'quiet' },
    ].filter(Boolean),
  };
}

function tieQuestion({ level }) {
  if (level.length === 0) return allClear('Nobody on the podium is level now');
  return {
    icon: 'scale-balance',
    title: 'Equal totals on the podium',
    message: `${nameTeams(level)} are level. Without a tie-break the last round decides, or they share the place.`,
    choices: [
      { label: 'Play a tie-break', value: 'tieBreak' },
      { label: 'Go on to the finale', value: 'show', variant: 'quiet' },
    ],
  };
}

const QUESTIONS = { missing: sheetsQuestion, bets: sheetsQuestion, level: tieQuestion };

/** Asks the host about the command that `useDriving` has `held`. */
export function OpenPointsModal({ event, held, actions }) {
  function answer(choice) {
    if (choice === 'show') return held.goAhead();
    held.drop();
    if (choice === 'scoring') actions.openScoring((held.points.missing.at(-1) ?? held.points.bets[0]).round);
    else if (choice) actions.open(choice);
  }
  return <AskModal {...QUESTIONS[held.about](held.points, event)} cancel="Not yet" onAnswer={answer} />;
}
