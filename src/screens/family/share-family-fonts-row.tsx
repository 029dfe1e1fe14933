import Files from 'lucide-react-native/icons/files';

import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { useFontSelector } from '@/store/session-context';
import { formatList } from '@/ui/format';
import { Row } from '@/ui/row';
import { shareFamilyFonts, type FamilyExport } from '@/workflows/share-family-fonts';

import { useFamilyStyles } from './use-family';

/** A row for a `RowCard`. Mount it when `useFamilyStyles` lists several styles. */
export function ShareFamilyFontsRow({ format, includesColor }: Omit<FamilyExport, 'familyId'>) {
  const library = useLibrary();
  const services = useServices();
  const familyId = useFontSelector((font) => font.familyId);
  const styleNames = useFamilyStyles(familyId).map(({ styleName }) => styleName);
  const { progress, run, cancel } = useTaskRunner();

  function startSharing() {
    void run(
      (options) =>
        shareFamilyFonts(library, services, { familyId, format, includesColor }, options),
      'Couldn’t share the fonts',
    );
  }

  if (progress !== null)
    return <TaskProgress label="Building your fonts…" progress={progress} onCancel={cancel} />;
  return (
    <Row
      icon={Files}
      title="Share all fonts"
      subtitle={`${formatList(styleNames)} as ${format.toUpperCase()}, in one zip`}
      hasChevron
      onPress={startSharing}
    />
  );
}
