import type { DevControls } from './fakes/create-dev-services';

declare global {
  /** Defined by the script tag for /runtime/canvaskit.js. */
  function CanvasKitInit(options: { locateFile: (fileName: string) => string }): Promise<unknown>;

  interface Window {
    /** Switches of the fakes, for the phone frame's panel and for end-to-end tests. */
    devControls?: DevControls;
    /** A Base64 SQLite file with which end-to-end tests start the app. */
    initialDatabaseBase64?: string;
  }
}
