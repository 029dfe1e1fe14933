import type { Clipboard } from './clipboard';
import type { FilePicker, FileSystem, ShareSheet } from './files';
import type { FontInstaller } from './font-installer';
import type { SqlDatabase } from './sql-database';
import type { Clock, Haptics, IdGenerator } from './system';
import type { ViewCapture } from './view-capture';

/** Everything that the app needs from the device. Each entry point passes in its own set. */
export interface Services {
  readonly database: SqlDatabase;
  readonly fileSystem: FileSystem;
  readonly filePicker: FilePicker;
  readonly shareSheet: ShareSheet;
  readonly clipboard: Clipboard;
  readonly fontInstaller: FontInstaller;
  readonly viewCapture: ViewCapture;
  readonly haptics: Haptics;
  readonly clock: Clock;
  readonly idGenerator: IdGenerator;
}
