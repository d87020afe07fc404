import { questionIdsOf } from '@tallyho/rules/events';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAddQuestions } from '../../hooks/useRounds.js';
import { VerifyRoundModal } from '../ai/VerifyRoundModal.js';
import { Button, Row } from '../base/index.js';
import { QuestionFormModal } from '../questions/QuestionFormModal.js';
import { QuestionPickerModal } from '../questions/QuestionPickerModal.js';

/** The ways to put questions into a round, and to check them. */
export function RoundTools({ event, round, onFill }) {
  const addQuestions = useAddQuestions(event.id);
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const add = (questions) =>
    addQuestions.mutateAsync({ roundId: round.id, questionIds: questions.map(({ id }) => id) });

  return (
    <Row wrap gap={6}>
      <Button
        fill
        variant="quiet"
        style={styles.adder}
        icon="plus"
        title="From bank"
        onPress={() => setModal('pick')}
      />
      <Button
        fill
        variant="quiet"
        style={styles.adder}
        icon="pencil-plus-outline"
        title="Write"
        onPress={() => setModal('write')}
      />
      <Button fill variant="link" title="Fill this round" onPress={onFill} />
      {round.questions.length > 0 && (
        <Button fill variant="link" title="Verify this round" onPress={() => setModal('verify')} />
      )}
      {modal === 'pick' && <QuestionPickerModal excludeIds={questionIdsOf(event)} onPick={add} onClose={close} />}
      {modal === 'write' && <QuestionFormModal onSaved={(question) => add([question])} onClose={close} />}
      {modal === 'verify' && <VerifyRoundModal questions={round.questions} onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  adder: { flexBasis: 130 },
});
