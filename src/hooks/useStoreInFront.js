import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** `useStore`, held still while another screen covers this one, so that a mark redraws only what can be seen. */
export function useStoreInFront(store, select = (state) => state) {
  const isInFront = useIsFocused();
  const held = useMemo(() => (isInFront ? null : store.getState()), [isInFront, store]);
  return useStore(store, (state) => select(held ?? state));
}
