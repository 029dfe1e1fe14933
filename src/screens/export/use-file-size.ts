import { useEffect, useState } from 'react';

import type { CompiledFont } from '@/core/compiler/types';
import type { Font } from '@/core/font/types';
import { useServices } from '@/services/services-context';
import { buildFontFile, type ExportSettings } from '@/workflows/export-font';

interface KnownSize {
  readonly font: Font;
  readonly settings: ExportSettings;
  readonly byteCount: number;
}

/**
 * The size of the file that `settings` would give, from a build in the background. WOFF2 is built
 * only on request, because its compression cannot yield; `recordFile` then supplies its size.
 */
export function useFileSize(font: Font, settings: ExportSettings) {
  const services = useServices();
  const [knownSize, setKnownSize] = useState<KnownSize | null>(null);

  useEffect(() => {
    if (settings.format === 'woff2') return;
    const controller = new AbortController();
    buildFontFile(services, font, settings, { signal: controller.signal }).then(
      ({ bytes }) => setKnownSize({ font, settings, byteCount: bytes.length }),
      // The size stays unknown. Share font meets the same refusal, and shows it.
      () => undefined,
    );
    return () => controller.abort();
  }, [services, font, settings]);

  const isCurrent = knownSize?.font === font && knownSize.settings === settings;
  return {
    byteCount: isCurrent ? knownSize.byteCount : null,
    recordFile: ({ bytes }: CompiledFont) =>
      setKnownSize({ font, settings, byteCount: bytes.length }),
  };
}
