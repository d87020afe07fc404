import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText, MenuRow, ModalFrame } from '../base/index.js';

/** The events that keep one question, or several, from being deleted, each a link. */
export function BlockedDeleteModal({ isOne, events, onClose }) {
  const navigation = useNavigation();

  function open(eventId) {
    onClose();
    navigation.navigate('Event', { eventId });
  }

  return (
    <ModalFrame title={isOne ? 'This question is in use' : 'Some of these are in use'} onClose={onClose}>
      <AppText role="alert">Nothing was deleted. First take {isOne ? 'it' : 'them'} out of:</AppText>
      <View>
        {events.map((event) => (
          <MenuRow
            key={event.id}
            role="link"
            icon="calendar-arrow-right"
            label={event.title}
            hint="Open the event"
            onPress={() => open(event.id)}
          />
        ))}
      </View>
    </ModalFrame>
  );
}
