import { useState } from 'react';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { useDeleteRound } from '../../hooks/useRounds.js';
import { colors } from '../../theme.js';
import { roundName } from '../../utils/eventText.js';
import { IconButton, MenuModal } from '../base/index.js';
import { RoundFormModal } from './RoundFormModal.js';

/** The buttons that edit, move and remove a round. */
export function RoundMenu({ event, round, edits }) {
  const ask = useAsk();
  const attempt = useAttempt();
  const deleteRound = useDeleteRound(event.id);
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);

  async function remove() {
    const question = {
      title: `Remove ${round.title}?`,
      message: 'Its questions stay in your bank.',
      confirm: 'Remove',
    };
    if (round.questions.length > 0 && !(await ask({ ...question, danger: true }))) return;
    await attempt(() => deleteRound.mutateAsync(round.id), `Removed ${round.title}`);
  }

  const moveItem = (direction, index) => ({
    icon: `arrow-${direction}`,
    label: `Move round ${direction}`,
    disabled: !event.rounds[index],
    onPress: () => edits.moveRound(round, index),
  });
  const items = [
    moveItem('up', round.index - 1),
    moveItem('down', round.index + 1),
    { icon: 'trash-can-outline', label: 'Remove round', danger: true, onPress: remove },
  ];

  return (
    <>
      <IconButton icon="pencil" color={colors.primary} label="Edit round" onPress={() => setModal('form')} />
      <IconButton icon="dots-vertical" label="Move or remove round" onPress={() => setModal('menu')} />
      {modal === 'form' && <RoundFormModal event={event} round={round} onClose={close} />}
      {modal === 'menu' && <MenuModal title={roundName(round)} items={items} onClose={close} />}
    </>
  );
}
