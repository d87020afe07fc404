import { useNavigation } from '@react-navigation/native';
import { applyCommand, relocate, showOf } from '@tallyho/rules/presentation';
import { useMemo, useState } from 'react';
import { useDriving } from '../../hooks/useDriving.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useAsk } from '../../hooks/useOverlays.js';
import { CurrentCard } from './CurrentCard.js';
import { Dock, ReadingDock } from './Dock.js';
import { NextCard } from './NextCard.js';
import { Prompts } from './Prompts.js';
import { RemoteFrame } from './RemoteFrame.js';
import { RemoteModals } from './RemoteModals.js';
import { SheetsMarked } from './SheetsMarked.js';
import { StepButtons } from './StepButtons.js';
import { askAboutOpenPoints } from './askAboutOpenPoints.js';

const NARROW = 380;

function badgeOf({ connection, displays }, width) {
  if (displays > 1) return { badge: `${displays} displays` };
  if (displays === 1) return { badge: width < NARROW ? 'Connected' : 'Display connected' };
  if (displays === 0) return { badge: 'No display', badgeTone: 'live' };
  return connection === 'offline' ? { badge: 'No network', badgeTone: 'live' } : { badge: 'Connecting' };
}

/** `remote` is from `useRemote`. While the host is `reading`, the same buttons turn the deck on this phone alone. */
export function Remote({ event, entries, rankings, remote }) {
  const navigation = useNavigation();
  const ask = useAsk();
  const { width } = useLayout();
  const show = useMemo(() => showOf(event, entries), [event, entries]);
  const [modal, open] = useState(null);
  const [reading, setReading] = useState(null);
  const openScoring = () => navigation.navigate('Scoring', { eventId: event.id }, { pop: true });

  const room = useDriving(show, remote, async (points) => {
    const answer = await askAboutOpenPoints(ask, event, points);
    if (answer === 'scoring') openScoring();
    else if (answer === 'noShows' || answer === 'tieBreak') open(answer);
    return answer === 'show';
  });

  const read = (command) => setReading((at) => applyCommand(show, relocate(show, at ?? room.state), command));
  const state = reading ? relocate(show, reading) : room.state;
  const next = applyCommand(show, state, { cmd: 'next' });
  const canStep = Boolean(reading) || remote.canDrive;
  const actions = {
    open,
    send: reading ? read : room.drive,
    startReading: () => read({ cmd: 'jump', slideIndex: state.slideIndex }),
    presentHere: () => navigation.navigate('Present', { eventId: event.id }),
  };

  function stopReading(isToBeShown) {
    if (isToBeShown) room.drive({ cmd: 'jump', slideIndex: state.slideIndex });
    setReading(null);
  }

  return (
    <>
      <RemoteFrame
        {...badgeOf(remote, width)}
        actions={[
          { icon: 'checkbox-marked-outline', label: 'Scoring', onPress: openScoring },
          { icon: 'dots-horizontal', label: 'More', onPress: () => open('more') },
        ]}
        dock={
          reading ? (
            <ReadingDock canShow={remote.canDrive} onJump={() => open('jump')} onStop={stopReading} />
          ) : (
            <Dock show={show} state={state} remote={remote} actions={actions} />
          )
        }
        isUrgent={!reading && (remote.isOffline || remote.isControlBusy)}
        steps={<StepButtons disabled={!canStep} isPrivate={Boolean(reading)} send={actions.send} />}
        next={
          <NextCard {...{ show, state, next }} onCountdown={!reading && remote.canDrive && (() => open('countdown'))} />
        }
      >
        {!reading && <Prompts {...{ show, state, next, remote, actions }} />}
        <CurrentCard {...{ show, state, remote }} isReading={Boolean(reading)}>
          {!reading && <SheetsMarked {...{ show, state, rankings }} onPress={openScoring} />}
        </CurrentCard>
      </RemoteFrame>
      <RemoteModals {...{ modal, show, state, remote, actions }} />
    </>
  );
}
