import type { InstallMethod, InstallResult, InstallStatus } from '@/services/font-installer';

/** `waiting`: iOS has not confirmed a saved profile yet. `saved`: the last state on Android. */
export type GuideState =
  'steps' | 'waiting' | 'saved' | 'installed' | 'outdated' | 'cancelled' | 'refused';

/** `result` is that of the last attempt. Only `status` can make the state `installed`. */
export function getGuideState(
  method: InstallMethod,
  status: InstallStatus,
  result: InstallResult | null,
): GuideState {
  if (status === 'installed') return 'installed';
  switch (result?.type) {
    case 'ok':
      return method === 'profile' ? 'waiting' : 'saved';
    case 'cancelled':
      return 'cancelled';
    case 'error':
      return 'refused';
    default:
      return status === 'outdated' ? 'outdated' : 'steps';
  }
}
