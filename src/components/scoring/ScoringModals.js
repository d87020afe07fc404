import { useIsFocused } from '@react-navigation/native';
import { useBoard, useBoardEvent, useScoreboard } from '../../hooks/useScoreboard.js';
import { CheckInModal } from '../checkIn/CheckInModal.js';
import { RankingsSheet } from '../rankings/RankingsPanel.js';
import { AdjustmentFormModal } from './AdjustmentFormModal.js';
import { JokersModal } from './JokersModal.js';
import { MoreMenu } from './MoreMenu.js';
import { NoShowsModal } from './NoShowsModal.js';
import { QuestionListModal } from './QuestionListModal.js';
import { QuestionModal } from './QuestionModal.js';
import { TeamPickerModal } from './TeamPickerModal.js';
import { TieBreakForm } from './TieBreakModal.js';
import { TeamMarksModal } from './team/TeamMarksModal.js';

function BoardTieBreak({ onClose }) {
  const board = useScoreboard();
  const night = useBoard((state) => state);
  return <TieBreakForm night={night} record={(edits) => board.record(edits, 'tie-break guesses')} onClose={onClose} />;
}

const MODALS = {
  more: MoreMenu,
  rankings: RankingsSheet,
  teamPicker: TeamPickerModal,
  team: TeamMarksModal,
  questions: QuestionListModal,
  question: QuestionModal,
  jokers: JokersModal,
  adjustment: AdjustmentFormModal,
  tieBreak: BoardTieBreak,
  lateTeam: CheckInModal,
  noShows: NoShowsModal,
};

/** Draws whichever modal `board.open(name, props)` asked for. */
export function ScoringModals() {
  const board = useScoreboard();
  const { id } = useBoardEvent();
  const modal = useBoard((state) => state.modal);
  const Modal = useIsFocused() && MODALS[modal?.name];
  return Modal ? <Modal eventId={id} onClose={board.close} {...modal.props} /> : null;
}
