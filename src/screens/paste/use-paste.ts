import { useState } from 'react';

import type { GlyphId } from '@/core/font/types';
import {
  type Conflict,
  type ConflictResolutions,
  listConflicts,
  listPastedArtworks,
} from '@/core/formats/svg/paste-artworks';
import { estimatePlacement } from '@/core/formats/svg/placement';
import { readSvg } from '@/core/formats/svg/read-svg';
import { findTargetGlyph } from '@/core/formats/svg/targets';
import type { SvgImport } from '@/core/formats/svg/types';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { createUndoAction } from '@/screens/shared/use-undoable-edit';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { useProjectSession } from '@/store/session-context';
import { hideMessage, showMessage } from '@/ui/message-bar';
import { applyPaste, type PastePlan, readClipboardSvg, readPickedSvg } from '@/workflows/paste';
import { runTask } from '@/workflows/run-task';

import { summarizePaste } from './paste-summary';

const FAILURE_TITLE = 'Couldn’t paste the outlines';

/** What the paste is waiting for the user to decide. */
export type PasteQuestion =
  | { readonly type: 'assignment'; readonly svgImport: SvgImport }
  | { readonly type: 'conflicts'; readonly plan: PastePlan; readonly conflicts: Conflict[] };

export interface Paste {
  readonly question: PasteQuestion | null;
  /** In 0..1 while a document is read or applied, otherwise `null`. */
  readonly progress: number | null;
  pasteClipboard(): void;
  importSvgFile(): void;
  /** Asks about conflicts if `plan` has any, and otherwise applies it. */
  submitPlan(plan: PastePlan): void;
  applyPlan(plan: PastePlan, resolutions: ConflictResolutions): void;
  cancel(): void;
}

/**
 * The steps of Paste and Import SVG file. `PasteSheets` shows its questions and progress.
 * `onPasted` receives the ID of the first pasted glyph.
 */
export function usePaste(onPasted?: (glyphId: GlyphId) => void): Paste {
  const services = useServices();
  const session = useProjectSession();
  const runner = useTaskRunner();
  const [question, setQuestion] = useState<PasteQuestion | null>(null);

  async function applyPlan(plan: PastePlan, resolutions: ConflictResolutions): Promise<void> {
    setQuestion(null);
    const originalFont = await runner.run(
      (options) => applyPaste(session, plan, resolutions, options),
      FAILURE_TITLE,
    );
    if (!originalFont) return;
    const firstTarget = listPastedArtworks(plan.artworks)[0]!.target;
    onPasted?.(findTargetGlyph(session.getFont(), firstTarget)!.id);
    services.haptics.playFeedback('success');
    showMessage({
      ...summarizePaste(originalFont, plan),
      tone: 'success',
      action: createUndoAction(session),
    });
  }

  function submitPlan(plan: PastePlan): void {
    const conflicts = listConflicts(session.getFont(), plan.artworks);
    if (conflicts.length > 0) setQuestion({ type: 'conflicts', plan, conflicts });
    else void applyPlan(plan, {});
  }

  async function startPaste(readText: (services: Services) => Promise<string | null>) {
    hideMessage();
    const svgImport = await runner.run(async (options) => {
      const text = await readText(services);
      return text === null ? null : runTask(readSvg(text, session.getFont()), options);
    }, FAILURE_TITLE);
    if (!svgImport) return;
    if (svgImport.artworks.some(({ target }) => !target)) {
      setQuestion({ type: 'assignment', svgImport });
    } else {
      const placement = estimatePlacement(svgImport.artworks, session.getFont().metrics);
      submitPlan({ ...svgImport, placement });
    }
  }

  return {
    question,
    progress: runner.progress,
    pasteClipboard: () => void startPaste(readClipboardSvg),
    importSvgFile: () => void startPaste(readPickedSvg),
    submitPlan,
    applyPlan: (plan, resolutions) => void applyPlan(plan, resolutions),
    cancel() {
      runner.cancel();
      setQuestion(null);
    },
  };
}
