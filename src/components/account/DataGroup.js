import dayjs from 'dayjs';
import { useState } from 'react';
import { useDownload } from '../../hooks/useDownload.js';
import { useAttempt } from '../../hooks/useOverlays.js';
import { MenuRow } from '../base/index.js';
import { DeleteAccountModal } from './DeleteAccountModal.js';
import { SettingsGroup } from './SettingsGroup.js';

const todaysArchive = () => ({
  path: '/me/export',
  name: `tallyho-${dayjs().format('YYYY-MM-DD')}.zip`,
  mimeType: 'application/zip',
});

export function DataGroup({ user }) {
  const attempt = useAttempt();
  const download = useDownload();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <SettingsGroup title="Your data">
        <MenuRow
          icon="download-outline"
          label="Download my data"
          hint={download.isPending ? 'Downloading…' : 'Every record and image, in one zip file'}
          disabled={download.isPending}
          onPress={() => attempt(() => download.mutateAsync(todaysArchive()))}
        />
        <MenuRow
          danger
          icon="trash-can-outline"
          label="Delete account"
          hint="With everything in it"
          onPress={() => setDeleting(true)}
        />
      </SettingsGroup>
      {deleting && <DeleteAccountModal user={user} onClose={() => setDeleting(false)} />}
    </>
  );
}
