import { useNavigation } from '@react-navigation/native';
import { roundHandedIn } from '@tallyho/rules/cues';
import { relocate, showOf } from '@tallyho/rules/presentation';
import { useMemo, useState } from 'react';
import { useLayout } from '../../hooks/useLayout.js';
import { useReadingPlace } from '../../hooks/useReadingPlace.js';
import { PageFrame } from '../base/index.js';
import { RemoteDesk } from './RemoteDesk.js';

const NARROW = 380;

function badgeOf({ connection, displays }, width) {
  if (displays > 1) return { badge: `${displays} displays` };
  if (displays === 1) return { badge: width < NARROW ? 'Connected' : 'Display connected' };
  if (displays === 0) return { badge: 'No display', badgeTone: 'live' };
  return connection === 'offline' ? { badge: 'No network', badgeTone: 'live' } : { badge: 'Connecting' };
}

/** The remote's frame, which a change of slide does not draw again. `remote` is from `useRemote`. */
export function Remote({ event, entries, rankings, remote }) {
  const navigation = useNavigation();
  const { width } = useLayout();
  const show = useMemo(() => showOf(event, entries), [event, entries]);
  const [modal, open] = useState(null);
  const [reading] = useReadingPlace(event.id);

  function roundToMark() {
    const state = reading ?? remote.control.store.getState().state;
    return state && roundHandedIn(show, relocate(show, state));
  }

  function openScoring(round = roundToMark()) {
    const place = { eventId: event.id, ...(round && { round: round.index + 1 }) };
    navigation.navigate('Scoring', place, { pop: true, merge: true });
  }

  const actions = [
    { icon: 'checkbox-marked-outline', label: 'Scoring', onPress: () => openScoring() },
    { icon: 'dots-horizontal', label: 'More', onPress: () => open('more') },
  ];
  return (
    <PageFrame tight scroll={false} title="Remote" actions={actions} {...badgeOf(remote, width)}>
      <RemoteDesk {...{ show, entries, rankings, remote, modal, open, openScoring }} />
    </PageFrame>
  );
}
