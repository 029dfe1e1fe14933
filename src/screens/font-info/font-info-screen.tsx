import { ProjectHeader } from '@/screens/shared/project-header';
import { useFont } from '@/store/session-context';
import { Screen, ScreenBody } from '@/ui/screen';

import { CreditsSection } from './credits-section';
import { MetricsSection } from './metrics-section';
import { NamesSection } from './names-section';

export function FontInfoScreen() {
  const font = useFont();
  return (
    <Screen isAboveTabBar>
      <ProjectHeader title="Font info" />
      <ScreenBody>
        <NamesSection font={font} />
        <MetricsSection font={font} />
        <CreditsSection info={font.info} />
      </ScreenBody>
    </Screen>
  );
}
