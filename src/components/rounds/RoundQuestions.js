import { Suspense, lazy, useState } from 'react';
import { View } from 'react-native';
import { RoundQuestionModal } from './RoundQuestionModal.js';
import { RoundQuestionRow } from './RoundQuestionRow.js';

// Its libraries are ten times the size of the rest of the screen, which need not wait for them.
const DragList = lazy(() => import('./DragList.js'));

/** A round's questions in order. Tapping one opens it. */
export function RoundQuestions({ event, round, edits, editable, repeats = [] }) {
  const [openId, setOpenId] = useState(null);
  const opened = round.questions.find(({ id }) => id === openId);
  const repeatOf = (question) => repeats.find(({ questionId }) => questionId === question.id);
  const move = (question, position) => edits.moveQuestion({ questionId: question.id, roundId: round.id, position });

  const renderRow = ({ item: question, drag, isActive }) => (
    <RoundQuestionRow
      key={question.id}
      question={question}
      isRepeat={Boolean(repeatOf(question))}
      drag={drag}
      lifted={isActive}
      onPress={() => setOpenId(question.id)}
    />
  );

  const plainRows = round.questions.map((item) => renderRow({ item }));

  return (
    <View>
      {editable ? (
        <Suspense fallback={plainRows}>
          <DragList items={round.questions} renderItem={renderRow} onMove={move} />
        </Suspense>
      ) : (
        plainRows
      )}
      {opened && (
        <RoundQuestionModal
          event={event}
          round={round}
          question={opened}
          repeat={repeatOf(opened)}
          edits={edits}
          editable={editable}
          onClose={() => setOpenId(null)}
        />
      )}
    </View>
  );
}
