import { useNavigation } from '@react-navigation/native';
import { useUser } from './useServices.js';

/** Gives a way off a screen. One that was opened by its address has nothing behind it, and leads to the start. */
export function useGoBack() {
  const navigation = useNavigation();
  const start = useUser() ? 'Home' : 'SignIn';
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace(start));
}
