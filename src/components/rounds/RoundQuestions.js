import { useState } from 'react';
import { View } from 'react-native';
import { DragList } from './DragList.js';
import { RoundQuestionModal } from './RoundQuestionModal.js';
import { RoundQuestionRow } from './RoundQuestionRow.js';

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

  return (
    <View>
      {editable ? (
        <DragList items={round.questions} renderItem={renderRow} onMove={move} />
      ) : (
        round.questions.map((item) => renderRow({ item }))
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
