import { apiCaller } from './client.js';

/** Has `host` invite `friend` to an event. Gives a caller with the event's token, and its `invitation`. */
export async function addCoHost(host, friend, eventId) {
  const invitation = await host.post(`/events/${eventId}/invitations`, { email: friend.user.email });
  const { token } = await friend.post(`/invitations/${invitation.id}/accept`);
  return { ...apiCaller(friend.url, token), user: friend.user, invitation };
}
