import { Stack, useLocalSearchParams, useSegments } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';

import { returnToProjects } from '@/screens/shared/navigation';
import { NotFoundScreen } from '@/screens/shared/not-found-screen';
import { useOpenProject } from '@/store/library-context';
import { ProjectSessionProvider } from '@/store/session-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { hideActionMessage } from '@/ui/message-bar';
import { LoadingState } from '@/ui/progress';
import { Screen, ScreenBody } from '@/ui/screen';
import { SheetHost } from '@/ui/sheet-host';

import { STACK_SCREEN_OPTIONS } from './stack-options';

/** Opens the project of the route, and keeps it open for all screens below it. */
export function ProjectLayout() {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useOpenProject(projectId);
  // An Undo in the message bar must not outlive the session that it edits.
  useEffect(() => hideActionMessage, [projectId]);

  switch (project.status) {
    case 'loading':
      return (
        <Screen>
          <LoadingState label="Opening your font…" />
        </Screen>
      );
    case 'missing':
      return (
        <NotFoundScreen
          title="This font isn’t here"
          message="It may have been deleted from this device."
          backLabel="Back to your fonts"
          onBack={returnToProjects}
        />
      );
    case 'failed':
      return <LoadFailure onRetry={project.retry} />;
    case 'ready':
      return (
        <ProjectSessionProvider session={project.session}>
          <ProjectBackSwipe />
          <SheetHost>
            <Stack screenOptions={STACK_SCREEN_OPTIONS} />
          </SheetHost>
        </ProjectSessionProvider>
      );
  }
}

/** The outer stack's back swipe closes the whole project, so only the tabs allow it. */
function ProjectBackSwipe() {
  const segments: readonly string[] = useSegments();
  return <Stack.Screen options={{ gestureEnabled: segments.includes('(tabs)') }} />;
}

function LoadFailure({ onRetry }: { readonly onRetry: () => void }) {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title="Couldn’t open this font"
          message="It could not be read from storage. Nothing was changed or deleted."
        >
          <Button label="Try again" onPress={onRetry} />
          <Button label="Back to your fonts" variant="plain" onPress={returnToProjects} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
