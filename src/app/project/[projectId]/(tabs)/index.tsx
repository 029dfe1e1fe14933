import { ProjectHeader } from '@/screens/shared/project-header';
import { Screen } from '@/ui/screen';

export default function GridRoute() {
  return (
    <Screen isAboveTabBar>
      <ProjectHeader title="Glyphs" />
    </Screen>
  );
}
