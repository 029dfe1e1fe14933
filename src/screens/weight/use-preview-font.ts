import { useEffect, useEffectEvent, useState } from 'react';

import type { Font } from '@/core/font/types';
import { previewChange, type PreviewChange } from '@/core/styling/preview';
import { showError } from '@/ui/message-bar';
import { runTask, TaskCancelledError } from '@/workflows/run-task';

interface Preview {
  readonly sourceFont: Font;
  readonly change: PreviewChange;
  readonly font: Font;
}

/**
 * `font` with `change` applied to the glyphs of `text`, computed between frames. A running
 * computation finishes before the latest `change` starts, so a moving slider still shows results.
 */
export function usePreviewFont(font: Font, text: string, change: PreviewChange): Font {
  const [preview, setPreview] = useState<Preview | null>(null);
  const isStale = preview?.sourceFont !== font || preview.change !== change;
  const getLatestChange = useEffectEvent(() => change);

  useEffect(() => {
    if (!isStale) return;
    const controller = new AbortController();
    const latestChange = getLatestChange();
    runTask(previewChange(font, text, latestChange), { signal: controller.signal }).then(
      (changedFont) => setPreview({ sourceFont: font, change: latestChange, font: changedFont }),
      (error: unknown) => {
        if (!(error instanceof TaskCancelledError)) showError(error, 'Couldn’t show the preview');
      },
    );
    return () => controller.abort();
  }, [font, text, isStale, preview]);

  return preview?.sourceFont === font ? preview.font : font;
}
