import { useNavigation, useRoute } from '@react-navigation/native';
import { relocate } from '@tallyho/rules/presentation';
import { useEffect, useEffectEvent } from 'react';
import { useLastPresentation } from './useLastPresentation.js';

/**
 * Keeps the room's state on this device. When the night went on here without the TV, gives `{state, accept, decline}`
 * for bringing the TV to the same slide, which the route's `handBack` accepts as soon as it can.
 */
export function useHandBack(show, remote) {
  const navigation = useNavigation();
  const isWanted = Boolean(useRoute().params.handBack);
  const last = useLastPresentation(show.event.id);
  const { loaded, follow } = last;
  const { state: roomState, canDrive, control } = remote;

  function accept() {
    if (control.unanswered().length > 0) return;
    const { slideIndex, revealed } = relocate(show, last.state);
    control.send({ cmd: 'jump', slideIndex });
    if (revealed) control.send({ cmd: 'reveal' });
    if (roomState.blanked) control.send({ cmd: 'blank' });
  }

  const acceptAsAsked = useEffectEvent(() => {
    if (last.state) accept();
    navigation.setParams({ handBack: undefined });
  });

  useEffect(() => {
    if (isWanted && loaded && canDrive) acceptAsAsked();
  }, [isWanted, loaded, canDrive]);

  useEffect(() => {
    if (roomState && loaded && !isWanted) follow(roomState);
  }, [roomState, loaded, isWanted, follow]);

  const isApart = canDrive && last.roomSeq === roomState.seq && last.state.slideKey !== roomState.slideKey;
  if (!isApart || isWanted) return null;
  return { state: relocate(show, last.state), accept, decline: () => last.save(roomState) };
}
