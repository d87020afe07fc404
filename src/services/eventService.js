export const eventService = (api) => ({
  list: (query) => api.get('/events', { query }),
  create: (event) => api.post('/events', event),
  update: (eventId, changes) => api.patch(`/events/${eventId}`, changes),
  remove: (eventId) => api.delete(`/events/${eventId}`),
  copy: (eventId, fields) => api.post(`/events/${eventId}/copies`, fields),
  repeats: (eventId) => api.get(`/events/${eventId}/repeats`),
  rankings: (eventId) => api.get(`/events/${eventId}/rankings`),
  venues: () => api.get('/venues'),
  changeStatus: (eventId, step) => api.post(`/events/${eventId}/status`, step),
  addTeam: (eventId, team) => api.post(`/events/${eventId}/teams`, team),
  seatTeam: (eventId, { teamId, tableLabel }) => api.patch(`/events/${eventId}/teams/${teamId}`, { tableLabel }),
  removeTeam: (eventId, teamId) => api.delete(`/events/${eventId}/teams/${teamId}`),
});
