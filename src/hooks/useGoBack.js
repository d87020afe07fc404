import { useNavigation } from '@react-navigation/native';
import { useIsSignedIn } from './useServices.js';

/** Gives a way off a screen. One that was opened by its address has nothing behind it, and leads to the start. */
export function useGoBack() {
  const navigation = useNavigation();
  const start = useIsSignedIn() ? 'Home' : 'SignIn';
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace(start));
}
