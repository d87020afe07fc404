import { formatNight } from '@tallyho/rules/dates';
import { questionsToReview } from '@tallyho/rules/eventStates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRepeats } from '../../hooks/useEvents.js';
import { colors } from '../../theme.js';
import { AppText, Button, Notice, Stack } from '../base/index.js';

const LINES_AT_FIRST = 2;

function Group({ items, label, ...notice }) {
  const [showAll, setShowAll] = useState(false);
  const listed = showAll ? items : items.slice(0, LINES_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Notice text={`${items.length} ${label}`} {...notice}>
      {listed.map(({ question, round, position, repeat }) => (
        <Stack key={question.id} gap={0}>
          <AppText variant="label" color={colors.text} numberOfLines={1}>
            {question.prompt}
          </AppText>
          <AppText variant="caption">
            {round.title}, question {position + 1}
            {repeat && ` · asked ${formatNight(repeat)}`}
          </AppText>
        </Stack>
      ))}
      {listed.length < items.length && (
        <Button
          variant="link"
          title={`Show all ${items.length}`}
          onPress={() => setShowAll(true)}
          style={styles.showAll}
        />
      )}
    </Notice>
  );
}

/** What deserves a last look while the questions can still change. */
export function GoLiveList({ event }) {
  const repeats = useRepeats(event.id);
  const { flagged, repeated, unverified } = questionsToReview(event, repeats.data?.items ?? []);
  const allClear = repeats.isSuccess && flagged.length + repeated.length + unverified.length === 0;
  return (
    <Stack gap={6}>
      <Group items={flagged} label="flagged" tone="danger" icon="flag" />
      <Group items={repeated} label={`already asked at ${event.venueName}`} tone="warning" icon="history" />
      <Group items={unverified} label="unverified" tone="info" icon="help-circle-outline" />
      <Notice tone="good" text={allClear && `Every question is verified, and new to ${event.venueName}`} />
      <Notice tone="info" text={repeats.isLoadingError && "Can't check right now what this venue has heard before"} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  showAll: { marginVertical: -3 },
});
