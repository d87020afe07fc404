import { SECOND } from '@tallyho/rules/time';

// The server answers only once the mail server has, which can take longer than other calls are given.
export const WHILE_MAILING = { timeout: 30 * SECOND };

export const accountService = (api) => ({
  sendSignInCode: (email) => api.post('/auth/code', { email }, WHILE_MAILING),
  signIn: (credentials) => api.post('/auth/login', credentials),
  signOut: () => api.post('/auth/logout', undefined, { timeout: 4 * SECOND }),
  signOutEverywhere: () => api.post('/auth/logout-everywhere'),
  get: () => api.get('/me'),
  update: (changes) => api.patch('/me', changes),
  sendConfirmationCode: () => api.post('/me/code', undefined, WHILE_MAILING),
  setPassword: (change) => api.put('/me/password', { ...change, renewToken: true }),
  holdings: () => api.get('/me/holdings'),
  remove: (proof) => api.delete('/me', proof, { timeout: 120 * SECOND }),
});
