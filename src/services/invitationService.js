import { WHILE_MAILING } from './accountService.js';

export const invitationService = (api) => ({
  listForEvent: (eventId) => api.get(`/events/${eventId}/invitations`),
  listSent: (query) => api.get('/invitations/sent', { query }),
  listReceived: () => api.get('/invitations'),
  invite: ({ eventId, email }) => api.post(`/events/${eventId}/invitations`, { email }, WHILE_MAILING),
  revoke: ({ eventId, id }) => api.delete(`/events/${eventId}/invitations/${id}`),
  accept: ({ id }) => api.post(`/invitations/${id}/accept`),
  decline: ({ id }) => api.delete(`/invitations/${id}`),
});
