import { setStringAsync } from 'expo-clipboard';

/** Gives whether the text was copied: a browser may refuse. */
export const copyText = (text) => setStringAsync(text);
