import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { hues, radii } from '../../theme.js';
import { AppText, Card, Columns, IconDisc, Stack } from '../base/index.js';
import { EventFormModal } from '../events/EventFormModal.js';
import { LeagueFormModal } from '../leagues/LeagueFormModal.js';

// At the usual size of text, the widths from which two tiles fit a row, then with names beside icons, then four.
const TWO_ACROSS_WIDTH = 260;
const ICON_BESIDE_WIDTH = 385;
const FOUR_ACROSS_WIDTH = 1000;

const TILES = [
  { icon: 'calendar-plus', color: hues.blue, title: 'New event', caption: 'Plan a quiz night', creates: 'event' },
  { icon: 'trophy', color: hues.yellow, title: 'New league', caption: 'Start a season', creates: 'league' },
  {
    icon: 'help-box-multiple',
    color: hues.purple,
    title: 'Questions',
    caption: 'Write, import, check',
    screen: 'Questions',
  },
  { icon: 'account-group', color: hues.cyan, title: 'Teams', caption: 'Your regulars', screen: 'Teams' },
];

function useTileLayout() {
  const { width, fontScale } = useLayout();
  const room = width / fontScale;
  if (room < TWO_ACROSS_WIDTH) return { columns: 1, stacked: false };
  return { columns: room < FOUR_ACROSS_WIDTH ? 2 : 4, stacked: room < ICON_BESIDE_WIDTH };
}

function Tile({ icon, color, title, caption, onPress }) {
  const { isPhone } = useLayout();
  const { stacked } = useTileLayout();
  return (
    <Card label={title} onPress={onPress} style={[styles.tile, isPhone && styles.small, !stacked && styles.beside]}>
      <IconDisc name={icon} color={color} size={isPhone ? 42 : 56} />
      <Stack fill={!stacked} gap={2}>
        <AppText variant="heading" center={stacked} style={isPhone && styles.smallTitle}>
          {title}
        </AppText>
        {!isPhone && <AppText variant="caption">{caption}</AppText>}
      </Stack>
    </Card>
  );
}

export const Tiles = memo(function Tiles() {
  const { navigate } = useNavigation();
  const { columns } = useTileLayout();
  const [creating, setCreating] = useState(null);
  const close = () => setCreating(null);
  return (
    <>
      <Columns count={columns}>
        {TILES.map(({ creates, screen, ...tile }) => (
          <Tile key={tile.title} {...tile} onPress={() => (screen ? navigate(screen) : setCreating(creates))} />
        ))}
      </Columns>
      {creating === 'event' && <EventFormModal onClose={close} />}
      {creating === 'league' && <LeagueFormModal onClose={close} />}
    </>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 12, borderRadius: radii.tile },
  beside: { flexDirection: 'row' },
  small: { paddingVertical: 11, paddingLeft: 10, paddingRight: 8, gap: 8 },
  smallTitle: { fontSize: 14 },
});
