import { formatNight } from '@tallyho/rules/dates';
import { questionsToReview } from '@tallyho/rules/eventStates';
import { useRepeats } from '../../hooks/useEvents.js';
import { colors } from '../../theme.js';
import { AppText, Notice, Stack } from '../base/index.js';

const MAX_LINES = 3;

function Group({ items, label, ...notice }) {
  if (items.length === 0) return null;
  return (
    <Notice text={`${items.length} ${label}`} {...notice}>
      {items.slice(0, MAX_LINES).map(({ question, round, position, repeat }) => (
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
      {items.length > MAX_LINES && <AppText variant="caption">and {items.length - MAX_LINES} more</AppText>}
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
