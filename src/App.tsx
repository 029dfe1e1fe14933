import { ExpoRoot } from 'expo-router';

import { AppProviders } from '@/screens/shell/app-providers';
import type { Services } from '@/services/services';

const routeContext = require.context('./app');

/** Each entry point passes in its own `services`. */
export function App({ services }: { readonly services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
