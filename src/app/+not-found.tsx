import { returnToProjects } from '@/screens/shared/navigation';
import { NotFoundScreen } from '@/screens/shared/not-found-screen';

export default function NotFoundRoute() {
  return (
    <NotFoundScreen
      title="This link leads nowhere"
      message="The app has no such page."
      backLabel="Back to your fonts"
      onBack={returnToProjects}
    />
  );
}
