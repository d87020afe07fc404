export const teamService = (api) => ({
  list: (query) => api.get('/teams', { query }),
  create: (team) => api.post('/teams', team),
});
