import { countOf } from '@tallyho/rules/text';
import { nameTeams } from '../../utils/eventText.js';
import { MarkingGaps } from '../events/MarkingGaps.js';

function sheetsQuestion(event, { missing, noShows }) {
  const count = missing.reduce((sum, { teams }) => sum + teams.length, 0);
  const canRemove = noShows.length > 0 && event.role === 'owner';
  return {
    icon: 'clipboard-alert-outline',
    title: `${countOf(count, 'sheet is', 'sheets are')} not marked`,
    message: 'The standings would count that as 0.',
    body: <MarkingGaps gaps={missing} jokers={[]} />,
    choices: [
      { label: 'Go to scoring', value: 'scoring' },
      canRemove && { label: 'Remove no-shows', value: 'noShows', variant: 'quiet' },
      { label: 'Show anyway', value: 'show', variant: 'quiet' },
    ].filter(Boolean),
    cancel: 'Not yet',
  };
}

const tieQuestion = ({ level }) => ({
  icon: 'scale-balance',
  title: 'Equal totals on the podium',
  message: `${nameTeams(level)} are level. Without a tie-break the last round decides, or they share the place.`,
  choices: [
    { label: 'Play a tie-break', value: 'tieBreak' },
    { label: 'Go on to the finale', value: 'show', variant: 'quiet' },
  ],
  cancel: 'Not yet',
});

/** Puts `openPoints` to the host. Gives `show`, `scoring`, `noShows`, `tieBreak`, or false. */
export async function askAboutOpenPoints(ask, event, points) {
  // Once scoring has closed, nothing can be done about them.
  if (event.status === 'scoringClosed' || event.status === 'completed') return 'show';
  const answer = points.missing.length > 0 ? await ask(sheetsQuestion(event, points)) : 'show';
  return answer === 'show' && points.level.length > 0 ? ask(tieQuestion(points)) : answer;
}
