import { useState } from 'react';
import { Button } from '../base/index.js';
import { ShowNotice } from './ShowNotice.js';

/** Shown when a lost network returns. Once turned down it stays away, however often the Wi-Fi comes and goes. */
export function HandBackOffer({ online, onHandBack }) {
  const [wasOffline, setWasOffline] = useState(false);
  const [declined, setDeclined] = useState(false);
  if (!online && !wasOffline) setWasOffline(true);
  if (!online || !wasOffline || declined) return null;
  return (
    <ShowNotice icon="wifi" text="The network is back">
      <Button title="Hand back to the TV" icon="television" onPress={onHandBack} />
      <Button variant="quiet" title="Stay here" onPress={() => setDeclined(true)} />
    </ShowNotice>
  );
}
