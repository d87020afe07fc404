import { copyText } from '../services/device/clipboard.js';
import { useToast } from './useOverlays.js';

/** Gives `copy(text, doneMessage)`, which says in a toast whether it worked. */
export function useCopy() {
  const toast = useToast();
  return async (text, doneMessage) => {
    if (await copyText(text)) toast(doneMessage);
    else toast('This browser does not allow copying', { tone: 'danger' });
  };
}
