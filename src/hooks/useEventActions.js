import { useNavigation } from '@react-navigation/native';
import { canDelete, canMove, canPresent } from '@tallyho/rules/eventStates';
import { useDeleteEvent } from './useEvents.js';
import { useAsk, useAttempt } from './useOverlays.js';

const deleteQuestion = (event) => ({
  title: `Delete ${event.title}?`,
  message: `Its rounds${event.lockedAt ? ' and marks' : ''} go for good. Your questions and teams stay.`,
  danger: true,
  confirm: 'Delete',
});

/**
 * All that this user can do with an event beside its next step, as `{label, icon, onPress, danger?}`. `main`
 * are those to keep in sight now, and `more` the rest. `openModal` takes `print`, `repeat` or `elsewhere`.
 */
export function useEventActions(event, { moveTo, openModal }) {
  const navigation = useNavigation();
  const ask = useAsk();
  const attempt = useAttempt();
  const deleteEvent = useDeleteEvent(event.id);
  const { status } = event;
  const isOwner = event.role === 'owner';
  const isCompleted = status === 'completed';
  const goTo = (screen, params) => () => navigation.navigate(screen, { eventId: event.id, ...params });
  const opens = (modal) => () => openModal(modal);

  async function remove() {
    if (!(await ask(deleteQuestion(event)))) return;
    await attempt(() => deleteEvent.mutateAsync().then(() => navigation.goBack()), `Deleted ${event.title}`);
  }

  const night = canPresent(status) && [
    { label: 'Scoring', icon: 'checkbox-marked-outline', onPress: goTo('Scoring') },
    { label: 'Remote', icon: 'remote', onPress: goTo('Remote') },
  ];
  const share = { label: 'Share results', icon: 'share-variant', onPress: goTo('Share') };
  const repeat = { label: 'Same again next week', icon: 'calendar-refresh', onPress: opens('repeat') };
  const main = (isOwner && isCompleted ? [share, repeat] : night) || [];

  const forAnyone = [
    night,
    night && { label: 'Present on this device', icon: 'presentation-play', onPress: goTo('Present') },
    { label: 'Print', icon: 'printer-outline', onPress: opens('print') },
  ];
  const forOwner = isOwner && [
    isCompleted && { label: 'Correct a score', icon: 'playlist-edit', onPress: goTo('Scoring', { correct: 'true' }) },
    repeat,
    { label: 'Run this quiz elsewhere', icon: 'map-marker-right-outline', onPress: opens('elsewhere') },
    event.lockedAt &&
      canMove(status, 'live') && { label: 'Reopen', icon: 'lock-open-outline', onPress: () => moveTo('live') },
    canMove(status, 'cancelled') && {
      label: 'Cancel event',
      icon: 'cancel',
      danger: true,
      onPress: () => moveTo('cancelled'),
    },
    canDelete(status) && { label: 'Delete event', icon: 'trash-can-outline', danger: true, onPress: remove },
  ];
  return { main, more: [forAnyone, forOwner].flat(2).filter((action) => action && !main.includes(action)) };
}
