import { canChangeRounds } from '@tallyho/rules/eventStates';
import { awaitsQuestions } from '@tallyho/rules/filling';
import { useState } from 'react';
import { useRepeats } from '../../hooks/useEvents.js';
import { Button, EmptyState, Notice } from '../base/index.js';
import { FillModal } from './FillModal.js';
import { RoundCard } from './RoundCard.js';
import { RoundFormModal } from './RoundFormModal.js';

/** An event's rounds, one open at a time. */
export function RoundsTab({ event, edits }) {
  const { rounds, status } = event;
  const isOwner = event.role === 'owner';
  const editable = isOwner && canChangeRounds(status);
  const repeats = useRepeats(event.id, { enabled: editable }).data?.items;
  const [openId, setOpenId] = useState(rounds[0]?.id);
  const [adding, setAdding] = useState(false);
  const [toFill, setToFill] = useState(null);
  const emptyRounds = rounds.filter(awaitsQuestions);

  return (
    <>
      {isOwner && (status === 'live' || status === 'scoringClosed') && (
        <Notice tone="info" icon="lock-outline" text="The questions are fixed now. Tap one to add a correction." />
      )}
      {rounds.length === 0 && (
        <EmptyState
          icon="format-list-numbered"
          title="No rounds yet"
          message={editable && 'Add a round, then pick its questions from your bank or write them here.'}
        />
      )}
      {editable && emptyRounds.length > 1 && (
        <Button variant="glass" icon="auto-fix" title="Fill all empty rounds" onPress={() => setToFill(emptyRounds)} />
      )}
      {rounds.map((round) => (
        <RoundCard
          key={round.id}
          event={event}
          round={round}
          edits={edits}
          editable={editable}
          repeats={editable ? repeats : undefined}
          open={round.id === openId}
          onToggle={() => setOpenId(round.id === openId ? null : round.id)}
          onFill={() => setToFill([round])}
        />
      ))}
      {editable && <Button variant="accent" icon="plus" title="Add round" onPress={() => setAdding(true)} />}
      {adding && <RoundFormModal event={event} onAdded={setOpenId} onClose={() => setAdding(false)} />}
      {toFill && <FillModal event={event} rounds={toFill} onClose={() => setToFill(null)} />}
    </>
  );
}
