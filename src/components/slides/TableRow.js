import { formatPoints } from '@tallyho/rules/points';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { formatRank } from '@tallyho/rules/ranks';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Row, TeamShield } from '../base/index.js';
import { Fit } from './Fit.js';
import { PLATE_INKS, Plate } from './Plate.js';
import { SlideIcon, SlideText } from './SlideText.js';

const LETTERS_AT_FULL_SIZE = 28;

const MOVEMENT_INKS = {
  lit: { up: colors.black, down: colors.black },
  white: { up: colors.primary, down: colors.danger },
  glass: { up: colors.rising, down: colors.falling },
};

function Movement({ places, tone, size }) {
  const way = places > 0 ? 'up' : 'down';
  const ink = MOVEMENT_INKS[tone][way];
  return (
    // Set apart, or "down 1" and a total of 8 would read as 18.
    <Row gap={0} style={{ marginRight: size * 0.6 }}>
      <SlideIcon name={places > 0 ? 'arrow-up-bold' : 'arrow-down-bold'} label={way} size={size} color={ink} />
      <SlideText size={size} weight="black" color={ink}>
        {Math.abs(places)}
      </SlideText>
    </Row>
  );
}

/** `widths` are those of the page's longest `rank` and `total`, so that the rows line up. */
export function TableRow({ row, tone, size, widths }) {
  const { name, colour, total, movement, separatedBy } = row;
  const ink = PLATE_INKS[tone];
  const shield = <TeamShield name={name} colour={colour} size={size * 1.5} />;
  return (
    <Plate role="listitem" tone={tone} size={size * 0.85} style={styles.row}>
      <SlideText size={size} weight="black" color={ink} style={{ minWidth: widths.rank }}>
        {formatRank(row)}
      </SlideText>
      {/* A yellow shield would vanish on the leader's amber. */}
      {tone === 'lit' ? (
        <View>
          {shield}
          <SlideIcon name="shield-outline" size={size * 1.5} color={ink} style={styles.rim} />
        </View>
      ) : (
        shield
      )}
      <Fit
        largest={size}
        likely={Math.floor(size * Math.sqrt(LETTERS_AT_FULL_SIZE / name.length))}
        texts={[name]}
        style={styles.name}
      >
        {(fitted) => (
          <>
            <SlideText size={fitted} color={ink} align="left">
              {name}
            </SlideText>
            {Boolean(separatedBy) && (
              <SlideText size={Math.min(18, fitted * 0.8)} color={ink}>
                {SEPARATION_LABELS[separatedBy]}
              </SlideText>
            )}
          </>
        )}
      </Fit>
      {movement !== 0 && <Movement places={movement} tone={tone} size={size * 0.72} />}
      <SlideText size={size} weight="black" color={ink} align="right" style={{ minWidth: widths.total }}>
        {formatPoints(total)}
      </SlideText>
    </Plate>
  );
}

/** A podium place, kept secret until the finale calls it. */
export const HeldRow = ({ size }) => (
  <Plate role="listitem" tone="empty" size={size * 0.85} style={[styles.row, styles.held]}>
    <SlideIcon name="trophy" size={size * 1.2} color={colors.accent} />
    <SlideText size={size}>Still to come</SlideText>
  </Plate>
);

/** Keeps a shorter column's rows level with its neighbour's. */
export const BlankRow = () => <View style={styles.row} />;

const styles = StyleSheet.create({
  row: { height: '18%' },
  rim: { position: 'absolute' },
  name: { marginVertical: 3 },
  held: { justifyContent: 'center' },
});
