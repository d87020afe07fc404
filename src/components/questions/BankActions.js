// The ways into and out of the bank, as buttons for a row on the backdrop.
import { useNavigation } from '@react-navigation/native';
import { useDownload } from '../../hooks/useDownload.js';
import { useAttempt } from '../../hooks/useOverlays.js';
import { Button } from '../base/index.js';

const EXPORT = { path: '/questions/export', name: 'Tallyho questions.csv', mimeType: 'text/csv' };

export const WriteButtons = ({ onWrite, onGenerate }) => (
  <>
    <Button fill variant="accent" icon="plus" title="New question" onPress={onWrite} />
    <Button fill variant="glass" icon="creation" title="Generate with AI" onPress={onGenerate} />
  </>
);

export function FileButtons() {
  const navigation = useNavigation();
  const download = useDownload();
  const attempt = useAttempt();
  return (
    <>
      <Button
        fill
        variant="glass"
        icon="file-import-outline"
        title="Import"
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        fill
        variant="glass"
        icon="tray-arrow-down"
        title="Export as CSV"
        busy={download.isPending}
        onPress={() => attempt(() => download.mutateAsync(EXPORT))}
      />
    </>
  );
}
