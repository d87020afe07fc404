import { LONGEST_SILENCE } from '@tallyho/rules/sockets';

export const PONG = JSON.stringify({ type: 'pong' });

/**
 * Drops a socket that falls silent, or that keeps sending but has stopped reading. Gives `heard()`, to call for each
 * sign of life.
 */
export function watchSocket(socket, isAdmitted) {
  let wasNudged = false;
  let unansweredProbes = 0;

  // A browser slows the timers of a hidden tab, but still lets it answer a message.
  const silence = setTimeout(() => {
    if (wasNudged) return socket.terminate();
    wasNudged = true;
    silence.refresh();
    if (isAdmitted()) socket.send(PONG);
  }, LONGEST_SILENCE / 2);

  // Only a client that reads can answer the protocol's own ping.
  const probe = setInterval(() => {
    if (unansweredProbes === 2) return socket.terminate();
    unansweredProbes += 1;
    socket.ping();
  }, LONGEST_SILENCE / 2);

  socket.on('pong', () => (unansweredProbes = 0));
  socket.on('close', () => {
    clearTimeout(silence);
    clearInterval(probe);
  });

  return function heard() {
    wasNudged = false;
    silence.refresh();
  };
}
