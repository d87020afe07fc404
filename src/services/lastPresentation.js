const STORAGE_KEY = 'tallyho.presentation';

/**
 * Where this device last was in a presentation: `{eventId, state, roomSeq}`. `roomSeq` is the last `seq` that it had
 * from the server. One night is presented at a time, so one is kept.
 */
export const lastPresentation = (storage) => ({
  read: async () => JSON.parse(await storage.getItem(STORAGE_KEY)),
  // Full storage must not stop the show.
  write: (last) => storage.setItem(STORAGE_KEY, JSON.stringify(last)).catch(() => {}),
});
