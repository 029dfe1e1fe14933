import Copy from 'lucide-react-native/icons/copy';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { ProjectId } from '@/core/font/types';
import { AddStyleSheet } from '@/screens/family/add-style-sheet';
import { ShareProjectSheet } from '@/screens/family/share-project';
import { useServices } from '@/services/services-context';
import { useLibrary, useLibraryState } from '@/store/library-context';
import type { ProjectSummary } from '@/store/types';
import { ActionSheet, type SheetAction } from '@/ui/action-sheet';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { formatCount } from '@/ui/format';
import { showError, showMessage } from '@/ui/message-bar';
import { duplicateProject } from '@/workflows/projects';
import { explainDiskFull } from '@/workflows/storage-errors';

import { getProjectLabel } from './project-card';
import { RenameSheet } from './rename-sheet';

type ActionKind = 'rename' | 'addStyle' | 'share' | 'delete';

interface ProjectActionSheetsProps {
  /** The project whose menu is open, or `null`. */
  readonly menuProject: ProjectSummary | null;
  readonly onCloseMenu: () => void;
  readonly onOpenProject: (projectId: ProjectId) => void;
}

/** The menu of a project card, and the sheets that its actions open. */
export function ProjectActionSheets({
  menuProject,
  onCloseMenu,
  onOpenProject,
}: ProjectActionSheetsProps) {
  const library = useLibrary();
  const services = useServices();
  const [action, setAction] = useState<{ kind: ActionKind; project: ProjectSummary } | null>(null);
  const getTarget = (kind: ActionKind) => (action?.kind === kind ? action.project : null);
  const closeAction = () => setAction(null);

  function startDuplication(project: ProjectSummary) {
    duplicateProject(library, services, project.id).then(
      (copy) => showMessage({ tone: 'success', title: `Duplicated as “${copy.familyName}”` }),
      (error: unknown) => showError(error, 'Couldn’t duplicate the font'),
    );
  }

  function listActions(project: ProjectSummary): SheetAction[] {
    const start = (kind: ActionKind) => () => setAction({ kind, project });
    return [
      { label: 'Rename', icon: Pencil, onPress: start('rename') },
      { label: 'Duplicate', icon: Copy, onPress: () => startDuplication(project) },
      {
        label: 'Add a style',
        description: 'Bold, Italic or your own',
        icon: Plus,
        onPress: start('addStyle'),
      },
      {
        label: 'Share project',
        description: 'An editable file, and your backup',
        icon: Package,
        onPress: start('share'),
      },
      { label: 'Delete', icon: Trash, isDestructive: true, onPress: start('delete') },
    ];
  }

  return (
    <>
      <ActionSheet
        isOpen={menuProject !== null}
        title={menuProject ? getProjectLabel(menuProject) : ''}
        actions={menuProject ? listActions(menuProject) : []}
        onClose={onCloseMenu}
      />
      <RenameSheet project={getTarget('rename')} onClose={closeAction} />
      <AddStyleSheet source={getTarget('addStyle')} onClose={closeAction} onAdded={onOpenProject} />
      <ShareProjectSheet project={getTarget('share')} onClose={closeAction} />
      <DeleteSheet project={getTarget('delete')} onClose={closeAction} />
    </>
  );
}

function describeDeletion(project: ProjectSummary, hasOtherStyles: boolean): string {
  const drawnGlyphCount = project.preview?.drawnGlyphCount;
  const drawings = drawnGlyphCount
    ? `, with its ${formatCount(drawnGlyphCount, 'glyph')} and their spacing,`
    : '';
  const otherStyles = hasOtherStyles ? ' The family’s other styles stay.' : '';
  return `“${getProjectLabel(project)}”${drawings} will be deleted from this device. This can’t be undone.${otherStyles}`;
}

function DeleteSheet({
  project,
  onClose,
}: {
  readonly project: ProjectSummary | null;
  readonly onClose: () => void;
}) {
  const library = useLibrary();
  const hasOtherStyles = useLibraryState().summaries.some(
    ({ id, familyId }) => familyId === project?.familyId && id !== project.id,
  );

  function deleteProject() {
    if (!project) return;
    explainDiskFull(library.deleteProject(project.id)).catch((error: unknown) =>
      showError(error, 'Couldn’t delete the font'),
    );
  }

  return (
    <ConfirmSheet
      isOpen={project !== null}
      title={hasOtherStyles ? 'Delete this style?' : 'Delete this font?'}
      message={project ? describeDeletion(project, hasOtherStyles) : ''}
      confirmLabel={hasOtherStyles ? 'Delete style' : 'Delete font'}
      onConfirm={deleteProject}
      onClose={onClose}
    />
  );
}
