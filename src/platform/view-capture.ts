import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/services/view-capture';

export function createDeviceViewCapture(): ViewCapture {
  return {
    async capturePng(view) {
      return toByteArray(await captureRef(view, { format: 'png', result: 'base64' }));
    },
  };
}
