import { useState } from 'react';

import { getFontNames } from '@/core/compiler/font-names';
import type { Font } from '@/core/font/types';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import type { InstallResult } from '@/services/font-installer';
import { useServices } from '@/services/services-context';
import { hideMessage, showMessage } from '@/ui/message-bar';
import { shareFont } from '@/workflows/export-font';
import { buildInstallFile, INSTALL_SETTINGS } from '@/workflows/install-font';

import { getGuideState } from './guide-state';
import { useInstallStatus } from './use-install-status';

export function useInstallGuide(font: Font) {
  const services = useServices();
  const runner = useTaskRunner();
  const { status, checkStatus } = useInstallStatus(getFontNames(font));
  const [result, setResult] = useState<InstallResult | null>(null);
  const method = services.fontInstaller.getInstallMethod();

  async function saveFile(): Promise<void> {
    hideMessage();
    const nextResult = await runner.run(
      async (options) =>
        services.fontInstaller.install(await buildInstallFile(services, font, options)),
      'Couldn’t prepare the font',
    );
    if (!nextResult) return;
    setResult(nextResult);
    if (nextResult.type === 'error') services.haptics.playFeedback('error');
  }

  async function checkAgain(): Promise<void> {
    const nextStatus = await checkStatus();
    if (nextStatus === 'installed') {
      hideMessage();
      services.haptics.playFeedback('success');
    } else if (nextStatus) {
      showMessage({ title: 'Not installed yet', detail: 'Finish the steps in Settings first.' });
    }
  }

  return {
    method,
    state: getGuideState(method, status, result),
    refusalReason: result?.type === 'error' ? result.message : '',
    progress: runner.progress,
    cancel: runner.cancel,
    saveFile: () => void saveFile(),
    checkAgain: () => void checkAgain(),
    shareFont: () =>
      void runner.run(
        (options) => shareFont(services, font, INSTALL_SETTINGS, options),
        'Couldn’t share the font',
      ),
  };
}

export type InstallGuide = ReturnType<typeof useInstallGuide>;
