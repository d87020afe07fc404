import { useLinkProps } from '@react-navigation/native';
import { openWindow } from '../services/device/windows.js';

/** Opens an event's scoring beside the slides where the device has windows, and over them where it has not. */
export function useOpenScoring(eventId) {
  const { href, onPress } = useLinkProps({ screen: 'Scoring', params: { eventId } });
  return { inNewWindow: Boolean(openWindow), open: () => (openWindow ? openWindow(href) : onPress()) };
}
