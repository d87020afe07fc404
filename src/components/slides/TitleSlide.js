import { formatStart } from '@tallyho/rules/dates';
import { countOf } from '@tallyho/rules/text';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { Row, Stack, TeamShield } from '../base/index.js';
import { Fit } from './Fit.js';
import { Plate } from './Plate.js';
import { SlideFrame } from './SlideFrame.js';
import { SlideText } from './SlideText.js';

/** More letters than this could not be read across a room. */
const ROOM_FOR_LETTERS = 1000;
/** About the size at which that many fit. Starting from an estimate spares laying out every team several times. */
const SIZE_WHEN_FULL = 14;

/** A team's shield and margins count as a few letters. */
const lettersOf = (team) => team.name.length + 6;

/** The latest arrivals that there is room for, since they are the ones looking for their name. */
function latestTeams(teams) {
  let letters = 0;
  return teams.slice(teams.findLastIndex((team) => (letters += lettersOf(team)) > ROOM_FOR_LETTERS) + 1);
}

function TeamList({ teams }) {
  const named = latestTeams(teams);
  const letters = named.reduce((sum, team) => sum + lettersOf(team), 0);
  const largest = Math.min(30, Math.floor(SIZE_WHEN_FULL * Math.sqrt(ROOM_FOR_LETTERS / letters)));
  return (
    <Fit largest={largest} style={{ flex: teams.length > 8 ? 1.3 : 0.6 }}>
      {(size) => (
        <Row wrap gap={size * 0.4} style={styles.centred}>
          {named.map(({ teamId, name, colour }) => (
            <Plate key={teamId} size={size * 0.8} style={[styles.team, { paddingVertical: size * 0.2 }]}>
              <TeamShield name={name} colour={colour} size={size * 1.4} />
              <SlideText size={size} style={styles.name}>
                {name}
              </SlideText>
            </Plate>
          ))}
          {named.length < teams.length && <SlideText size={size}>and {teams.length - named.length} more</SlideText>}
        </Row>
      )}
    </Fit>
  );
}

export function TitleSlide({ slide }) {
  const { title, venueName, leagueName, teams } = slide;
  return (
    <SlideFrame
      slide={slide}
      tag="Tallyho"
      heading={leagueName ?? ''}
      footer={formatStart(slide)}
      note={`${countOf(teams.length, 'team')} checked in`}
    >
      <Fit largest={128} texts={[title]} style={styles.heading}>
        {(size) => (
          <Stack gap={0}>
            <SlideText role="heading" size={size} weight="black" align="center">
              {title}
            </SlideText>
            <SlideText size={Math.min(46, size * 0.6)} color={colors.accent} align="center">
              {venueName}
            </SlideText>
          </Stack>
        )}
      </Fit>
      <TeamList teams={teams} />
    </SlideFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: 20 },
  centred: { justifyContent: 'center' },
  team: { maxWidth: '100%' },
  name: { flexShrink: 1 },
});
