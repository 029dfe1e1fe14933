import { toByteArray } from 'base64-js';
import { registerRootComponent } from 'expo';

import { createDevServices } from './fakes/create-dev-services';

export async function startApp(): Promise<void> {
  const { initialDatabaseBase64 } = window;
  const [CanvasKit, { services, controls }] = await Promise.all([
    CanvasKitInit({ locateFile: (fileName) => `/runtime/${fileName}` }),
    createDevServices({
      initialDatabaseBytes: initialDatabaseBase64 ? toByteArray(initialDatabaseBase64) : undefined,
    }),
  ]);
  Object.assign(globalThis, { CanvasKit });
  window.devControls = controls;

  // react-native-skia reads the CanvasKit global when its module loads, so the app loads after it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { App } = require('@/App') as typeof import('@/App');
  registerRootComponent(() => <App services={services} />);
}
