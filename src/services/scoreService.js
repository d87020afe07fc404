import { SECOND } from '@tallyho/rules/time';

const SCORES_PATIENCE = 15 * SECOND;
const batchPatience = (edits) => 5 * SECOND + 30 * edits.length;

export const scoreService = (api) => ({
  send: (eventId, edits, deviceId) =>
    api.post(`/events/${eventId}/scores`, { edits, deviceId }, { timeout: batchPatience(edits) }),
  since: (eventId, since) => api.get(`/events/${eventId}/scores`, { query: { since }, timeout: SCORES_PATIENCE }),
  history: (eventId, query) => api.get(`/events/${eventId}/history`, { query }),
  correct: (eventId, edits) => api.post(`/events/${eventId}/score-corrections`, { edits }),
  eventsWithHeld: () => api.get('/held-edits'),
  held: (eventId) => api.get(`/events/${eventId}/held-edits`),
  applyHeld: (eventId, choice) => api.post(`/events/${eventId}/held-edits/apply`, choice),
  discardHeld: (eventId, choice) => api.post(`/events/${eventId}/held-edits/discard`, choice),
});
