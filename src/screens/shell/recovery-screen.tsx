import { router, type ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';

import { useLibrary } from '@/store/library-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenBody } from '@/ui/screen';
import { Text } from '@/ui/text';

/** Replaces a screen that threw while rendering. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const library = useLibrary();
  useEffect(() => {
    void library.flush();
  }, [library]);

  function returnToProjects() {
    router.dismissTo('/');
    void retry();
  }

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={LifeBuoy}
          tone="error"
          title="Something went wrong"
          message="This screen stopped working. Your fonts and your latest changes are safe."
        >
          <Button label="Try again" onPress={() => void retry()} />
          <Button label="Back to your fonts" variant="plain" onPress={returnToProjects} />
        </EmptyState>
        <Text selectable variant="caption" color="textSecondary" isCentered numberOfLines={4}>
          {error.message}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
