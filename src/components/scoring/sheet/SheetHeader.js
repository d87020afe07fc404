import { StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout.js';
import { useRoundScore, useScoreboard, useSheetFacts, useUnfinished } from '../../../hooks/useScoreboard.js';
import { TOUCH, colors } from '../../../theme.js';
import { scoreText, tableText, unfinishedText } from '../../../utils/scoreWords.js';
import { AppText, Icon, Row, Stack, Tappable, TeamShield } from '../../base/index.js';
import { MissingLine, useEnteredText } from '../Progress.js';
import { TIGHT_SCALE } from '../cells/cellStyles.js';

const SmallLine = (props) => (
  <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALE} style={styles.small} {...props} />
);

function SheetScore({ team, round, joker }) {
  const board = useScoreboard();
  const score = useRoundScore(team.teamId, round);
  return (
    <Tappable
      label={`${scoreText(score ?? 0)} this round. Marks, joker and bonuses`}
      onPress={() => board.open('team', { teamId: team.teamId })}
      style={styles.score}
    >
      <AppText variant="title" color={score === null ? colors.textSecondary : colors.primary} style={styles.points}>
        {scoreText(score ?? 0)}
      </AppText>
      {joker && <SmallLine color={colors.accentText}>Joker ×2</SmallLine>}
    </Tappable>
  );
}

/** One line: what to know about this sheet or, with nothing to say, about the round. */
function SheetNote({ team, round, openedBy }) {
  const unfinished = unfinishedText(round, useUnfinished(team.teamId, round));
  if (!openedBy && !unfinished) return <MissingLine round={round} />;
  const [text, color] = openedBy ? [`${openedBy} has this sheet open`, colors.danger] : [unfinished, colors.accentText];
  return (
    <SmallLine role="status" color={color}>
      {text}
    </SmallLine>
  );
}

/** Whose sheet this is. The name leads to any other team, and the score to this team's marks. */
export function SheetHeader({ team, round, onPickTeam }) {
  const board = useScoreboard();
  const { joker, openedBy } = useSheetFacts(team.teamId, round);
  const { hasLargeText } = useLayout();
  const entered = useEnteredText(round);
  return (
    <Row style={styles.header}>
      <Tappable
        label={`${team.name}, ${entered}. Choose another team`}
        onPress={() => board.open('teamPicker', { round, onPick: onPickTeam })}
        style={styles.team}
      >
        {!hasLargeText && <TeamShield name={team.name} colour={team.colour} size={38} />}
        <Stack fill gap={0}>
          <Row gap={0}>
            <AppText variant="heading" numberOfLines={1} style={styles.name}>
              {team.name}
            </AppText>
            <Icon name="menu-down" size={20} />
          </Row>
          <SmallLine variant="caption">{[tableText(team.tableLabel), entered].filter(Boolean).join(' · ')}</SmallLine>
          <SheetNote team={team} round={round} openedBy={openedBy} />
        </Stack>
      </Tappable>
      <SheetScore team={team} round={round} joker={joker} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 2, borderBottomWidth: 1, borderBottomColor: colors.border },
  team: { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  small: { fontSize: 12 },
  score: { minWidth: TOUCH + 6, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
  points: { fontSize: 28 },
});
