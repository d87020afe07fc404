import { SECOND } from '@tallyho/rules/time';
import { createStore } from 'zustand/vanilla';

const HUNG_AFTER = 4 * SECOND;

/** A failure that says nothing about what was sent, so that sending it again may work. */
export const isPassing = ({ status }) => status === 0 || status === 408 || status === 429 || status >= 500;

/** Whether the server answers, judged by real calls: pub Wi-Fi often shows full bars and leads nowhere. */
export function createConnection() {
  const store = createStore(() => ({ online: true }));
  const setOnline = (online) => online !== store.getState().online && store.setState({ online });
  let answers = 0;

  /** Awaits a call, and draws conclusions from how it goes. */
  async function watch(call) {
    const answersBefore = answers;
    // A call left hanging by an outage says nothing once another has got through.
    const giveUp = () => answers === answersBefore && setOnline(false);
    const timer = setTimeout(giveUp, HUNG_AFTER);
    const failure = await call.then(
      () => null,
      (error) => error,
    );
    clearTimeout(timer);
    if (failure && isPassing(failure)) giveUp();
    else {
      answers += 1;
      setOnline(true);
    }
    return call;
  }

  return { store, watch };
}
