import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { updateSettings } from '@/core/font/settings-edits';
import { useFontSelector, useProjectSession } from '@/store/session-context';
import { showMessage } from '@/ui/message-bar';

export interface PairOnlyMode {
  readonly isOn: boolean;
  readonly isLocked: boolean;
  readonly setIsOn: (isOn: boolean) => void;
  readonly toggleLock: () => void;
}

/** The lock is saved with the project. Without it, the mode ends when the user leaves the screen. */
export function usePairOnlyMode(): PairOnlyMode {
  const session = useProjectSession();
  const isLocked = useFontSelector((font) => font.settings.isPairOnlyLocked);
  const [isSwitchedOn, setIsSwitchedOn] = useState(false);
  const isFocused = useIsFocused();
  if (isSwitchedOn && !isFocused) setIsSwitchedOn(false);

  return {
    isOn: isLocked || isSwitchedOn,
    isLocked,
    setIsOn(isOn) {
      if (!isLocked) setIsSwitchedOn(isOn);
      else showMessage({ title: 'This pair only is locked on', detail: 'Tap the lock first.' });
    },
    toggleLock() {
      setIsSwitchedOn(true);
      session.applyEdit((font) => updateSettings(font, { isPairOnlyLocked: !isLocked }));
    },
  };
}
