export const leagueService = (api) => ({
  list: (query) => api.get('/leagues', { query }),
  get: (id) => api.get(`/leagues/${id}`),
  standings: (id) => api.get(`/leagues/${id}/standings`),
  race: (id) => api.get(`/leagues/${id}/race`),
  teamNights: (id, teamId) => api.get(`/leagues/${id}/teams/${teamId}/nights`),
  create: (league) => api.post('/leagues', league),
  update: ({ id, ...changes }) => api.patch(`/leagues/${id}`, changes),
  remove: (id) => api.delete(`/leagues/${id}`),
});
