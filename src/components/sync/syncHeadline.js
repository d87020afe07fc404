import { countOf } from '@tallyho/rules/text';

function connectionLine({ online, pendingCount }) {
  const pending = countOf(pendingCount, 'pending change');
  if (online) return pendingCount > 0 && { tone: 'warning', icon: 'cloud-upload-outline', text: `Sending ${pending}` };
  return { tone: 'offline', icon: 'cloud-off-outline', text: pendingCount > 0 ? `Offline · ${pending}` : 'Offline' };
}

/** `{tone, icon, text, more}`: the most pressing thing to say, and whether the details hold `more`. */
export function syncHeadline(status) {
  const { storageFull, rejected, blocked, clashCount, heldCount, pendingCount } = status;
  const line = (count, tone, icon, text) => count > 0 && { tone, icon, text };
  const unsent = pendingCount > 0 ? ` · ${pendingCount} pending` : '';
  const [first, second] = [
    storageFull && { tone: 'danger', icon: 'content-save-alert-outline', text: `Storage is full${unsent}` },
    connectionLine(status),
    line(rejected.length, 'danger', 'alert-circle', `${countOf(rejected.length, 'change')} rejected`),
    line(blocked.length, 'danger', 'alert-circle', `${countOf(blocked.length, 'change')} can’t be sent`),
    line(clashCount, 'warning', 'account-switch', `Scorers disagree on ${countOf(clashCount, 'mark')}`),
    line(heldCount, 'warning', 'pause-circle-outline', countOf(heldCount, 'held change')),
  ].filter(Boolean);
  if (first) return { ...first, more: Boolean(second) };
  if (status.waiting.length > 0) return { tone: 'quiet', icon: 'cloud-outline', text: 'Saving…' };
  return { tone: 'quiet', icon: 'cloud-check-outline', text: 'All marks saved' };
}
