import { openRooms } from './rooms.js';

export default async function socketRoutes(app, deps) {
  const rooms = openRooms(deps);
  app.addHook('preClose', rooms.close);

  // Public, since a browser's socket cannot carry a header: each shows its code or token once it is open.
  app.get(
    '/ws/present',
    { websocket: true, config: { access: 'public' }, schema: { summary: "An event's displays, remotes and scorers" } },
    (socket, request) => rooms.connect(socket, request.query),
  );
}
