import { findEntry } from '@tallyho/rules/cells';
import { formatPoints } from '@tallyho/rules/points';
import { problemsOf } from '@tallyho/rules/problems';
import { countOf } from '@tallyho/rules/text';
import { guessProblem, parseGuess, podiumTies, tieBreakProblems } from '@tallyho/rules/tieBreak';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useNight, useNightActions } from '../../hooks/useNight.js';
import { useToast } from '../../hooks/useOverlays.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { AppText, FormModal, Notice, SelectField, TextField } from '../base/index.js';

// The keyboards that have a minus sign. A browser on an iPhone has none but the full one.
const SIGNED = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

const asText = (value) => String(value ?? '');
const guessField = (teamId) => `guess-${teamId}`;

/** The question, its answer and the teams' guesses. `record(edits)` saves the guesses, or gives a problem. */
export function TieBreakForm({ night: { event, entries, rankings }, record, onClose }) {
  const toast = useToast();
  const { setTieBreak } = useNightActions(event.id);
  const hasBegun = event.status !== 'draft' && event.status !== 'scheduled';
  const canAsk = event.role === 'owner' && (!hasBegun || event.status === 'live');
  const guessOf = (teamId) => findEntry(entries, { kind: 'tieBreak', teamId })?.guess ?? null;
  const [guessers, setGuessers] = useState(() => {
    const guessed = new Set(entries.filter((entry) => entry.guess != null).map((entry) => entry.teamId));
    const tied = podiumTies(rankings);
    return rankings.filter((row) => tied.includes(row) || guessed.has(row.teamId));
  });
  const [initial] = useState(() => ({
    tieBreakPrompt: asText(event.tieBreakPrompt),
    tieBreakAnswer: asText(event.tieBreakAnswer),
    ...Object.fromEntries(guessers.map(({ teamId }) => [guessField(teamId), asText(guessOf(teamId))])),
  }));
  const others = rankings.filter((row) => !guessers.some(({ teamId }) => teamId === row.teamId));
  const guessFields = guessers.map(({ teamId }) => guessField(teamId));

  const check = (values) => ({
    ...(canAsk && tieBreakProblems(values)),
    ...problemsOf(Object.fromEntries(guessFields.map((name) => [name, guessProblem(asText(values[name]))]))),
  });

  // Only what was changed here is sent, so another scorer's guesses stand.
  async function save(values) {
    const isChanged = (name) => asText(values[name]) !== asText(initial[name]);
    const edits = guessers
      .filter(({ teamId }) => isChanged(guessField(teamId)))
      .map(({ teamId }) => ({ kind: 'tieBreak', teamId, guess: parseGuess(values[guessField(teamId)]) }));
    const problem = edits.length > 0 && record(edits);
    if (problem) throw new Error(problem);
    if (isChanged('tieBreakPrompt') || isChanged('tieBreakAnswer')) {
      const tieBreakPrompt = values.tieBreakPrompt.trim() || null;
      await setTieBreak({ tieBreakPrompt, tieBreakAnswer: parseGuess(values.tieBreakAnswer) });
    }
    onClose();
    toast('Tie-break saved');
  }

  const form = useRecordForm({ initial, check, save });
  return (
    <FormModal title="Tie-break" form={form} onClose={onClose}>
      <AppText variant="caption">Ask for a number. Between equal totals, the nearer guess ranks higher.</AppText>
      {canAsk ? (
        <>
          <TextField label="Question" multiline {...form.field('tieBreakPrompt')} />
          <TextField label="Answer" keyboardType={SIGNED} {...form.field('tieBreakAnswer')} />
        </>
      ) : (
        <Notice
          tone="info"
          text={event.tieBreakPrompt ?? 'Guesses count once the host has set a question and its answer.'}
        />
      )}
      {guessers.map(({ teamId, name, total }) => (
        <TextField
          key={teamId}
          label={`Guess of ${name}`}
          hint={`On ${countOf(total, 'point')}`}
          keyboardType={SIGNED}
          {...form.field(guessField(teamId))}
        />
      ))}
      {others.length > 0 && hasBegun && (
        <SelectField
          label="Add a team's guess"
          options={others.map((row) => ({ value: row, label: row.name, hint: `On ${formatPoints(row.total)}` }))}
          onChange={(row) => setGuessers([...guessers, row])}
        />
      )}
    </FormModal>
  );
}

/** The same form, for screens other than Scoring. */
export function TieBreakModal({ eventId, onClose }) {
  const night = useNight(eventId);
  const { record } = useNightActions(eventId);
  if (!night.event) return null;
  return (
    <TieBreakForm night={night} record={(edits) => !record(edits) && 'The guesses were not saved'} onClose={onClose} />
  );
}
