export const rankingService = (api) => ({
  list: (eventId) => api.get(`/events/${eventId}/rankings`),
});
