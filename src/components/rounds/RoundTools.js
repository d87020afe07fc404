import { questionIdsOf } from '@tallyho/rules/events';
import { categoryFor } from '@tallyho/rules/filling';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAddQuestions } from '../../hooks/useRounds.js';
import { GenerateModal } from '../ai/GenerateModal.js';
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
  const addOne = (question) => add([question]);

  return (
    <>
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
      </Row>
      <Row wrap gap={0}>
        <Button fill variant="link" title="Fill this round" onPress={onFill} />
        <Button fill variant="link" title="Generate with AI" onPress={() => setModal('generate')} />
        {round.questions.length > 0 && (
          <Button fill variant="link" title="Verify this round" onPress={() => setModal('verify')} />
        )}
      </Row>
      {modal === 'pick' && <QuestionPickerModal excludeIds={questionIdsOf(event)} onPick={add} onClose={close} />}
      {modal === 'write' && (
        <QuestionFormModal question={{ category: categoryFor(round) }} onSaved={addOne} onClose={close} />
      )}
      {modal === 'generate' && (
        <GenerateModal topic={categoryFor(round) ?? round.title} onKept={addOne} onClose={close} />
      )}
      {modal === 'verify' && <VerifyRoundModal questions={round.questions} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  adder: { flexBasis: 130 },
});
