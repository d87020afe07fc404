import { MINUTE } from '@tallyho/rules/time';

export const mediaService = (api) => ({
  /** Gives `{imageKey, imageUrl}`. */
  upload: (formData) => api.post('/media', formData, { timeout: MINUTE }),
});
