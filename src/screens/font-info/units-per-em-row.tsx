import { useState } from 'react';

import { changeUnitsPerEm } from '@/core/font/scale-font';
import type { FontMetrics } from '@/core/font/types';
import { validateMetric } from '@/core/font/validation';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { parseInteger } from '@/ui/format';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { runTask } from '@/workflows/run-task';

import { ValidatedFieldRow } from './validated-field-row';

/** A new value scales the whole font, so it is confirmed first. */
export function UnitsPerEmRow({ metrics }: { readonly metrics: FontMetrics }) {
  const session = useProjectSession();
  const runner = useTaskRunner();
  const [requestedValue, setRequestedValue] = useState<number | null>(null);

  function closeSheet() {
    runner.cancel();
    setRequestedValue(null);
  }

  async function scaleFont(unitsPerEm: number) {
    const task = changeUnitsPerEm(session.getFont(), unitsPerEm);
    const scaledFont = await runner.run(
      (options) => runTask(task, options),
      'Couldn’t scale the font',
    );
    setRequestedValue(null);
    if (scaledFont) session.applyEdit(() => scaledFont);
  }

  return (
    <>
      <ValidatedFieldRow
        label="Units per em"
        value={String(requestedValue ?? metrics.unitsPerEm)}
        keyboardType="number-pad"
        selectTextOnFocus
        validate={(text) =>
          validateMetric({ ...metrics, unitsPerEm: parseInteger(text) ?? NaN }, 'unitsPerEm')
        }
        onCommit={(text) => setRequestedValue(parseInteger(text))}
      />
      <Sheet
        isOpen={requestedValue !== null}
        title={`Scale to ${requestedValue} units?`}
        onClose={closeSheet}
      >
        <SheetBody>
          <Text color="textSecondary">
            Outlines, metrics and kerning are all scaled from {metrics.unitsPerEm} units per em, so
            your text looks the same. Widths and kerning are rounded to whole units, and Undo starts
            afresh.
          </Text>
        </SheetBody>
        <SheetFooter>
          {runner.progress === null ? (
            <Button
              label="Scale the font"
              onPress={() => requestedValue !== null && void scaleFont(requestedValue)}
            />
          ) : (
            <TaskProgress label="Scaling…" progress={runner.progress} onCancel={closeSheet} />
          )}
        </SheetFooter>
      </Sheet>
    </>
  );
}
