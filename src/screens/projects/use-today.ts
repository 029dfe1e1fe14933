import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services-context';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The timestamp of today's noon, which stays current when the app returns on a later day. */
export function useToday(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () =>
    new Date(clock.getTimestamp()).setHours(12, 0, 0, 0),
  );
}
