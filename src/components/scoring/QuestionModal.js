import { basePoints, cascadingPoints } from '@tallyho/rules/points';
import { questionNumber } from '@tallyho/rules/slides';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { useBoard, useBoardEvent, useIsLocked, useScoreboard, useVoidedIds } from '../../hooks/useScoreboard.js';
import { AppText, Button, ModalFrame, Notice, Stack } from '../base/index.js';
import { CorrectionModal } from '../rounds/CorrectionModal.js';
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
  const label = `${voided ? 'counting' : 'voiding'} question ${questionNumber({ round, question })}`;
  const toggle = () => board.record([{ kind: 'void', questionId: question.id, voided: voided ? null : true }], label);
  const untouched = typedTotals > 0 ? ` It does not change the ${countOf(typedTotals, 'typed total')}.` : '';
  return (
    <>
      <Notice tone="warning" text={voided && `Void: it scores 0 for everyone, and its marks are kept.${untouched}`} />
      {!locked && (
        <Button
          variant={voided ? 'quiet' : 'warning'}
          icon={voided ? 'restore' : 'cancel'}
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
  const [correcting, setCorrecting] = useState(false);
  return (
    <ModalFrame title={`Question ${questionNumber({ round, question })}`} onClose={onClose}>
      <QuestionFacts round={round} question={question} />
      {event.role === 'owner' && event.status === 'live' && (
        <Button
          variant="quiet"
          icon="pencil"
          title={question.correction ? 'Change the correction' : 'Add a correction'}
          onPress={() => setCorrecting(true)}
        />
      )}
      <VoidSwitch round={round} question={question} />
      {correcting && <CorrectionModal eventId={event.id} question={question} onClose={() => setCorrecting(false)} />}
    </ModalFrame>
  );
}
