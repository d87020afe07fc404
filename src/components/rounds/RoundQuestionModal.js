import { isOver } from '@tallyho/rules/eventStates';
import { basePoints } from '@tallyho/rules/points';
import { useState } from 'react';
import { View } from 'react-native';
import { useAttempt, useToast } from '../../hooks/useOverlays.js';
import { useAddQuestions, useMoveQuestion, useRemoveQuestion } from '../../hooks/useRounds.js';
import { describeRound, roundName } from '../../utils/eventText.js';
import { Button, MenuModal, MenuRow, ModalFrame, Row } from '../base/index.js';
import { QuestionFormModal } from '../questions/QuestionFormModal.js';
import { CorrectionModal } from './CorrectionModal.js';
import { QuestionDetails } from './QuestionDetails.js';

/** One question of a round, with what can be done to it: moving and editing before the night, correcting on it. */
export function RoundQuestionModal({ event, round, question, repeat, edits, editable, onClose }) {
  const toast = useToast();
  const attempt = useAttempt();
  const removeQuestion = useRemoveQuestion(event.id);
  const addQuestions = useAddQuestions(event.id);
  const moveQuestion = useMoveQuestion(event.id);
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const position = round.questionIds.indexOf(question.id);
  const place = { questionId: question.id, roundId: round.id, position };

  async function putBack() {
    await addQuestions.mutateAsync({ roundId: round.id, questionIds: [question.id] });
    await moveQuestion.mutateAsync(place);
  }

  async function remove() {
    onClose();
    await removeQuestion.mutateAsync(question.id);
    toast(`Removed from ${round.title}`, { action: { label: 'Undo', onPress: () => attempt(putBack) } });
  }

  const asDestination = (other) => ({
    label: roundName(other),
    hint: describeRound(event, other),
    onPress() {
      onClose();
      edits.moveQuestion({ questionId: question.id, roundId: other.id });
    },
  });
  const destinations = event.rounds.filter((other) => other.id !== round.id).map(asDestination);

  const moveButton = (direction, to) => (
    <Button
      fill
      variant="quiet"
      icon={`arrow-${direction}`}
      title={`Move ${direction}`}
      disabled={!round.questions[to]}
      onPress={() => edits.moveQuestion({ ...place, position: to })}
    />
  );

  return (
    <ModalFrame title={`Question ${position + 1} of ${round.questions.length}`} onClose={onClose}>
      <QuestionDetails question={question} points={basePoints(event, round)} repeat={repeat} />
      {editable && (
        <>
          <Row wrap>
            {moveButton('up', position - 1)}
            {moveButton('down', position + 1)}
          </Row>
          <View>
            {destinations.length > 0 && (
              <MenuRow icon="swap-vertical" label="Move to another round" onPress={() => setModal('move')} />
            )}
            <MenuRow icon="pencil" label="Edit question" onPress={() => setModal('edit')} />
            <MenuRow
              danger
              icon="minus"
              label="Remove from round"
              hint="It stays in your bank"
              onPress={() => attempt(remove)}
            />
          </View>
        </>
      )}
      {event.role === 'owner' && !isOver(event.status) && (!editable || Boolean(question.correction)) && (
        <Button
          variant="quiet"
          icon="pencil"
          title={question.correction ? 'Change the correction' : 'Add a correction'}
          onPress={() => setModal('correct')}
        />
      )}
      {event.role === 'owner' && isOver(event.status) && (
        <MenuRow
          icon="pencil"
          label="Edit in the bank"
          hint="For the next time that it is asked"
          onPress={() => setModal('edit')}
        />
      )}
      {modal === 'move' && <MenuModal title="Move to" items={destinations} onClose={close} />}
      {modal === 'edit' && <QuestionFormModal question={question} onClose={close} />}
      {modal === 'correct' && <CorrectionModal eventId={event.id} question={question} onClose={close} />}
    </ModalFrame>
  );
}
