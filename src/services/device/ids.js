import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A random UUID. `randomUUID` would do, but browsers withhold it over plain http. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
