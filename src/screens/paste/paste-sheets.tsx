import { useEffect, useState } from 'react';

import { TaskProgress } from '@/screens/shared/task-progress';
import { formatCount } from '@/ui/format';
import { Sheet, SheetFooter } from '@/ui/sheet';

import { AssignmentForm } from './assignment-form';
import { ConflictForm } from './conflict-form';
import type { Paste } from './use-paste';

/** A paste that ends sooner shows no progress, so that no sheet flashes. */
const PROGRESS_DELAY_MS = 400;

/** Follows `isOn`, but turns on only after it has been true for `delayMs`. */
function useDelayedFlag(isOn: boolean, delayMs: number): boolean {
  const [hasDelayPassed, setHasDelayPassed] = useState(false);
  useEffect(() => {
    if (!isOn) return;
    const timer = setTimeout(() => setHasDelayPassed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasDelayPassed(false);
    };
  }, [isOn, delayMs]);
  return isOn && hasDelayPassed;
}

export function PasteSheets({ paste }: { readonly paste: Paste }) {
  const { question, progress, cancel } = paste;
  // Progress stays at 0 while the file picker or the system's paste prompt is open.
  const showsProgress = useDelayedFlag(progress !== null && progress > 0, PROGRESS_DELAY_MS);
  const conflictCount = question?.type === 'conflicts' ? question.conflicts.length : 0;
  return (
    <>
      <Sheet
        isOpen={question?.type === 'assignment'}
        title="Name the outlines"
        isDismissible={false}
        onClose={cancel}
      >
        {question?.type === 'assignment' && (
          <AssignmentForm svgImport={question.svgImport} onSubmit={paste.submitPlan} />
        )}
      </Sheet>
      <Sheet
        isOpen={question?.type === 'conflicts'}
        title={`${formatCount(conflictCount, 'glyph is', 'glyphs are')} already drawn`}
        isDismissible={false}
        onClose={cancel}
      >
        {question?.type === 'conflicts' && (
          <ConflictForm
            conflicts={question.conflicts}
            placement={question.plan.placement}
            onSubmit={(resolutions) => paste.applyPlan(question.plan, resolutions)}
          />
        )}
      </Sheet>
      <Sheet isOpen={showsProgress} title="Paste" isDismissible={false} onClose={cancel}>
        <SheetFooter>
          <TaskProgress label="Reading your outlines…" progress={progress ?? 1} onCancel={cancel} />
        </SheetFooter>
      </Sheet>
    </>
  );
}
