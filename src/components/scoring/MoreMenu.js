import { useNavigation } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout.js';
import { useBoardEvent, useIsLocked, useScoreboard } from '../../hooks/useScoreboard.js';
import { useScoringPlace } from '../../hooks/useScoringPlace.js';
import { MenuModal } from '../base/index.js';
import { useSharedSteps } from './StatusSteps.js';

/** What real nights call for now and then, kept out of the way of marking. */
export function MoreMenu({ onClose }) {
  const navigation = useNavigation();
  const board = useScoreboard();
  const { id, status, role } = useBoardEvent();
  const { isPhone } = useLayout();
  const { round } = useScoringPlace();
  const { moveTo } = useSharedSteps();
  const canMark = !useIsLocked();
  const isOwner = role === 'owner';
  const isLive = status === 'live';
  const opens = (name) => () => board.open(name, { round });
  const forTeam = (name) => () =>
    board.open('teamPicker', { round, missingFirst: false, onPick: ({ teamId }) => board.open(name, { teamId }) });

  const items = [
    canMark && {
      icon: 'cards-playing-outline',
      label: 'Jokers',
      hint: `Double a team's score in ${round.title}`,
      onPress: opens('jokers'),
    },
    canMark && { icon: 'plus-minus-variant', label: 'Bonus or penalty', onPress: forTeam('adjustment') },
    canMark &&
      round.questions.length > 0 && {
        icon: 'comment-question-outline',
        label: isOwner ? 'Correct or void a question' : 'Void a question',
        onPress: opens('questions'),
      },
    { icon: 'history', label: "A team's marks", hint: 'With who entered each, and when', onPress: forTeam('team') },
    canMark && { icon: 'scale-balance', label: 'Tie-break', onPress: opens('tieBreak') },
    isOwner && isLive && { icon: 'account-plus-outline', label: 'Add a late team', onPress: opens('lateTeam') },
    isOwner && isLive && { icon: 'account-off-outline', label: 'No-shows', onPress: opens('noShows') },
    isPhone &&
      isLive && {
        icon: 'monitor',
        label: 'Present on this device',
        onPress: () => navigation.navigate('Present', { eventId: id }, { pop: true }),
      },
    isOwner && isLive && { icon: 'flag-checkered', label: 'Close scoring', onPress: () => moveTo('scoringClosed') },
  ];
  return <MenuModal title="More" items={items} onClose={onClose} />;
}
