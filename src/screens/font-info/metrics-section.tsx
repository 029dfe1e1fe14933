import { useState } from 'react';

import {
  applyValidMetrics,
  type VerticalMetricChanges,
  type VerticalMetricKey,
} from '@/core/font/info-edits';
import type { Font } from '@/core/font/types';
import { validateMetric } from '@/core/font/validation';
import { useProjectSession } from '@/store/session-context';
import { RowCard, Section } from '@/ui/card';
import { formatNumber, parseInteger } from '@/ui/format';
import { SIGNED_NUMBER_KEYBOARD } from '@/ui/text-input';

import { FieldRow } from './field-row';
import { MetricsDiagram } from './metrics-diagram';
import { UnitsPerEmRow } from './units-per-em-row';
import { useScreenBlur } from './use-screen-blur';

const FIELDS: readonly { key: VerticalMetricKey; label: string }[] = [
  { key: 'ascender', label: 'Ascender' },
  { key: 'capHeight', label: 'Cap height' },
  { key: 'xHeight', label: 'x-height' },
  { key: 'descender', label: 'Descender' },
  { key: 'lineGap', label: 'Line gap' },
];

/** The fields share their drafts, because a change to one can make another valid. */
export function MetricsSection({ font }: { readonly font: Font }) {
  const session = useProjectSession();
  const [drafts, setDrafts] = useState<Partial<Record<VerticalMetricKey, string>>>({});
  const changes: VerticalMetricChanges = Object.fromEntries(
    Object.entries(drafts).map(([key, text]) => [key, parseInteger(text) ?? NaN]),
  );
  const { metrics } = applyValidMetrics(font, changes);

  function getError(key: VerticalMetricKey): string | null {
    const value = changes[key];
    return value === undefined ? null : validateMetric({ ...metrics, [key]: value }, key);
  }

  function commitDrafts() {
    session.applyEdit((current) => applyValidMetrics(current, changes));
    setDrafts(
      Object.fromEntries(
        Object.entries(drafts).filter(([key]) => getError(key as VerticalMetricKey)),
      ),
    );
  }
  useScreenBlur(commitDrafts);

  return (
    <Section title="Metrics">
      <RowCard>
        <MetricsDiagram font={font} metrics={metrics} />
        <UnitsPerEmRow metrics={font.metrics} />
        {FIELDS.map(({ key, label }) => (
          <FieldRow
            key={key}
            label={label}
            value={drafts[key] ?? formatNumber(font.metrics[key])}
            error={getError(key)}
            keyboardType={key === 'descender' ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
            selectTextOnFocus
            onChangeText={(text) => setDrafts({ ...drafts, [key]: text })}
            onBlur={commitDrafts}
          />
        ))}
      </RowCard>
    </Section>
  );
}
