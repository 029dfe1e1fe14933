import { useState } from 'react';

import { showError } from '@/ui/message-bar';

export interface Submission {
  readonly isBusy: boolean;
  /** Runs `work` unless earlier work is running, and shows its failure in the message bar. */
  submit(work: () => Promise<unknown>, failureTitle: string): void;
}

/** For a form whose save is short and cannot be cancelled. The form keeps its text on a failure. */
export function useSubmission(): Submission {
  const [isBusy, setIsBusy] = useState(false);
  return {
    isBusy,
    submit(work, failureTitle) {
      if (isBusy) return;
      setIsBusy(true);
      void work()
        .catch((error: unknown) => showError(error, failureTitle))
        .finally(() => setIsBusy(false));
    },
  };
}
