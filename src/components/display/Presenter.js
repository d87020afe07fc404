import { canReveal } from '@tallyho/rules/presentation';
import { visibleSlide } from '@tallyho/rules/slides';
import { useMemo, useState } from 'react';
import { useFullScreen } from '../../hooks/useFullScreen.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLocalPresentation } from '../../hooks/useLocalPresentation.js';
import { useLocalShow } from '../../hooks/useLocalShow.js';
import { usePresenterKeys } from '../../hooks/usePresenterKeys.js';
import { HandBackOffer } from './HandBackOffer.js';
import { MissingSheetsModal } from './MissingSheetsModal.js';
import { PresenterControls } from './PresenterControls.js';
import { PresenterMenu } from './PresenterMenu.js';
import { ShowFrame } from './ShowFrame.js';

/** A tap within this share of the screen, from the left, goes back. */
const BACK_ZONE = 0.25;

/** The show, driven on the device that shows it. `night` is from `useNight`, and `last` from `useLastPresentation`. */
export function Presenter({ night, last, onHandBack, onLeave }) {
  const show = useLocalShow(night.event, night.entries);
  const { state, send, missing, decide } = useLocalPresentation(show, last);
  const slide = useMemo(() => visibleSlide(show, state), [show, state]);
  const [menu, setMenu] = useState(null);
  const fullScreen = useFullScreen();
  useKeepAwake();

  const actions = {
    ...Object.fromEntries(['next', 'back', 'reveal', 'standings', 'blank'].map((cmd) => [cmd, () => send({ cmd })])),
    fullScreen: fullScreen.button.onPress,
  };
  // A host across the room has only the clicker to answer with.
  const answers = { next: () => decide(true), back: () => decide(false) };
  usePresenterKeys(missing.length > 0 ? answers : menu ? {} : actions);

  return (
    <>
      <ShowFrame
        slide={slide}
        countdown={state.countdown}
        tapsDrive
        onTap={(across) => (across < BACK_ZONE ? actions.back() : actions.next())}
        notice={<HandBackOffer online={night.online} onHandBack={onHandBack} />}
        controls={
          <PresenterControls
            state={state}
            actions={actions}
            canReveal={canReveal(show.deck[state.slideIndex]) && !state.revealed}
            fullScreen={fullScreen}
            onMore={() => setMenu('more')}
            onLeave={onLeave}
          />
        }
      />
      {missing.length > 0 && <MissingSheetsModal missing={missing} onAnswer={decide} />}
      <PresenterMenu {...{ menu, setMenu, show, state, send }} onHandBack={night.online && onHandBack} />
    </>
  );
}
