import { formatPoints } from '@tallyho/rules/points';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { colors, fonts, hues } from '../../theme.js';
import { AppText, QueryState, Row, Stack } from '../base/index.js';

const HEIGHT = 240;

// Teams' own colours may repeat, and lines must be told apart.
const LINE_COLOURS = [colors.primary, hues.orange, hues.blue, hues.purple, colors.text];

const THEME = {
  background: colors.white,
  plotBackground: colors.white,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textSecondary,
  typography: { fontFamily: fonts.medium, axisLabelSize: 11 },
};

function Lines({ nightCounts, teams }) {
  const [width, setWidth] = useState(0);
  const data = ['Start', ...nightCounts.map(String)].map((night, step) => ({
    night,
    ...Object.fromEntries(teams.map((team) => [team.teamId, team.points[step - 1] ?? 0])),
  }));
  const series = teams.map((team, place) => ({
    yKey: team.teamId,
    label: team.name,
    color: LINE_COLOURS[place],
    strokeWidth: place === 0 ? 4 : 2,
  }));
  const spoken = teams.map((team) => `${team.name}: ${team.points.map(formatPoints).join(', ')}`).join('. ');

  return (
    <Stack gap={4}>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            data={data}
            xKey="night"
            // The leader is drawn last, on top.
            series={[...series].reverse()}
            width={width}
            height={HEIGHT}
            theme={THEME}
            legend={false}
            showDots={false}
            showHorizontalGridLines
            labelStrategy="skip"
            formatYLabel={formatPoints}
            accessibilityLabel={`Points night by night. ${spoken}`}
          />
        )}
      </View>
      {teams.map((team, place) => (
        <Row key={team.teamId}>
          <View style={[styles.key, { backgroundColor: LINE_COLOURS[place] }]} />
          <AppText variant="label" color={colors.text} numberOfLines={1} style={styles.name}>
            {team.name}
          </AppText>
          <AppText variant="label">{formatPoints(team.points.at(-1))}</AppText>
        </Row>
      ))}
    </Stack>
  );
}

/** `race` is the query of `useSeasonRace`. */
export default function RaceChart({ race }) {
  return (
    <QueryState plain quiet query={race}>
      {(data) => data.teams.length > 0 && <Lines {...data} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, overflow: 'hidden' },
  key: { width: 18, height: 5, borderRadius: 3 },
  name: { flex: 1, textAlign: 'left' },
});
