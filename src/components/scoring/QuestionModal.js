import { correctionProblems } from '@tallyho/rules/events';
import { basePoints, cascadingPoints } from '@tallyho/rules/points';
import { countOf } from '@tallyho/rules/text';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useCorrectQuestion } from '../../hooks/useRounds.js';
import { useBoard, useBoardEvent, useIsLocked, useScoreboard, useVoidedIds } from '../../hooks/useScoreboard.js';
import { answerText, questionNumber } from '../../utils/scoreWords.js';
import { AppText, Button, FormModal, MenuModal, ModalFrame, Notice, Stack, TextField } from '../base/index.js';
import { AcceptedAnswer } from './AcceptedAnswer.js';

function QuestionFacts({ round, question }) {
  const base = basePoints(useBoardEvent(), round);
  return (
    <Stack gap={6}>
      <AppText>{question.prompt}</AppText>
      {question.clues.map((clue, index, clues) => (
        <AppText key={index} variant="caption">
          Clue {index + 1}, for {countOf(cascadingPoints(base, index + 1, clues.length), 'point')}: {clue}
        </AppText>
      ))}
      <AcceptedAnswer question={question} />
      {Boolean(question.sourceNote) && <AppText variant="caption">Source: {question.sourceNote}</AppText>}
    </Stack>
  );
}

function VoidSwitch({ round, question }) {
  const board = useScoreboard();
  const locked = useIsLocked();
  const voided = useVoidedIds().includes(question.id);
  const typedTotals = useBoard(
    ({ entries }) =>
      entries.filter((entry) => entry.kind === 'roundTotal' && entry.roundId === round.id && entry.points !== null)
        .length,
  );
  const label = `${voided ? 'counting' : 'voiding'} question ${questionNumber(round, question.id)}`;
  const toggle = () => board.record([{ kind: 'void', questionId: question.id, voided: voided ? null : true }], label);
  const untouched = typedTotals > 0 ? ` It does not change the ${countOf(typedTotals, 'typed total')}.` : '';
  return (
    <>
      <Notice tone="warning" text={voided && `Void: it scores 0 for everyone, and its marks are kept.${untouched}`} />
      {!locked && (
        <Button
          variant={voided ? 'quiet' : 'warning'}
          title={voided ? 'Count it again' : 'Void this question'}
          onPress={toggle}
        />
      )}
    </>
  );
}

/** A disputed question: what was asked, the owner's correction, and voiding it. */
export function QuestionModal({ questionId, onClose }) {
  const event = useBoardEvent();
  const round = event.rounds.find(({ questionIds }) => questionIds.includes(questionId));
  const question = round.questions.find(({ id }) => id === questionId);
  const correctQuestion = useCorrectQuestion(event.id);
  const canCorrect = event.role === 'owner' && event.status === 'live';

  async function save(values) {
    const correction = values.correction.trim() || null;
    if (correction !== question.correction) await correctQuestion.mutateAsync({ questionId, correction });
    onClose();
  }

  const form = useRecordForm({
    initial: { correction: question.correction ?? '' },
    check: correctionProblems,
    save,
  });
  const Frame = canCorrect ? FormModal : ModalFrame;
  return (
    <Frame title={`Question ${questionNumber(round, questionId)}`} form={form} onClose={onClose}>
      <QuestionFacts round={round} question={question} />
      {canCorrect && (
        <TextField
          label="Correction"
          placeholder="Also accept…"
          hint="Markers see it at once, and the room with the answer"
          onSubmit={form.submit}
          {...form.field('correction')}
        />
      )}
      <VoidSwitch round={round} question={question} />
    </Frame>
  );
}

export function QuestionListModal({ round, onClose }) {
  const board = useScoreboard();
  const voidedIds = useVoidedIds();
  const items = round.questions.map((question, index) => ({
    label: `${index + 1}. ${answerText(question)}${voidedIds.includes(question.id) ? ' (void)' : ''}`,
    hint: question.prompt,
    onPress: () => board.open('question', { questionId: question.id }),
  }));
  return <MenuModal title={`Which question of ${round.title}?`} items={items} onClose={onClose} />;
}
