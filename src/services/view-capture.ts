import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export type CapturedView = ComponentRef<typeof View>;

export interface ViewCapture {
  /** Returns a PNG file at the screen's resolution. `view` must have `collapsable={false}`. */
  capturePng(view: CapturedView): Promise<Uint8Array>;
}
