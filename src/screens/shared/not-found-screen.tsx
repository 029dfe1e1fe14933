import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenBody } from '@/ui/screen';

interface NotFoundScreenProps {
  readonly title: string;
  readonly message: string;
  readonly backLabel: string;
  readonly onBack: () => void;
}

/** For a route whose project, glyph or page does not exist. */
export function NotFoundScreen({ title, message, backLabel, onBack }: NotFoundScreenProps) {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState icon={SearchX} title={title} message={message}>
          <Button label={backLabel} onPress={onBack} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
