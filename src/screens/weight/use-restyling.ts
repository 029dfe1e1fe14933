import { useState } from 'react';

import type { ProjectId } from '@/core/font/types';
import { getDerivedStyleName, type DerivedStyle } from '@/core/styling/derive-style';
import { changeWeight } from '@/core/styling/restyle-font';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useUndoableEdit } from '@/screens/shared/use-undoable-edit';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { useProjectSession } from '@/store/session-context';
import { showMessage } from '@/ui/message-bar';
import { saveDerivedStyle } from '@/workflows/derived-styles';
import { runTask } from '@/workflows/run-task';

export interface Restyling {
  /** `null` while nothing runs. */
  readonly status: { readonly label: string; readonly progress: number } | null;
  /** Resolves to whether the font changed. */
  applyWeight(weightRatio: number): Promise<boolean>;
  makeStyle(style: DerivedStyle, replacedId: ProjectId | null): Promise<void>;
  cancel(): void;
}

/** The screen's two long actions, of which one runs at a time. */
export function useRestyling(): Restyling {
  const session = useProjectSession();
  const library = useLibrary();
  const services = useServices();
  const applyUndoableEdit = useUndoableEdit();
  const { progress, run, cancel } = useTaskRunner();
  const [label, setLabel] = useState('');

  async function applyWeight(weightRatio: number) {
    const isThicker = weightRatio > 1;
    setLabel(isThicker ? 'Thickening letters…' : 'Thinning letters…');
    const changedFont = await run(
      (options) => runTask(changeWeight(session.getFont(), weightRatio), options),
      'Couldn’t change the thickness',
    );
    if (!changedFont) return false;
    applyUndoableEdit(() => changedFont, isThicker ? 'Letters are thicker' : 'Letters are thinner');
    return true;
  }

  async function makeStyle(style: DerivedStyle, replacedId: ProjectId | null) {
    const font = session.getFont();
    const name = getDerivedStyleName(font, style);
    setLabel(`Making ${name}…`);
    const derivedFont = await run(
      (options) => saveDerivedStyle(library, services, { font, style, replacedId }, options),
      `Couldn’t make ${name}`,
    );
    if (!derivedFont) return;
    services.haptics.playFeedback('success');
    showMessage({ title: `${name} is ready`, tone: 'success' });
  }

  return { status: progress === null ? null : { label, progress }, applyWeight, makeStyle, cancel };
}
