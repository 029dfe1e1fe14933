import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Font, ProjectId } from '@/core/font/types';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { shareProjectFile } from '@/workflows/share-project';

import { useFamilyStyles } from './use-family';

type SharedProject = Pick<Font, 'id' | 'familyId' | 'styleName'>;

interface ShareProjectSheetProps {
  /** `null` closes the sheet. */
  readonly project: SharedProject | null;
  readonly onClose: () => void;
}

export function ShareProjectSheet({ project, onClose }: ShareProjectSheetProps) {
  return (
    <Sheet isOpen={project !== null} title="Share project" onClose={onClose}>
      {project && <ShareChoices project={project} onClose={onClose} />}
    </Sheet>
  );
}

function ShareChoices({
  project,
  onClose,
}: {
  readonly project: SharedProject;
  readonly onClose: () => void;
}) {
  const library = useLibrary();
  const services = useServices();
  const { progress, run, cancel } = useTaskRunner();
  const styleIds = useFamilyStyles(project.familyId).map(({ id }) => id);

  function shareStyles(projectIds: readonly ProjectId[]) {
    void run(async (options) => {
      await shareProjectFile(library, services, projectIds, options);
      onClose();
    }, 'Couldn’t share the project');
  }

  return (
    <>
      <SheetBody>
        <Text color="textSecondary">
          A project file keeps your drawings editable, and opens in this app on any device. Your
          fonts are not in your cloud backup, so this file is your backup.
        </Text>
      </SheetBody>
      <SheetFooter>
        {progress !== null && (
          <TaskProgress label="Packing your project…" progress={progress} onCancel={cancel} />
        )}
        {progress === null && styleIds.length > 1 && (
          <>
            <Button
              label="Share the whole family"
              icon={Package}
              onPress={() => shareStyles(styleIds)}
            />
            <Button
              label={`Share ${project.styleName} only`}
              variant="secondary"
              onPress={() => shareStyles([project.id])}
            />
          </>
        )}
        {progress === null && styleIds.length <= 1 && (
          <Button
            label="Share project file"
            icon={Package}
            onPress={() => shareStyles([project.id])}
          />
        )}
      </SheetFooter>
    </>
  );
}

/** Shares the open project, or its whole family, as a `.fontstudio` file. */
export function ShareProjectButton({ style }: { readonly style?: StyleProp<ViewStyle> }) {
  const session = useProjectSession();
  const [project, setProject] = useState<SharedProject | null>(null);
  return (
    <>
      <Button
        label="Share project"
        variant="secondary"
        size="medium"
        icon={Package}
        style={style}
        onPress={() => setProject(session.getFont())}
      />
      <ShareProjectSheet project={project} onClose={() => setProject(null)} />
    </>
  );
}
