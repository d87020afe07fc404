import { formatRank } from '@tallyho/rules/ranks';
import { MEDAL_COLOURS, inPts } from '@tallyho/rules/sharing';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Icon, TeamShield } from '../base/index.js';
import { FittedText, GraphicText } from './GraphicText.js';
import { px } from './graphicUnits.js';

function Step({ step, scale }) {
  const { rank, teams, teamCount, total } = step;
  const names = teams.length > 0 ? teams.map((team) => team.name) : [`${teamCount} teams`];
  const isAlone = names.length === 1;
  const shieldSize = px(isAlone ? (rank === 1 ? 104 : 84) * scale : Math.min(96, 68 * scale));
  const block = { height: px((204 - 32 * rank) * scale), backgroundColor: MEDAL_COLOURS[rank] };
  return (
    <View style={styles.step}>
      {rank === 1 && isAlone && <Icon name="crown" size={px(52 * scale)} color={colors.accent} />}
      <View style={styles.shields}>
        {teams.map((team) => (
          <TeamShield key={team.teamId} name={team.name} colour={team.colour} size={shieldSize} />
        ))}
      </View>
      {names.map((name, place) => (
        <View key={name} style={[styles.name, place > 0 && styles.nextName]}>
          <FittedText
            text={name}
            length={names.length > 2 ? 40 : 64}
            size={(isAlone ? 32 : 28) * Math.sqrt(scale)}
            height={((isAlone ? 88 : 64 * Math.min(names.length, 2.6)) * Math.sqrt(scale)) / names.length}
            weight="black"
            align="center"
          />
        </View>
      ))}
      <View style={[styles.block, block]}>
        <GraphicText size={(rank === 1 ? 80 : 54) * scale} weight="black" color={colors.black}>
          {formatRank(step)}
        </GraphicText>
        <GraphicText size={26 * scale} color={colors.black} style={styles.points}>
          {inPts(total)}
        </GraphicText>
      </View>
    </View>
  );
}

/** `steps` come from `podiumOf`. `scale` makes it taller, where there is room. */
export function GraphicPodium({ steps, scale }) {
  return (
    <View style={styles.podium}>
      {steps.map((step) => (
        <Step key={step.rank} step={step} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: px(12),
    borderBottomWidth: px(6),
    borderBottomColor: colors.white,
  },
  step: { flex: 1, maxWidth: px(440), alignItems: 'center' },
  shields: { flexDirection: 'row' },
  name: { alignSelf: 'stretch', marginHorizontal: px(8) },
  nextName: { borderTopWidth: px(2), borderTopColor: colors.glassBorder },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: px(8),
    borderTopLeftRadius: px(24),
    borderTopRightRadius: px(24),
  },
  points: { marginTop: px(-6), marginBottom: px(6) },
});
