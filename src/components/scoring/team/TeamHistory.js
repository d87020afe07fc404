import { formatStart } from '@tallyho/rules/dates';
import { entryKey } from '@tallyho/rules/entries';
import { FlatList, StyleSheet } from 'react-native';
import { useBoardEvent } from '../../../hooks/useScoreboard.js';
import { useScoreHistory } from '../../../hooks/useScores.js';
import { colors } from '../../../theme.js';
import { describeTarget, describeValue } from '../../../utils/describeEdit.js';
import { AppText, Badge, EmptyState, QueryState, Stack } from '../../base/index.js';

const NOT_COUNTED = { superseded: 'A later edit stood', held: 'Held', rejected: 'Rejected', discarded: 'Discarded' };

/** Gives each edit, newest first, the edit that stood `before` it. */
function withWhatStood(edits) {
  const standing = new Map();
  const oldestFirst = [...edits].reverse().map((edit) => {
    const before = standing.get(entryKey(edit));
    if (edit.outcome === 'applied') standing.set(entryKey(edit), edit);
    return { edit, before };
  });
  return oldestFirst.reverse();
}

function EditLine({ edit, before }) {
  const event = useBoardEvent();
  const { roundId, questionId } = edit;
  const when = formatStart({ startsAt: edit.updatedAt, timeZone: event.timeZone });
  return (
    <Stack gap={2} style={styles.line}>
      <AppText>
        {roundId && `${describeTarget({ roundId, questionId }, event)}: `}
        {before && `${describeValue(before)} → `}
        <AppText variant="strong">{describeValue(edit)}</AppText>
        {Boolean(edit.reason) && ` (${edit.reason})`}
      </AppText>
      <AppText variant="caption">
        {before ? 'Changed' : 'Entered'} by {edit.updatedByName ?? 'a former co-host'} · {when}
      </AppText>
      {edit.outcome in NOT_COUNTED && <Badge tone="warning" text={NOT_COUNTED[edit.outcome]} />}
    </Stack>
  );
}

/** Every edit of a team's score, with who made it and when. */
export function TeamHistory({ eventId, teamId }) {
  return (
    <QueryState plain query={useScoreHistory(eventId, teamId)}>
      {({ items }) => (
        <FlatList
          tabIndex={0}
          data={withWhatStood(items)}
          keyExtractor={({ edit }) => edit.opId}
          renderItem={({ item }) => <EditLine {...item} />}
          ListEmptyComponent={<EmptyState plain icon="history" title="Nothing entered yet" />}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: 8, borderBottomWidth: 1, borderBottomColor: colors.border },
});
