import { useEffect, useLayoutEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CursorContext, useNewCursor } from '../../../hooks/useCellCursor.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useBoardEvent, useIsLocked, useIsRoundDone, useScoreboard } from '../../../hooks/useScoreboard.js';
import { useTeamRows } from '../../../hooks/useTeamRows.js';
import { colors } from '../../../theme.js';
import { AppText, Row, Stack } from '../../base/index.js';
import { NextStepButton } from '../NextStepButton.js';
import { Progress } from '../Progress.js';
import { stepInTotals } from '../cells/steps.js';
import { TotalRow } from './TotalRow.js';
import { TotalsKeypad } from './TotalsKeypad.js';

const ROOM_BESIDE_RANKINGS = 1000;

function TotalsHeader({ round, onPickTeam }) {
  const isDone = useIsRoundDone(round);
  return (
    <Row style={styles.header}>
      <Progress round={round} onPick={onPickTeam} style={styles.progress} />
      {isDone && <NextStepButton round={round} />}
    </Row>
  );
}

/** One number a team, for nights when teams mark each other's sheets and for rounds with no questions. */
export function TotalsView({ round }) {
  const board = useScoreboard();
  const { teams } = useBoardEvent();
  const locked = useIsLocked();
  const cursor = useNewCursor(stepInTotals);
  const { width, isPhone, isWide } = useLayout();
  const { rowHeight, windowing } = useTeamRows();
  const list = useRef(null);
  const sideBySide = isWide ? width >= ROOM_BESIDE_RANKINGS : !isPhone;
  const pickTeam = ({ teamId }) => cursor.moveTo({ part: 'total', teamId, round });

  function keepTeamInSight() {
    const index = teams.findIndex((team) => team.teamId === cursor.store.getState().cell?.teamId);
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.6, animated: false });
  }

  useEffect(() => cursor.store.subscribe((now, before) => now.cell !== before.cell && keepTeamInSight()));

  // Runs again when a late team arrives, or the team in hand is taken off the night.
  useLayoutEffect(() => {
    if (locked || teams.some((team) => team.teamId === cursor.store.getState().cell?.teamId)) return;
    const first = board.nextMissing(round);
    cursor.moveTo(first ? { part: 'total', teamId: first.teamId, round } : null);
  }, [board, cursor, round, locked, teams]);

  return (
    <CursorContext value={cursor}>
      <View style={[styles.desk, sideBySide && styles.sideBySide]}>
        <Stack fill gap={0}>
          <TotalsHeader round={round} onPickTeam={pickTeam} />
          <FlatList
            ref={list}
            data={teams}
            renderItem={({ item }) => <TotalRow team={item} round={round} height={rowHeight} />}
            onLayout={keepTeamInSight}
            onContentSizeChange={keepTeamInSight}
            {...windowing}
          />
        </Stack>
        {!locked && (
          <Stack style={sideBySide && styles.keypadBeside}>
            {sideBySide && (
              <AppText variant="caption">
                One tap enters a total and moves on. With a keyboard, type it and press Enter.
              </AppText>
            )}
            <TotalsKeypad round={round} flat={isWide && !sideBySide} />
          </Stack>
        )}
      </View>
    </CursorContext>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, gap: 8 },
  sideBySide: { flexDirection: 'row', gap: 20 },
  header: { minHeight: 55, borderBottomWidth: 1, borderBottomColor: colors.border },
  progress: { flex: 1 },
  keypadBeside: { width: 280, paddingTop: 12 },
});
