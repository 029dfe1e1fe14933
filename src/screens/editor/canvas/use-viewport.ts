import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Bounds } from '@/core/geometry/types';
import { fitViewport, type Insets, type Size, type Viewport } from '@/core/tools/viewport';
import { ANIMATION_MS } from '@/ui/tokens';

export interface ViewportProps {
  readonly viewport: SharedValue<Viewport>;
}

interface ViewportOptions {
  readonly glyphId: string;
  readonly advanceWidth: number;
  /** The area to fit, in font units. An edit that changes it does not move the view. */
  readonly bounds: Bounds;
  readonly size: Size;
  readonly insets: Insets;
}

/** Pan and zoom live on the UI thread. The view fits again for a new glyph, width, size or inset. */
export function useViewport({ glyphId, advanceWidth, bounds, size, insets }: ViewportOptions) {
  const fittedViewport = fitViewport(bounds, size, insets);
  const viewport = useSharedValue(fittedViewport);
  /** The zoom after the last pinch, or `null` while the view is fitted. */
  const [pinchedZoom, setPinchedZoom] = useState<number | null>(null);
  const fitKey = [glyphId, size.width, size.height, insets.bottom].join();
  const currentFit = { fitKey, advanceWidth, viewport: fittedViewport };
  const [fit, setFit] = useState(currentFit);

  function refitView() {
    setFit(currentFit);
    setPinchedZoom(null);
  }
  // A new width could put an edge out of reach, but a user who has zoomed keeps their view.
  const hasNewWidth = pinchedZoom === null && fit.advanceWidth !== advanceWidth;
  if (fit.fitKey !== fitKey || hasNewWidth) refitView();

  const shownGlyphId = useRef(glyphId);
  const showViewport = useEffectEvent((target: Viewport) => {
    const isSameGlyph = shownGlyphId.current === glyphId;
    viewport.set(isSameGlyph ? withTiming({ ...target }, { duration: ANIMATION_MS }) : target);
    shownGlyphId.current = glyphId;
  });
  useEffect(() => showViewport(fit.viewport), [fit]);

  return {
    viewport,
    /** The zoom for React to lay out with. It does not follow a pinch in progress. */
    settledZoom: pinchedZoom ?? fit.viewport.zoom,
    isFitted: pinchedZoom === null,
    settleZoom: setPinchedZoom,
    refitView,
  };
}
