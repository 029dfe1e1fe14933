import { router, useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ProjectId } from '@/core/font/types';
import { useFreshPreviews } from '@/screens/family/use-family';
import { useOpenFile } from '@/screens/open-file/use-open-file';
import { getProjectPath } from '@/screens/shared/navigation';
import { useLibrary, useLibraryState } from '@/store/library-context';
import type { ProjectSummary } from '@/store/types';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/progress';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { ScrollFade } from '@/ui/scroll-fade';
import { Text } from '@/ui/text';
import { CONTENT_COLUMN } from '@/ui/tokens';
import { groupByFamily } from '@/workflows/families';

import { NewProjectSheet } from './new-project-sheet';
import { ProjectActionSheets } from './project-action-sheets';
import { FamilyCard } from './project-card';
import { useToday } from './use-today';
import { Welcome } from './welcome';

/** `navigate` ignores the second tap of a double tap, where `push` would open the project twice. */
function openProject(projectId: ProjectId): void {
  router.navigate(getProjectPath(projectId));
}

export function ProjectsScreen() {
  const { status, summaries } = useLibraryState();
  const openFile = useOpenFile();
  const [isCreating, setIsCreating] = useState(false);
  const [menuProject, setMenuProject] = useState<ProjectSummary | null>(null);
  useFreshPreviews(useIsFocused());

  if (status !== 'ready') {
    return (
      <Screen>
        {status === 'loading' ? <LoadingState label="Loading your fonts…" /> : <LoadFailure />}
      </Screen>
    );
  }

  const isEmpty = summaries.length === 0;
  const startCreating = () => setIsCreating(true);
  return (
    <Screen>
      <View style={[CONTENT_COLUMN, styles.toolbar, isEmpty && styles.emptyToolbar]}>
        <Button
          label="Open file"
          variant="plain"
          size="medium"
          icon={FolderOpen}
          onPress={openFile}
        />
        {isEmpty && (
          <Button label="New" variant="plain" size="medium" icon={Plus} onPress={startCreating} />
        )}
      </View>
      {isEmpty ? (
        <Welcome onCreate={startCreating} onSampleCreated={(font) => openProject(font.id)} />
      ) : (
        <>
          <ProjectList summaries={summaries} onShowActions={setMenuProject} />
          <ScrollFade />
          <ScreenFooter>
            <Button label="New font" icon={Plus} onPress={startCreating} />
          </ScreenFooter>
        </>
      )}
      <NewProjectSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={(font) => {
          setIsCreating(false);
          openProject(font.id);
        }}
      />
      <ProjectActionSheets
        menuProject={menuProject}
        onCloseMenu={() => setMenuProject(null)}
        onOpenProject={openProject}
      />
    </Screen>
  );
}

interface ProjectListProps {
  readonly summaries: readonly ProjectSummary[];
  readonly onShowActions: (project: ProjectSummary) => void;
}

function ProjectList({ summaries, onShowActions }: ProjectListProps) {
  const currentTimestamp = useToday();
  return (
    <FlatList
      data={groupByFamily(summaries)}
      keyExtractor={(projects) => projects[0]?.familyId ?? ''}
      contentContainerStyle={[CONTENT_COLUMN, styles.list]}
      ListHeaderComponent={
        <Text role="heading" variant="largeTitle" style={styles.title}>
          Fonts
        </Text>
      }
      renderItem={({ item }) => (
        <FamilyCard
          projects={item}
          currentTimestamp={currentTimestamp}
          onOpen={(project) => openProject(project.id)}
          onShowActions={onShowActions}
        />
      )}
    />
  );
}

function LoadFailure() {
  const library = useLibrary();
  return (
    <ScreenBody>
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title="Couldn’t load your fonts"
        message="They could not be read from storage. Nothing was changed or deleted. If this device is full, free some space first."
      >
        <Button label="Try again" onPress={() => void library.load()} />
      </EmptyState>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'flex-end', paddingTop: 6 },
  emptyToolbar: { justifyContent: 'space-between' },
  title: { paddingLeft: 4 },
  list: { gap: 12, paddingBottom: 12 },
});
