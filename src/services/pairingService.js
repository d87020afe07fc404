export const pairingService = (api) => ({
  start: () => api.post('/pairings'),
  poll: (secret) => api.post('/pairings/poll', { secret }),
  end: (secret) => api.post('/pairings/end', { secret }),
  claim: ({ eventId, code }) => api.post(`/events/${eventId}/displays`, { code }),
  listDisplays: (eventId) => api.get(`/events/${eventId}/displays`),
  unpair: ({ eventId, id }) => api.delete(`/events/${eventId}/displays/${id}`),
});
