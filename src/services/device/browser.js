import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

/** Phones show the page inside the app. In a browser that library would open a small pop-up, where a tab is better. */
export const openPage = (url) => (Platform.OS === 'web' ? Linking.openURL(url) : openBrowserAsync(url));
