import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { askBeforeUnload } from '../services/device/unloading.js';
import { useAsk } from './useOverlays.js';

const DISCARD = { title: 'Discard your changes?', danger: true, confirm: 'Discard', cancel: 'Keep editing' };

/** Gives a modal's `close`, which asks first while there is `unsaved` work. So do a browser's Back and Reload. */
export function useGuardedClose(unsaved, onClose, question = DISCARD) {
  const navigation = useNavigation();
  const ask = useAsk();
  const isAsking = useRef(false);

  // A browser's Back can be pressed again while the question is up.
  async function confirm() {
    if (isAsking.current) return false;
    isAsking.current = true;
    return ask(question).finally(() => (isAsking.current = false));
  }

  usePreventRemove(unsaved, async ({ data }) => (await confirm()) && navigation.dispatch(data.action));
  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);
  return async () => (!unsaved || (await confirm())) && onClose();
}
