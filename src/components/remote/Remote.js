import { useNavigation } from '@react-navigation/native';
import { roundHandedIn } from '@tallyho/rules/cues';
import { applyCommand, relocate, showOf } from '@tallyho/rules/presentation';
import { visibleSlide } from '@tallyho/rules/slides';
import { useMemo, useState } from 'react';
import { useDriving } from '../../hooks/useDriving.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useReadingPlace } from '../../hooks/useReadingPlace.js';
import { Miniature } from '../slides/Miniature.js';
import { CurrentCard } from './CurrentCard.js';
import { Dock, ReadingDock } from './Dock.js';
import { NextCard } from './NextCard.js';
import { OpenPointsModal } from './OpenPointsModal.js';
import { Prompts } from './Prompts.js';
import { RemoteFrame } from './RemoteFrame.js';
import { RemoteModals } from './RemoteModals.js';
import { SheetsMarked } from './SheetsMarked.js';
import { StepButtons } from './StepButtons.js';

const NARROW = 380;
const SERVER_ONLY_KINDS = ['league', 'results'];

const canDrawHere = (slide) => !SERVER_ONLY_KINDS.includes(slide.kind);

function badgeOf({ connection, displays }, width) {
  if (displays > 1) return { badge: `${displays} displays` };
  if (displays === 1) return { badge: width < NARROW ? 'Connected' : 'Display connected' };
  if (displays === 0) return { badge: 'No display', badgeTone: 'live' };
  return connection === 'offline' ? { badge: 'No network', badgeTone: 'live' } : { badge: 'Connecting' };
}

/** `remote` is from `useRemote`. While the host is `reading`, the same buttons turn the deck on this phone alone. */
export function Remote({ event, entries, rankings, remote }) {
  const navigation = useNavigation();
  const { width, fontScale } = useLayout();
  const show = useMemo(() => showOf(event, entries), [event, entries]);
  const [modal, open] = useState(null);
  const [reading, moveReading] = useReadingPlace(event.id);

  const room = useDriving(show, entries, remote);
  const read = (command) => moveReading((at) => applyCommand(show, relocate(show, at ?? room.state), command));
  const state = reading ? relocate(show, reading) : room.state;
  const next = applyCommand(show, state, { cmd: 'next' });
  const isLast = next.slideIndex === state.slideIndex && next.standingsPage === state.standingsPage;
  const canStep = Boolean(reading) || remote.canDrive;

  function openScoring(round = roundHandedIn(show, state)) {
    const place = { eventId: event.id, ...(round && { round: round.index + 1 }) };
    navigation.navigate('Scoring', place, { pop: true, merge: true });
  }

  const actions = {
    open,
    openScoring,
    send: reading ? read : room.drive,
    startReading: () => read({ cmd: 'jump', slideIndex: state.slideIndex }),
    presentHere: () => navigation.navigate('Present', { eventId: event.id }),
  };

  const [own, coming] = [state, next].map((at) => visibleSlide(show, { ...at, blanked: false }));
  // The server's slide is what the room sees: it has the league's table, and none of this phone's unsent marks.
  const isOnScreen = !reading && !remote.isOffline && remote.slide?.key === own.key;
  const slide = isOnScreen ? remote.slide : own;

  function stopReading(isToBeShown) {
    if (isToBeShown) room.drive({ cmd: 'jump', slideIndex: state.slideIndex });
    moveReading(() => null);
  }

  return (
    <>
      <RemoteFrame
        {...badgeOf(remote, width / fontScale)}
        actions={[
          { icon: 'checkbox-marked-outline', label: 'Scoring', onPress: () => openScoring() },
          { icon: 'dots-horizontal', label: 'More', onPress: () => open('more') },
        ]}
        dock={
          reading ? (
            <ReadingDock canShow={remote.canDrive} onJump={() => open('jump')} onStop={stopReading} />
          ) : (
            <Dock show={show} state={state} remote={remote} actions={actions} />
          )
        }
        nextMiniature={!isLast && canDrawHere(coming) && <Miniature aria-hidden slide={coming} />}
        slideKey={slide.key}
        isUrgent={!reading && (remote.isOffline || remote.isControlBusy)}
        steps={<StepButtons disabled={!canStep} isLast={isLast} isPrivate={Boolean(reading)} send={actions.send} />}
        next={
          <NextCard
            {...{ show, state, next, isLast }}
            onCountdown={!reading && remote.canDrive && (() => open('countdown'))}
          />
        }
      >
        {!reading && <Prompts {...{ show, state, next, remote, actions }} />}
        <CurrentCard
          {...{ show, state, slide, isOnScreen, remote }}
          canDraw={isOnScreen || canDrawHere(slide)}
          isReading={Boolean(reading)}
        >
          {!reading && <SheetsMarked {...{ show, state, rankings }} onPress={openScoring} />}
        </CurrentCard>
      </RemoteFrame>
      {modal && <RemoteModals {...{ modal, show, state, remote, actions }} />}
      {room.held && <OpenPointsModal event={event} held={room.held} actions={actions} />}
    </>
  );
}
