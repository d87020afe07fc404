import { STATUS_LABELS } from '@tallyho/rules/eventStates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEventActions } from '../../hooks/useEventActions.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStatusSteps } from '../../hooks/useStatusSteps.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { Button, Card, MenuModal, MenuRow, PageFrame, Row, Stack } from '../base/index.js';
import { PrintModal } from '../print/PrintModal.js';
import { SyncBanner } from '../sync/SyncBanner.js';
import { ElsewhereModal } from './ElsewhereModal.js';
import { RepeatEventModal } from './RepeatEventModal.js';
import { StatusCard } from './StatusCard.js';

const MODALS = { print: PrintModal, repeat: RepeatEventModal, elsewhere: ElsewhereModal };

/** An event's status and actions around its tabs. The lesser actions are beside them when wide, else behind More. */
export function EventHub({ event, children }) {
  const { isWide } = useLayout();
  const steps = useStatusSteps(event.id);
  const [modal, setModal] = useState(null);
  const { main, more } = useEventActions(event, { moveTo: steps.moveTo, openModal: setModal });
  const Modal = MODALS[modal];
  const actionsLead = event.status === 'live' || event.status === 'completed' || event.role === 'coHost';
  const close = () => setModal(null);

  // Shown at the top, each check-in's passing line would move the regulars under the host's finger.
  const { online, pendingCount } = useSyncStatus(event.id);
  const isSending = online && pendingCount > 0;
  const banner = <SyncBanner eventId={event.id} />;

  return (
    <PageFrame
      title={event.title}
      badge={STATUS_LABELS[event.status]}
      badgeTone={event.status === 'live' ? 'live' : 'accent'}
      actions={[!isWide && { icon: 'dots-horizontal', label: 'More', onPress: () => setModal('more') }]}
      footer={isSending && banner}
    >
      {!isSending && banner}
      <View style={[styles.columns, isWide && styles.sideBySide]}>
        <Stack style={isWide && styles.side}>
          <StatusCard event={event} steps={steps}>
            {main.length > 0 && (
              <Row wrap>
                {main.map(({ label, ...action }, place) => (
                  <Button
                    key={label}
                    fill
                    variant={actionsLead ? ['primary', 'accent'][place] : 'quiet'}
                    title={label}
                    {...action}
                  />
                ))}
              </Row>
            )}
          </StatusCard>
          {isWide && (
            <Card style={styles.menu}>
              {more.map((action) => (
                <MenuRow key={action.label} {...action} />
              ))}
            </Card>
          )}
        </Stack>
        <Stack fill={isWide}>{children}</Stack>
      </View>
      {modal === 'more' && <MenuModal title={event.title} items={more} onClose={close} />}
      {Modal && <Modal event={event} onClose={close} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 10 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  side: { width: '36%', minWidth: 320 },
  menu: { gap: 0, paddingVertical: 8 },
});
