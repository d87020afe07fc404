import { useNavigation } from '@react-navigation/native';
import { useDownload } from '../../hooks/useDownload.js';
import { useDeleteLeague, useUpdateLeague } from '../../hooks/useLeagues.js';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { MenuModal } from '../base/index.js';

const ONLY_ARCHIVE = {
  title: 'This league has results',
  message: 'A league with a completed event can only be archived. It then leaves Home and keeps its table.',
  icon: 'archive-outline',
};

/** `standings` is the data of `useStandings`, once loaded. `onOpen` takes `nextSeason` or `print`. */
export function LeagueMenu({ league, standings, onOpen, onClose }) {
  const navigation = useNavigation();
  const ask = useAsk();
  const attempt = useAttempt();
  const download = useDownload();
  const updateLeague = useUpdateLeague();
  const deleteLeague = useDeleteLeague();
  const { id, name } = league;
  const archived = league.status === 'archived';

  const archive = () => attempt(() => updateLeague.mutateAsync({ id, status: 'archived' }), 'League archived');
  const restore = () => attempt(() => updateLeague.mutateAsync({ id, status: 'active' }), 'League restored');
  const exportTable = () =>
    attempt(() =>
      download.mutateAsync({
        path: `/leagues/${id}/standings.csv`,
        name: `${name} standings.csv`,
        mimeType: 'text/csv',
      }),
    );

  async function remove() {
    if (standings?.nightCount > 0) {
      if (archived) return ask({ ...ONLY_ARCHIVE, cancel: null });
      return (await ask({ ...ONLY_ARCHIVE, confirm: 'Archive' })) && archive();
    }
    const question = {
      title: `Delete ${name}?`,
      message: 'Its events stay, in no league.',
      danger: true,
      confirm: 'Delete',
    };
    if (await ask(question))
      attempt(() => deleteLeague.mutateAsync(id).then(() => navigation.goBack()), 'League deleted');
  }

  const items = [
    { icon: 'printer-outline', label: 'Print the table', disabled: !standings, onPress: () => onOpen('print') },
    { icon: 'table-arrow-down', label: 'Export standings', hint: 'A CSV file for a spreadsheet', onPress: exportTable },
    {
      icon: 'calendar-arrow-right',
      label: 'Start next season',
      hint: 'A new table with the same rule',
      onPress: () => onOpen('nextSeason'),
    },
    archived
      ? { icon: 'archive-arrow-up-outline', label: 'Restore', onPress: restore }
      : { icon: 'archive-outline', label: 'Archive', onPress: archive },
    { icon: 'trash-can-outline', label: 'Delete', danger: true, onPress: remove },
  ];
  return <MenuModal title={name} items={items} onClose={onClose} />;
}
