import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors } from '../../theme.js';
import { AppText, Row, Stack, TeamShield } from '../base/index.js';
import { NameText } from './NameText.js';
import { TIGHT_SCALE } from './cells/cellStyles.js';

/** What a scorer should know before marking a team's sheet. */
export const sheetNotes = ({ joker, openedBy }) =>
  [joker && 'Joker ×2', openedBy && `${openedBy} is marking`].filter(Boolean).join(' · ');

/** A team in a list, over a line of `detail` or, in its place, an amber `note`. `compact` is for a narrow column. */
export const TeamName = memo(function TeamName({ team, detail, note, compact }) {
  const under = note || detail;
  const maxFontSizeMultiplier = compact ? TIGHT_SCALE : undefined;
  const hasRoomForShield = !useLayout().hasLargeText && !compact;
  return (
    <Row fill>
      {hasRoomForShield && <TeamShield name={team.name} colour={team.colour} size={30} />}
      <Stack fill gap={0}>
        <NameText
          oneLine={Boolean(under)}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={compact && styles.compact}
        >
          {team.name}
        </NameText>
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
  compact: { fontSize: 13 },
  under: { fontSize: 12 },
});
