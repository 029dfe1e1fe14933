import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { FontIdentity, InstallStatus } from '@/services/font-installer';
import { useServices } from '@/services/services-context';
import { showError } from '@/ui/message-bar';

/** iOS reports no installation, so the status is read again on each return to the foreground. */
export function useInstallStatus({ postScriptName, uniqueId }: FontIdentity) {
  const { fontInstaller } = useServices();
  const [status, setStatus] = useState<InstallStatus>('notInstalled');

  /** Resolves to `null` after a failure, which it shows. */
  function checkStatus(): Promise<InstallStatus | null> {
    return fontInstaller.getInstallStatus({ postScriptName, uniqueId }).then(
      (nextStatus) => {
        setStatus(nextStatus);
        return nextStatus;
      },
      (error: unknown) => {
        showError(error, 'Couldn’t check whether the font is installed');
        return null;
      },
    );
  }

  const refreshStatus = useEffectEvent(() => void checkStatus());
  useEffect(() => {
    refreshStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStatus();
    });
    return () => subscription.remove();
  }, [uniqueId]);

  return { status, checkStatus };
}
