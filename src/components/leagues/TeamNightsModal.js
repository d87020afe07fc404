import { useNavigation } from '@react-navigation/native';
import { formatNight } from '@tallyho/rules/dates';
import { formatPoints } from '@tallyho/rules/points';
import { countOf } from '@tallyho/rules/text';
import { StyleSheet } from 'react-native';
import { useTeamNights } from '../../hooks/useLeagues.js';
import { TOUCH, colors } from '../../theme.js';
import { AppText, Badge, CardList, ModalFrame, Row, Stack, Tappable } from '../base/index.js';
import { RankDisc } from './StandingsRow.js';

function NightRow({ night, onPress }) {
  const struck = !night.counted && styles.struck;
  return (
    <Tappable onPress={onPress} style={styles.night}>
      <RankDisc row={night} />
      <Stack fill gap={1}>
        <AppText variant="strong" style={struck}>
          {night.title}
        </AppText>
        <AppText variant="caption">
          {formatNight(night)} · scored {formatPoints(night.total)} · {countOf(night.teamCount, 'team')}
        </AppText>
        {!night.counted && <Badge text="Not counted" tone="neutral" />}
      </Stack>
      <AppText variant="heading" color={colors.primary} style={struck}>
        {formatPoints(night.points)}
      </AppText>
    </Tappable>
  );
}

function Sum({ label, value, variant }) {
  return (
    <Row>
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant}>{value}</AppText>
    </Row>
  );
}

/** How a standings `row` adds up, night by night. */
export function TeamNightsModal({ league, row, onClose }) {
  const navigation = useNavigation();
  const nights = useTeamNights(league.id, row.teamId);

  function openNight(eventId) {
    onClose();
    navigation.navigate('Event', { eventId });
  }

  const footer = (
    <>
      {league.attendancePoints > 0 && (
        <Sum label="For turning up" value={`${row.eventsPlayed} × ${league.attendancePoints}`} />
      )}
      <Sum variant="heading" label="League points" value={formatPoints(row.points)} />
    </>
  );
  return (
    <ModalFrame sheet scroll={false} title={row.name} footer={footer} onClose={onClose}>
      <CardList
        plain
        query={nights}
        renderItem={(night) => <NightRow night={night} onPress={() => openNight(night.id)} />}
      />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  night: {
    minHeight: TOUCH,
    paddingTop: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  struck: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  label: { flex: 1 },
});
