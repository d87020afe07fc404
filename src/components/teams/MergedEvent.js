import { formatNight } from '@tallyho/rules/dates';
import { keptSide } from '@tallyho/rules/merge';
import { formatPoints } from '@tallyho/rules/points';
import { listOf } from '@tallyho/rules/text';
import { AppText, ChoiceField, Divider, Stack } from '../base/index.js';

const EXTRA_NAMES = { adjustment: 'bonuses and penalties', joker: 'joker', tieBreak: 'tie-break guess' };

function MergedRound({ round, teams, duplicateRoundIds, onChange }) {
  const { roundId, title, duplicateScore, survivorScore } = round;
  const scores = { survivor: survivorScore, duplicate: duplicateScore };
  const describe = (side) => `${formatPoints(scores[side])} from ${teams[side].name}`;
  const kept = keptSide(round, duplicateRoundIds);
  if (duplicateScore === null || survivorScore === null) {
    return <AppText variant="caption">{`${title}: ${describe(kept)}`}</AppText>;
  }
  const others = duplicateRoundIds.filter((id) => id !== roundId);
  return (
    <ChoiceField
      label={`${title}: both have marks. Which count?`}
      options={Object.keys(scores).map((side) => ({ value: side, label: describe(side) }))}
      value={kept}
      onChange={(side) => onChange(side === 'duplicate' ? [...others, roundId] : others)}
    />
  );
}

/** One event of a merge's preview. `value` lists the rounds in which the duplicate's marks are chosen. */
export function MergedEvent({ event, teams, value, onChange }) {
  const extras = [...new Set(event.extras)].map((kind) => EXTRA_NAMES[kind]);
  return (
    <Stack gap={8}>
      <Divider />
      <Stack gap={0}>
        <AppText variant="heading">{event.title}</AppText>
        <AppText variant="caption">
          {formatNight(event)} · {event.shared ? 'both teams are in it' : 'moves whole'}
        </AppText>
      </Stack>
      {event.rounds.map((round) => (
        <MergedRound key={round.roundId} round={round} teams={teams} duplicateRoundIds={value} onChange={onChange} />
      ))}
      {extras.length > 0 && <AppText variant="caption">Also moving: its {listOf(extras)}.</AppText>}
    </Stack>
  );
}
