import { forAnyone } from '../core/routeOptions.js';
import { openRooms } from './rooms.js';

const OPTIONS = {
  // A browser's socket cannot carry a header, so each shows its code or token once it is open.
  ...forAnyone("An event's displays, remotes and scorers"),
  websocket: true,
  // An upgrade sends none of Helmet's headers, yet would hold them for as long as its socket is open.
  helmet: false,
};

export default async function socketRoutes(app, deps) {
  const rooms = openRooms(deps);
  app.addHook('preClose', rooms.close);
  app.get('/ws/present', OPTIONS, (socket, request) => rooms.connect(socket, request.query));
}
