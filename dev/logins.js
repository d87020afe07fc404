export const ORGANIZER = {
  email: 'organizer@tallyho.test',
  password: 'last-orders-please',
  displayName: 'Test organizer',
};
export const CO_HOST = { email: 'cohost@tallyho.test', password: 'pens-down-everyone', displayName: 'Test co-host' };
