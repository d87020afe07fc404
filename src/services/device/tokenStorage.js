import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

/** The keychain on phones. It has no web version, so browsers use their own storage. Keys match `[\w.-]+`. */
export const tokenStorage =
  Platform.OS === 'web'
    ? AsyncStorage
    : {
        // Android can lose the key that a token was sealed with. That must lead to signing in, not to a blank screen.
        getItem: (key) => SecureStore.getItemAsync(key).catch(() => null),
        setItem: (key, value) => SecureStore.setItemAsync(key, value),
        removeItem: (key) => SecureStore.deleteItemAsync(key),
      };
