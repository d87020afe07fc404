import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { formatRank } from '@tallyho/rules/ranks';
import { MEDAL_COLOURS, inPts } from '@tallyho/rules/sharing';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Row, Stack, TeamShield } from '../base/index.js';
import { Confetti } from './Confetti.js';
import { Fit, FitText } from './Fit.js';
import { QrCard } from './QrCard.js';
import { SlideFrame } from './SlideFrame.js';
import { SlideIcon, SlideText } from './SlideText.js';

/** From left to right. */
const STEPS = [
  { rank: 2, call: 'In second place', height: '36%', largest: 42 },
  { rank: 1, call: "Tonight's winners", height: '46%', largest: 54 },
  { rank: 3, call: 'In third place', height: '29%', largest: 42 },
];

const MOST_NAMED = 6;

function Teams({ teams, largest }) {
  const named = teams.slice(0, MOST_NAMED);
  return (
    <Fit atBottom largest={largest} texts={named.map((team) => team.name)}>
      {(size) => (
        <Stack gap={size * 0.25}>
          <Row wrap gap={0} style={styles.centred}>
            {named.map(({ teamId, name, colour }) => (
              <TeamShield key={teamId} name={name} colour={colour} size={size * 2.2} />
            ))}
          </Row>
          {named.map(({ teamId, name }, index) => (
            <SlideText key={teamId} size={size} weight="black" align="center">
              {index > 0 && (
                <SlideText size={size} weight="black" color={colors.accent}>
                  {'& '}
                </SlideText>
              )}
              {name}
            </SlideText>
          ))}
          {named.length < teams.length && (
            <SlideText size={size} color={colors.accent} align="center">
              and {teams.length - named.length} more
            </SlideText>
          )}
        </Stack>
      )}
    </Fit>
  );
}

function Step({ step: { rank, height, largest }, teams }) {
  const [first] = teams;
  return (
    <View style={[styles.step, rank === 1 && styles.widest]}>
      {first ? (
        <Teams teams={teams} largest={largest} />
      ) : (
        <SlideText aria-hidden size={110} weight="black" color={colors.accent} align="center">
          ?
        </SlideText>
      )}
      <View style={[styles.block, { height }, first && { backgroundColor: MEDAL_COLOURS[rank] }]}>
        <Row>
          {first?.rank === 1 && <SlideIcon name="trophy" size={84} color={colors.black} />}
          <SlideText size={rank === 1 ? 100 : 62} weight="black" color={first ? colors.black : colors.white}>
            {formatRank(first ?? { rank })}
          </SlideText>
        </Row>
        {first && (
          <SlideText size={32} weight="black" color={colors.black}>
            {inPts(first.total)}
          </SlideText>
        )}
        {first?.separatedBy && (
          <SlideText size={20} color={colors.black}>
            {SEPARATION_LABELS[first.separatedBy]}
          </SlideText>
        )}
      </View>
    </View>
  );
}

export function PodiumSlide({ slide }) {
  const { rows, place, resultsUrl } = slide;
  const teamsOn = (step) => rows.filter((row) => row.rank === step.rank);
  const header = (
    <FitText role="heading" largest={58} weight="black" align="center">
      {STEPS.find((step) => step.rank === place).call}
    </FitText>
  );
  return (
    <>
      {place === 1 && <Confetti />}
      <SlideFrame slide={slide} header={header}>
        <View style={styles.podium}>
          {/* A shared rank leaves the place below it empty, and its step goes. */}
          {STEPS.filter((step) => step.rank < place || teamsOn(step).length > 0).map((step) => (
            <Step key={step.rank} step={step} teams={teamsOn(step)} />
          ))}
          {Boolean(resultsUrl) && (
            <Stack style={styles.link}>
              <SlideText size={24} align="center">
                Full results
              </SlideText>
              <QrCard value={resultsUrl} label="QR code for the results" size={220} />
            </Stack>
          )}
        </View>
      </SlideFrame>
    </>
  );
}

const styles = StyleSheet.create({
  podium: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: 16 },
  step: { flex: 1, maxWidth: 480, justifyContent: 'flex-end', gap: 14 },
  widest: { flex: 1.25, maxWidth: 720 },
  centred: { justifyContent: 'center' },
  block: { alignItems: 'center', justifyContent: 'center', borderRadius: 24, backgroundColor: colors.glass },
  link: { justifyContent: 'flex-end', marginLeft: 12 },
});
