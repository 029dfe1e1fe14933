import FolderOutput from 'lucide-react-native/icons/folder-output';

import { useFamilyStyles } from '@/screens/family/use-family';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { useFontSelector } from '@/store/session-context';
import { Row } from '@/ui/row';
import { shareFamilyAsUfo } from '@/workflows/share-ufo';

/** A row for a `RowCard` on the Export screen. */
export function ShareUfoRow() {
  const services = useServices();
  const library = useLibrary();
  const familyId = useFontSelector((font) => font.familyId);
  const styleCount = useFamilyStyles(familyId).length;
  const { progress, run, cancel } = useTaskRunner();

  if (progress !== null) {
    return <TaskProgress label="Writing UFO files…" progress={progress} onCancel={cancel} />;
  }
  return (
    <Row
      icon={FolderOutput}
      title="Share as UFO"
      subtitle={`${styleCount > 1 ? 'The whole family, for' : 'For'} desktop font editors`}
      hasChevron
      onPress={() =>
        void run(
          (options) => shareFamilyAsUfo(services, library, familyId, options),
          'Couldn’t share as UFO',
        )
      }
    />
  );
}
