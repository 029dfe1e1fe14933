import { useState } from 'react';

import { FieldRow, type FieldRowProps } from './field-row';
import { useScreenBlur } from './use-screen-blur';

interface ValidatedFieldRowProps extends Omit<FieldRowProps, 'value' | 'error'> {
  readonly value: string;
  /** Returns the message to show at the field, or `null`. */
  readonly validate: (text: string) => string | null;
  /** Called when editing ends with valid, changed text. Invalid text stays in the field. */
  readonly onCommit: (text: string) => void;
}

export function ValidatedFieldRow({ value, validate, onCommit, ...field }: ValidatedFieldRowProps) {
  const [draft, setDraft] = useState<string | null>(null);
  const error = draft === null ? null : validate(draft.trim());

  function commitDraft() {
    if (draft === null || error) return;
    setDraft(null);
    if (draft.trim() !== value) onCommit(draft.trim());
  }
  useScreenBlur(commitDraft);

  return (
    <FieldRow
      value={draft ?? value}
      error={error}
      onChangeText={setDraft}
      onBlur={commitDraft}
      {...field}
    />
  );
}
