import { useNavigation } from '@react-navigation/native';
import { formatStart } from '@tallyho/rules/dates';
import { STATUS_LABELS, canChangeRounds } from '@tallyho/rules/eventStates';
import { View } from 'react-native';
import { AppText, MenuRow, ModalFrame } from '../base/index.js';

function wayOut({ status }, them) {
  if (canChangeRounds(status)) return `take ${them} out`;
  return status === 'cancelled' ? 'delete the event' : 'complete the event';
}

/** The events that keep one question, or several, from being deleted, each a link. */
export function BlockedDeleteModal({ isOne, events, onClose }) {
  const navigation = useNavigation();
  const them = isOne ? 'it' : 'them';

  function open(eventId) {
    onClose();
    navigation.navigate('Event', { eventId });
  }

  return (
    <ModalFrame title={isOne ? 'This question is in use' : 'Some of these are in use'} onClose={onClose}>
      <AppText role="alert">Nothing was deleted. First free {them} from:</AppText>
      <View>
        {events.map((event) => (
          <MenuRow
            key={event.id}
            role="link"
            icon="calendar-arrow-right"
            label={event.title}
            hint={`${formatStart(event)} · ${event.venueName}\n${STATUS_LABELS[event.status]}: ${wayOut(event, them)}`}
            onPress={() => open(event.id)}
          />
        ))}
      </View>
    </ModalFrame>
  );
}
