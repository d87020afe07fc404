import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { Button, Columns } from '../base/index.js';

const ROOM_FOR_TWO = 240;

const Tool = ({ on, ...button }) => <Button variant={on ? 'accent' : 'quiet'} style={styles.tool} {...button} />;

/** Takes plain values, so that most moves of the deck leave it alone. `revealedAt` is the slide to hide again, if any. */
export const Tools = memo(function Tools({ hasAnswer, revealedAt, hasStandings, blanked, disabled, send, open }) {
  const { width, fontScale } = useLayout();
  const revealed = revealedAt !== null;
  return (
    <Columns count={width / fontScale < ROOM_FOR_TWO ? 1 : 2}>
      <Tool
        on={revealed}
        icon={revealed ? 'eye-off' : 'eye'}
        title={revealed ? 'Hide answer' : 'Reveal answer'}
        disabled={disabled || !hasAnswer}
        onPress={() => send(revealed ? { cmd: 'jump', slideIndex: revealedAt } : { cmd: 'reveal' })}
      />
      <Tool
        on={hasStandings}
        icon="podium"
        title={hasStandings ? 'Hide standings' : 'Show standings'}
        disabled={disabled}
        onPress={() => send({ cmd: 'standings' })}
      />
      <Tool icon="view-grid" title="Jump to slide" disabled={disabled} onPress={() => open('jump')} />
      <Tool
        on={blanked}
        icon={blanked ? 'television' : 'television-off'}
        title={blanked ? 'Show screen' : 'Blank screen'}
        disabled={disabled}
        onPress={() => send({ cmd: 'blank' })}
      />
    </Columns>
  );
});

const styles = StyleSheet.create({
  tool: { flexGrow: 1, minHeight: 54, paddingHorizontal: 8 },
});
