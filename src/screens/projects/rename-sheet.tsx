import { useFamilyStyles } from '@/screens/family/use-family';
import { useSubmission } from '@/screens/shared/use-submission';
import { useLibrary } from '@/store/library-context';
import type { ProjectSummary } from '@/store/types';
import { Button } from '@/ui/button';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { renameProject } from '@/workflows/projects';

import { NameFields, useNameForm } from './name-fields';

interface RenameSheetProps {
  /** `null` closes the sheet. */
  readonly project: ProjectSummary | null;
  readonly onClose: () => void;
}

export function RenameSheet({ project, onClose }: RenameSheetProps) {
  return (
    <Sheet isOpen={project !== null} title="Rename" onClose={onClose} isDismissible={false}>
      {project && <RenameForm project={project} onClose={onClose} />}
    </Sheet>
  );
}

function RenameForm({
  project,
  onClose,
}: {
  readonly project: ProjectSummary;
  readonly onClose: () => void;
}) {
  const library = useLibrary();
  const { isBusy, submit } = useSubmission();
  const siblings = useFamilyStyles(project.familyId).filter(({ id }) => id !== project.id);
  const form = useNameForm(
    project,
    siblings.map(({ styleName }) => styleName),
  );

  function saveNames() {
    const names = form.validate();
    if (names)
      submit(
        () => renameProject(library, project, names).then(onClose),
        'Couldn’t rename the font',
      );
  }

  return (
    <>
      <SheetBody>
        <NameFields
          form={form}
          familyHint={siblings.length > 0 ? 'Renames every style' : undefined}
        />
      </SheetBody>
      <SheetFooter>
        <Button label="Save" isBusy={isBusy} onPress={saveNames} />
      </SheetFooter>
    </>
  );
}
