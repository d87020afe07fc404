import { findEntry, placeOf, verdictOf } from '@tallyho/rules/cells';
import { isCleared } from '@tallyho/rules/entries';
import { formatPoints } from '@tallyho/rules/points';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  useBoardEvent,
  useIsLocked,
  useScoreboard,
  useTeamEntries,
  useVoidedIds,
} from '../../../hooks/useScoreboard.js';
import { colors, radii } from '../../../theme.js';
import { describeValue } from '../../../utils/describeEdit.js';
import { answerText, scoreText, signedPoints } from '../../../utils/scoreWords.js';
import { AppText, Badge, Button, Icon, IconButton, Row, Stack } from '../../base/index.js';
import { AdjustmentFormModal } from '../AdjustmentFormModal.js';

const SIGNS = {
  true: { name: 'check-bold', color: colors.primary },
  false: { name: 'close-thick', color: colors.danger },
  null: { name: 'minus', color: colors.textSecondary },
};

// The points have a column of their own.
function howMarked(entry) {
  if (!entry) return 'Unmarked';
  const withoutPoints = { ...entry, points: null };
  return isCleared(withoutPoints) ? 'Typed' : describeValue(withoutPoints);
}

function MarkLine({ number, question, entry, voided }) {
  const verdict = verdictOf(entry);
  return (
    <Row style={styles.line}>
      <Icon size={18} {...SIGNS[voided ? null : verdict]} />
      {/* The team is looking, and an unmarked question may not have been asked yet. */}
      <AppText style={styles.fill}>
        {verdict === null ? `Question ${number}` : `${number}. ${answerText(question)}`}
      </AppText>
      <AppText variant="caption">{voided ? 'Void' : howMarked(entry)}</AppText>
      <AppText variant="strong" style={styles.points}>
        {formatPoints((!voided && entry?.points) || 0)}
      </AppText>
    </Row>
  );
}

function RoundMarks({ row: { teamId, roundScores, jokerRoundId }, round, entries }) {
  const voidedIds = useVoidedIds();
  const score = roundScores[round.index];
  const total = findEntry(entries, placeOf({ teamId, round }));
  return (
    <Stack gap={6} style={styles.round}>
      <Row style={styles.heading}>
        <AppText variant="strong" style={styles.fill}>
          {round.index + 1}. {round.title}
        </AppText>
        {jokerRoundId === round.id && <Badge text="Joker ×2" />}
        <AppText variant="heading">{scoreText(score)}</AppText>
      </Row>
      {total && (
        <AppText variant="caption" style={styles.line}>
          Entered as a total of {formatPoints(total.points)}
        </AppText>
      )}
      {!total &&
        score !== null &&
        round.questions.map((question, index) => (
          <MarkLine
            key={question.id}
            number={index + 1}
            question={question}
            entry={findEntry(entries, placeOf({ teamId, round, question }))}
            voided={voidedIds.includes(question.id)}
          />
        ))}
    </Stack>
  );
}

function Adjustments({ row: { teamId, name }, entries }) {
  const board = useScoreboard();
  const locked = useIsLocked();
  const remove = ({ adjustmentId, points }) =>
    board.record([{ kind: 'adjustment', adjustmentId, teamId }], `removing ${signedPoints(points)} from ${name}`);
  return entries
    .filter((entry) => entry.kind === 'adjustment' && entry.points !== null)
    .map((entry) => (
      <Row key={entry.adjustmentId} style={[styles.heading, styles.round, !locked && styles.removable]}>
        <AppText variant="strong" style={styles.fill}>
          {[entry.points < 0 ? 'Penalty' : 'Bonus', entry.reason].filter(Boolean).join(': ')}
        </AppText>
        {!locked && (
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${signedPoints(entry.points)}`}
            color={colors.danger}
            onPress={() => remove(entry)}
          />
        )}
        <AppText variant="heading">{signedPoints(entry.points)}</AppText>
      </Row>
    ));
}

/** Everything that adds up to a team's total, from its ranking `row`. */
export function TeamMarks({ row }) {
  const { rounds } = useBoardEvent();
  const entries = useTeamEntries(row.teamId);
  const locked = useIsLocked();
  const [adjusting, setAdjusting] = useState(false);
  return (
    <>
      <FlatList
        tabIndex={0}
        data={rounds}
        keyExtractor={(round) => round.id}
        renderItem={({ item }) => <RoundMarks row={row} round={item} entries={entries} />}
        ListHeaderComponent={<Adjustments row={row} entries={entries} />}
      />
      {!locked && (
        <Button variant="quiet" icon="plus-minus-variant" title="Bonus or penalty" onPress={() => setAdjusting(true)} />
      )}
      {adjusting && <AdjustmentFormModal teamId={row.teamId} onClose={() => setAdjusting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  round: { marginBottom: 12 },
  heading: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  removable: { paddingVertical: 0 },
  line: { paddingHorizontal: 10 },
  points: { minWidth: 30, textAlign: 'right' },
});
