import { useDisplays, useUnpairDisplay } from '../../hooks/useDisplays.js';
import { useAsk, useAttempt } from '../../hooks/useOverlays.js';
import { colors } from '../../theme.js';
import { AppText, Button, EmptyState, IconDisc, ModalFrame, QueryState, Row, Stack } from '../base/index.js';

const UNPAIR = {
  title: 'Unpair this display?',
  message: 'It leaves the quiz and shows a new pairing code.',
  icon: 'link-off',
  danger: true,
  confirm: 'Unpair',
};

function DisplayRow({ display }) {
  const { code, connected } = display;
  const ask = useAsk();
  const attempt = useAttempt();
  const unpair = useUnpairDisplay();
  const confirmUnpair = async () => (await ask(UNPAIR)) && attempt(() => unpair.mutateAsync(display));
  return (
    <Row gap={10}>
      <IconDisc name={connected ? 'television' : 'television-off'} color={connected ? colors.primary : colors.danger} />
      <Stack fill gap={0}>
        <AppText variant="strong">{code}</AppText>
        <AppText variant="caption">{connected ? 'Connected' : 'Offline'}</AppText>
      </Stack>
      <Button
        variant="warning"
        title="Unpair"
        label={`Unpair ${code}`}
        busy={unpair.isPending}
        onPress={confirmUnpair}
      />
    </Row>
  );
}

export function DisplaysModal({ eventId, connected, onPair, onClose }) {
  const displays = useDisplays(eventId, connected);
  return (
    <ModalFrame
      title="Displays"
      footer={<Button icon="plus" title="Pair a display" onPress={onPair} />}
      onClose={onClose}
    >
      <QueryState plain query={displays}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState plain icon="television-off" title="No display is paired" />
          ) : (
            items.map((display) => <DisplayRow key={display.id} display={display} />)
          )
        }
      </QueryState>
    </ModalFrame>
  );
}
