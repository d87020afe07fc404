import { findEntry, placeOf, verdictOf } from '@tallyho/rules/cells';
import { isCleared } from '@tallyho/rules/entries';
import { formatPoints } from '@tallyho/rules/points';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout.js';
import { useVoidedIds } from '../../../hooks/useScoreboard.js';
import { colors } from '../../../theme.js';
import { describeValue } from '../../../utils/describeEdit.js';
import { answerText, scoreText } from '../../../utils/scoreWords.js';
import { ActionRow, AppText, Icon, Row, Stack } from '../../base/index.js';
import { ScorePart } from './ScorePart.js';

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
  const { hasLargeText } = useLayout();
  const figures = (
    <Row>
      <AppText variant="caption">{voided ? 'Void' : howMarked(entry)}</AppText>
      <AppText variant="strong" style={styles.points}>
        {formatPoints((!voided && entry?.points) || 0)}
      </AppText>
    </Row>
  );
  return (
    <View style={!hasLargeText && styles.line}>
      <ActionRow least={155} actions={figures}>
        <Row>
          {!hasLargeText && <Icon size={18} {...SIGNS[voided ? null : verdict]} />}
          {/* The team is looking, and an unmarked question may not have been asked yet. */}
          <AppText style={styles.words}>
            {verdict === null ? `Question ${number}` : `${number}. ${answerText(question)}`}
          </AppText>
        </Row>
      </ActionRow>
    </View>
  );
}

/** One round of a team's night, answer by answer. It can be cleared, for a sheet entered under the wrong team. */
export function RoundMarks({ row: { teamId, name, roundScores, jokerRoundId }, round, entries }) {
  const voidedIds = useVoidedIds();
  const score = roundScores[round.index];
  const totalPlace = placeOf({ teamId, round });
  const answerPlaces = round.questions.map((question) => placeOf({ teamId, round, question }));
  const total = findEntry(entries, totalPlace);
  return (
    <Stack gap={6}>
      <ScorePart
        title={`${round.index + 1}. ${round.title}`}
        badge={jokerRoundId === round.id && 'Joker ×2'}
        points={scoreText(score)}
        removal={
          score !== null && { what: `the marks of ${name} in ${round.title}`, edits: [totalPlace, ...answerPlaces] }
        }
      />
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
            entry={findEntry(entries, answerPlaces[index])}
            voided={voidedIds.includes(question.id)}
          />
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minWidth: 0, paddingRight: 6 },
  line: { paddingHorizontal: 10 },
  points: { minWidth: 30, textAlign: 'right' },
});
