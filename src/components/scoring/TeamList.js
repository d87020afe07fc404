import { searchKey } from '@tallyho/rules/text';
import { memo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import {
  useBoard,
  useBoardEvent,
  useMissingTeams,
  useRoundScore,
  useSheetFacts,
  useUnfinished,
} from '../../hooks/useScoreboard.js';
import { useTeamRows } from '../../hooks/useTeamRows.js';
import { colors, radii } from '../../theme.js';
import { scoreText, tableText, unfinishedText } from '../../utils/scoreWords.js';
import { AppText, Badge, EmptyState, SearchField, Stack, Tappable } from '../base/index.js';
import { TeamName, sheetNotes } from './TeamName.js';

const TeamChoice = memo(function TeamChoice({ team, round, height, onPick }) {
  const score = useRoundScore(team.teamId, round);
  const unfinished = useUnfinished(team.teamId, round);
  const note = sheetNotes(useSheetFacts(team.teamId, round)) || unfinishedText(round, unfinished);
  const inHand = useBoard((state) => state.teamId === team.teamId);
  const { hasLargeText } = useLayout();
  const detail = [hasLargeText && score === null && 'Missing', tableText(team.tableLabel)].filter(Boolean).join(' · ');
  return (
    <Tappable onPress={() => onPick(team)} style={[styles.choice, { height }, inHand && styles.inHand]}>
      <TeamName team={team} detail={detail} note={note} />
      {score !== null && <AppText variant="heading">{scoreText(score)}</AppText>}
      {score === null && !hasLargeText && <Badge text="Missing" tone="neutral" style={styles.badge} />}
    </Tappable>
  );
});

/** Every team with its score in a round, found by name or table. Their order is settled when the list opens. */
export function TeamList({ round, onPick, missingFirst, autoFocus, ...frame }) {
  const { teams } = useBoardEvent();
  const { rowHeight, windowing } = useTeamRows();
  const missing = useMissingTeams(round);
  const [leading] = useState(() => new Set(missingFirst ? missing.map((team) => team.teamId) : []));
  const [search, setSearch] = useState('');
  const found = teams
    .filter((team) => !search || searchKey(`${team.name} ${team.tableLabel ?? ''}`).includes(searchKey(search)))
    .sort((a, b) => leading.has(b.teamId) - leading.has(a.teamId));

  function pickFirst() {
    if (found.length === 0) return;
    setSearch('');
    onPick(found[0]);
  }

  return (
    <Stack gap={6} {...frame}>
      <SearchField
        plain
        label="Find a team"
        value={search}
        onChange={setSearch}
        autoFocus={autoFocus}
        onSubmitEditing={pickFirst}
      />
      <FlatList
        data={found}
        renderItem={({ item }) => <TeamChoice team={item} round={round} height={rowHeight} onPick={onPick} />}
        ListEmptyComponent={
          <EmptyState plain icon="magnify" title="No such team tonight" message="Try fewer letters." />
        }
        {...windowing}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 8, borderRadius: radii.control },
  inHand: { backgroundColor: colors.accentTint },
  badge: { alignSelf: 'center' },
});
