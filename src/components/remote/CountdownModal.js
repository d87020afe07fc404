import { countOf } from '@tallyho/rules/text';
import { AppText, Button, Columns, ModalFrame } from '../base/index.js';

const LENGTHS = [10, 20, 30, 45, 60, 120, 180, 300, 600, 900];

const inWords = (seconds) => (seconds < 60 ? countOf(seconds, 'second') : countOf(seconds / 60, 'minute'));

export function CountdownModal({ state, send, onClose }) {
  function start(seconds) {
    onClose();
    send({ cmd: 'countdown', seconds });
  }

  return (
    <ModalFrame title="Countdown" onClose={onClose}>
      <AppText variant="caption">The room sees it until you move to another slide.</AppText>
      <Columns count={2} gap={8}>
        {LENGTHS.map((seconds) => (
          <Button key={seconds} variant="quiet" title={inWords(seconds)} onPress={() => start(seconds)} />
        ))}
      </Columns>
      {state.countdown && (
        <Button variant="warning" icon="timer-off-outline" title="Stop the countdown" onPress={() => start(0)} />
      )}
    </ModalFrame>
  );
}
