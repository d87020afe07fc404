import { countOf } from '@tallyho/rules/text';

const line = (tone, icon, text) => ({ tone, icon, text });

function connectionLine({ online, pendingCount }) {
  if (pendingCount === 0) return !online && line('offline', 'cloud-off-outline', 'Offline');
  const pending = countOf(pendingCount, 'pending change');
  return online
    ? line('warning', 'cloud-upload-outline', `Sending ${pending}`)
    : line('offline', 'cloud-off-outline', `Offline · ${pending}`);
}

/** `{tone, icon, text, more}`: the most pressing thing to say, and whether the details hold `more`. */
export function syncHeadline(status) {
  const { storageFull, rejected, blocked, clashCount, heldCount, pendingCount } = status;
  const unsent = pendingCount > 0 ? ` · ${pendingCount} pending` : '';
  const [first, second] = [
    storageFull && line('danger', 'content-save-alert-outline', `Storage is full${unsent}`),
    connectionLine(status),
    rejected.length > 0 && line('danger', 'alert-circle', `${countOf(rejected.length, 'change')} rejected`),
    blocked.length > 0 && line('danger', 'alert-circle', `${countOf(blocked.length, 'change')} can’t be sent`),
    clashCount > 0 && line('warning', 'account-switch', `Scorers disagree on ${countOf(clashCount, 'mark')}`),
    heldCount > 0 && line('warning', 'pause-circle-outline', countOf(heldCount, 'held change')),
  ].filter(Boolean);
  if (first) return { ...first, more: Boolean(second) };
  if (status.waiting.length > 0) return line('quiet', 'cloud-outline', 'Saving…');
  return line('quiet', 'cloud-check-outline', 'All marks saved');
}
