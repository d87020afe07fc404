import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Row, Stack, TeamShield } from '../base/index.js';

/** What a scorer should know before marking a team's sheet. */
export const sheetNotes = ({ joker, openedBy }) =>
  [joker && 'Joker ×2', openedBy && `${openedBy} is marking`].filter(Boolean).join(' · ');

/** A team in a list, over a line of `detail` or, in its place, an amber `note`. `compact` is for a narrow column. */
export const TeamName = memo(function TeamName({ team, detail, note, compact }) {
  const under = note || detail;
  const maxFontSizeMultiplier = compact ? 1.3 : undefined;
  return (
    <Row fill>
      {!compact && <TeamShield name={team.name} colour={team.colour} size={30} />}
      <Stack fill gap={0}>
        <AppText
          variant="strong"
          numberOfLines={under ? 1 : 2}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={compact ? styles.compact : styles.name}
        >
          {team.name}
        </AppText>
        {Boolean(under) && (
          <AppText
            variant={note ? 'label' : 'caption'}
            color={note && colors.accentText}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={styles.under}
          >
            {under}
          </AppText>
        )}
      </Stack>
    </Row>
  );
});

const styles = StyleSheet.create({
  name: { fontSize: 14 },
  compact: { fontSize: 13 },
  under: { fontSize: 12 },
});
