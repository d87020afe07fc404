// What a host is asked before an event changes status, for `useAsk`.
import { GoLiveList } from './GoLiveList.js';
import { MarkingGaps } from './MarkingGaps.js';

export const goLiveQuestion = (event) => ({
  title: 'Go live?',
  icon: 'play',
  message:
    'Rounds, questions and points are fixed from then on. Pairing a display and check-in work without going live.',
  body: <GoLiveList event={event} />,
  confirm: 'Go live',
  cancel: 'Not yet',
});

export const gapsQuestion = (found, confirm) => ({
  title: 'Some marks are missing',
  icon: 'clipboard-alert-outline',
  message: 'What is left unmarked scores 0.',
  body: <MarkingGaps {...found} />,
  confirm,
  cancel: 'Not yet',
});

/** Is answered with `played`, `absent`, or `allAbsent` for this team and the others still to be asked about. */
export const noShowQuestion = (team, othersLeft) => ({
  title: `Did ${team.name} play?`,
  icon: 'account-question-outline',
  message: "They have no marks. A team that didn't play is left out of the results and earns no league points.",
  choices: [
    { label: "Didn't play", value: 'absent' },
    { label: 'Played, scored 0', value: 'played', variant: 'quiet' },
    othersLeft > 1 && { label: `None of the ${othersLeft + 1} left played`, value: 'allAbsent', variant: 'link' },
  ].filter(Boolean),
});

export const REOPEN_QUESTION = {
  title: 'Reopen this event?',
  icon: 'lock-open-outline',
  message:
    'It leaves the league standings, and its public page is off, until you complete it again. The link stays the same.',
  confirm: 'Reopen',
};

export const CANCEL_QUESTION = {
  title: 'Cancel this event?',
  message: 'It will count toward no league, and cannot be started again. You can still copy it to another night.',
  danger: true,
  confirm: 'Cancel event',
  cancel: 'Keep it',
};
