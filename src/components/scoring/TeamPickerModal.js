import { useLayout } from '../../hooks/useLayout.js';
import { ModalFrame } from '../base/index.js';
import { TeamList } from './TeamList.js';

export function TeamPickerModal({ round, onPick, missingFirst = true, onClose }) {
  const { isWide } = useLayout();

  function pick(team) {
    onClose();
    // Afterwards, since a closing modal hands the focus back to whatever opened it.
    setTimeout(() => onPick(team));
  }

  return (
    <ModalFrame title="Choose a team" scroll={false} onClose={onClose}>
      <TeamList fill round={round} missingFirst={missingFirst} autoFocus={isWide} onPick={pick} />
    </ModalFrame>
  );
}
