import { openRooms } from './rooms.js';

export default async function socketRoutes(app, deps) {
  const rooms = openRooms(deps);
  app.addHook('preClose', rooms.close);

  // Public, since a browser's socket cannot carry a header: each shows its code or token once it is open.
  app.get(
    '/ws/present',
    {
      websocket: true,
      // An upgrade sends none of Helmet's headers, yet would hold them for as long as its socket is open.
      helmet: false,
      config: { access: 'public' },
      schema: { summary: "An event's displays, remotes and scorers" },
    },
    (socket, request) => rooms.connect(socket, request.query),
  );
}
