import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export default function ProjectsRoute() {
  return (
    <Screen>
      <Text variant="largeTitle">Fonts</Text>
    </Screen>
  );
}
