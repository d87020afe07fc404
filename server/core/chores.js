/** Runs `chore(deps)` at each interval until the app closes. One that fails is logged, and waits for its next turn. */
export function repeatChore(app, deps, chore, interval) {
  const report = ({ code }) => deps.log.warn({ code, chore: chore.name }, 'A chore failed');
  const timer = setInterval(() => chore(deps).catch(report), interval).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
