import { useOpenScoring } from '../../hooks/useOpenScoring.js';
import { MenuModal } from '../base/index.js';
import { CountdownModal } from '../remote/CountdownModal.js';
import { JumpModal } from '../remote/JumpModal.js';

/** The presenter's extras. `menu` names the one that is open, if any. */
export function PresenterMenu({ menu, setMenu, show, state, send, onHandBack }) {
  const scoring = useOpenScoring(show.event.id);
  const close = () => setMenu(null);

  if (menu === 'jump') return <JumpModal theRoomSees show={show} state={state} send={send} onClose={close} />;
  if (menu === 'countdown') return <CountdownModal state={state} send={send} onClose={close} />;
  const items = [
    { icon: 'format-list-numbered', label: 'Jump to slide', onPress: () => setMenu('jump') },
    { icon: 'timer-outline', label: 'Countdown', onPress: () => setMenu('countdown') },
    {
      icon: 'checkbox-marked-outline',
      label: scoring.inNewWindow ? 'Score in a second window' : 'Scoring',
      onPress: scoring.open,
    },
    onHandBack && { icon: 'television', label: 'Hand back to the TV', onPress: onHandBack },
  ];
  return menu && <MenuModal title="Presenting" items={items} onClose={close} />;
}
