import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Font } from '@/core/font/types';
import type { DesktopSource, SourceImport } from '@/core/formats/sources/open-source';
import type { SourceMaster } from '@/core/formats/sources/types';
import { UserError } from '@/core/runtime/user-error';
import { returnToProjects } from '@/screens/shared/navigation';
import { DiskFullError } from '@/services/disk-full-error';
import type { PickedFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { showMessage } from '@/ui/message-bar';
import { openPickedFile, readChosenMasters } from '@/workflows/open-file';
import type { RunTaskOptions } from '@/workflows/run-task';

/** With more masters than this, the user picks some before any is read. */
const MAX_UNASKED_MASTER_COUNT = 3;
const PROGRESS_STEP_COUNT = 50;

export interface MasterSelection {
  readonly source: DesktopSource;
  readonly masters: readonly SourceMaster[];
}

export type OpenFileStep =
  | { readonly type: 'reading'; readonly label: string; readonly progress: number }
  | { readonly type: 'choosing'; readonly selection: MasterSelection }
  | {
      readonly type: 'summary';
      readonly selection: MasterSelection;
      readonly result: SourceImport;
    }
  | { readonly type: 'drawing'; readonly fonts: readonly Font[] }
  | { readonly type: 'saving' }
  | { readonly type: 'saveFailed'; readonly fonts: readonly Font[]; readonly isDiskFull: boolean }
  | { readonly type: 'refused'; readonly cause: string };

const READING_FILE_LABEL = 'Reading the file…';

function describeFailure(error: unknown): string {
  if (error instanceof UserError) return error.advice ?? error.message;
  return `Something in the file could not be read. (${String(error)})`;
}

/** Opens `file` on mount. Unmounting cancels the reading, and nothing is stored before `save`. */
export function useOpenFileFlow(file: PickedFile) {
  const services = useServices();
  const library = useLibrary();
  const [step, setStep] = useState<OpenFileStep>({
    type: 'reading',
    label: READING_FILE_LABEL,
    progress: 0,
  });
  const controllerRef = useRef<AbortController | null>(null);
  const isSavingRef = useRef(false);

  /** Shows the progress of `work`, then passes on its result, unless it was cancelled. */
  function runReadStep<Result>(
    label: string,
    work: (options: RunTaskOptions) => Promise<Result>,
    onResult: (result: Result) => void,
  ): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let shownProgress = 0;
    const onProgress = (progress: number) => {
      if (progress - shownProgress < 1 / PROGRESS_STEP_COUNT) return;
      shownProgress = progress;
      setStep({ type: 'reading', label, progress });
    };
    work({ signal, onProgress }).then(
      (result) => !signal.aborted && onResult(result),
      (error: unknown) =>
        !signal.aborted && setStep({ type: 'refused', cause: describeFailure(error) }),
    );
  }

  function saveFonts(fonts: readonly Font[]): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setStep({ type: 'saving' });
    const signal = controllerRef.current?.signal;
    library.addProjects(fonts).then(
      () => {
        services.haptics.playFeedback('success');
        const detail = fonts.length > 1 ? `${fonts.length} styles were added.` : undefined;
        showMessage({ tone: 'success', title: `Opened ${fonts[0]?.familyName}`, detail });
        if (!signal?.aborted) returnToProjects();
      },
      (error: unknown) => {
        isSavingRef.current = false;
        setStep({ type: 'saveFailed', fonts, isDiskFull: error instanceof DiskFullError });
        if (signal?.aborted) showMessage({ tone: 'error', title: 'Couldn’t save this project' });
      },
    );
  }

  function readMasters(selection: MasterSelection): void {
    const label = 'Reading the glyphs…';
    setStep({ type: 'reading', label, progress: 0 });
    runReadStep(
      label,
      (options) => readChosenMasters(services, selection.source, selection.masters, options),
      (result) => setStep({ type: 'summary', selection, result }),
    );
  }

  function chooseMasters(selection: MasterSelection): void {
    setStep({ type: 'choosing', selection });
  }

  const openFile = useEffectEvent(() =>
    runReadStep(
      READING_FILE_LABEL,
      (options) => openPickedFile(services, file, options),
      (opened) => {
        if (opened.type === 'project') return saveFonts(opened.fonts);
        if (opened.type === 'drawing') return setStep(opened);
        const selection = { source: opened.source, masters: opened.source.masters };
        if (selection.masters.length > MAX_UNASKED_MASTER_COUNT) chooseMasters(selection);
        else readMasters(selection);
      },
    ),
  );
  useEffect(() => {
    openFile();
    return () => controllerRef.current?.abort();
  }, []);

  return { step, chooseMasters, readMasters, save: saveFonts };
}
