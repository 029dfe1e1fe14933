import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProjectSessionProvider, useProjectSession } from '@/store/session-context';

function ignoreSubscription(): () => void {
  return () => undefined;
}

/**
 * Tabs stay mounted behind the editor and behind each other. This withholds edits from a hidden
 * tab, so that a stroke does not re-render it; the tab catches up when it regains focus.
 */
export function FocusedSession({ children }: { readonly children: ReactNode }) {
  const session = useProjectSession();
  const isFocused = useIsFocused();
  return (
    <ProjectSessionProvider
      session={isFocused ? session : { ...session, subscribe: ignoreSubscription }}
    >
      <View aria-hidden={!isFocused} style={{ flex: 1 }}>
        {children}
      </View>
    </ProjectSessionProvider>
  );
}
