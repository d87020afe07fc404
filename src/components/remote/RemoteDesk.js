import { useNavigation } from '@react-navigation/native';
import { applyCommand, relocate } from '@tallyho/rules/presentation';
import { visibleSlide } from '@tallyho/rules/slides';
import { useStore } from 'zustand';
import { useDriving } from '../../hooks/useDriving.js';
import { useReadingPlace } from '../../hooks/useReadingPlace.js';
import { Miniature } from '../slides/Miniature.js';
import { CurrentCard } from './CurrentCard.js';
import { DeskLayout } from './DeskLayout.js';
import { Dock, ReadingDock } from './Dock.js';
import { NextCard } from './NextCard.js';
import { OpenPointsModal } from './OpenPointsModal.js';
import { Prompts } from './Prompts.js';
import { RemoteModals } from './RemoteModals.js';
import { SheetsMarked } from './SheetsMarked.js';
import { StepButtons } from './StepButtons.js';

const SERVER_ONLY_KINDS = ['league', 'results'];

const canDrawHere = (slide) => !SERVER_ONLY_KINDS.includes(slide.kind);

/** All that changes with the slide. While the host is `reading`, the same buttons turn the deck on this phone alone. */
export function RemoteDesk({ show, entries, rankings, remote: link, modal, open, openScoring }) {
  const { event } = show;
  const remote = { ...useStore(link.control.store), ...link };
  const navigation = useNavigation();
  const [reading, moveReading] = useReadingPlace(event.id);

  const room = useDriving(show, entries, remote);
  const read = (command) => moveReading((at) => applyCommand(show, relocate(show, at ?? room.state), command));
  const state = reading ? relocate(show, reading) : room.state;
  const next = applyCommand(show, state, { cmd: 'next' });
  const isLast = next.slideIndex === state.slideIndex && next.standingsPage === state.standingsPage;
  const canStep = Boolean(reading) || remote.canDrive;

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
      <DeskLayout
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
      </DeskLayout>
      {modal && <RemoteModals {...{ modal, show, state, remote, actions }} />}
      {room.held && <OpenPointsModal event={event} held={room.held} actions={actions} />}
    </>
  );
}
