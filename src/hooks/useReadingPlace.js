import { create } from 'zustand';

// Outlives the remote, which a host with no network leaves for Scoring every round.
const usePlaces = create(() => ({}));

/** `[place, move]`: the presentation state that the host has read on to, or null. `move` takes a function of it. */
export function useReadingPlace(eventId) {
  const move = (change) => usePlaces.setState((places) => ({ [eventId]: change(places[eventId]) }));
  return [usePlaces((places) => places[eventId] ?? null), move];
}
