import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listSortedGlyphs } from '@/core/font/glyph-lookup';
import { formatGlyphSequence, parseGlyphSequence } from '@/core/font/glyph-sequence';
import {
  MAX_CLASS_NAME_LENGTH,
  validateKerningClass,
  type KerningClassDraft,
} from '@/core/font/kerning-classes';
import { findKerningClass } from '@/core/font/kerning-lookup';
import type { Font, GlyphId } from '@/core/font/types';
import { findKerningKeyGlyphId } from '@/core/spacing/kerning-groups';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { GlyphSequenceField } from '@/screens/shared/glyph-sequence-field';
import { useFont } from '@/store/session-context';
import { Button } from '@/ui/button';
import { formatCount, formatList } from '@/ui/format';
import { SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

interface ClassFormProps {
  readonly initialDraft: KerningClassDraft;
  readonly onSave: (draft: KerningClassDraft) => void;
  readonly onCancel: () => void;
  /** Absent for a class that is not saved yet. */
  readonly onDelete?: () => void;
}

function listAccentedIds(font: Font, glyphIds: readonly GlyphId[]): GlyphId[] {
  return listSortedGlyphs(font)
    .map(({ id }) => id)
    .filter((id) => !glyphIds.includes(id) && glyphIds.includes(findKerningKeyGlyphId(font, id)));
}

/** Names the glyphs that saving takes out of other classes. */
function describeMoves(font: Font, { id, side, glyphIds }: KerningClassDraft): string | null {
  const labels = [...new Set(glyphIds)]
    .filter((glyphId) => (findKerningClass(font.kerning, glyphId, side)?.id ?? id) !== id)
    .map((glyphId) => getGlyphLabelById(font, glyphId));
  if (labels.length === 0) return null;
  return `A glyph can be in one ${side} class, so ${formatList(labels)} will move here.`;
}

export function ClassForm({ initialDraft, onSave, onCancel, onDelete }: ClassFormProps) {
  const font = useFont();
  const [name, setName] = useState(initialDraft.name);
  const [glyphText, setGlyphText] = useState(formatGlyphSequence(font, initialDraft.glyphIds));
  const [showsErrors, setShowsErrors] = useState(false);

  const { glyphIds, unknownTokens } = parseGlyphSequence(font, glyphText);
  const draft = { ...initialDraft, name, glyphIds };
  const errors = validateKerningClass(font.kerning, draft);
  const accentedIds = listAccentedIds(font, glyphIds);
  const moves = describeMoves(font, draft);

  function saveDraft() {
    if (errors.name || errors.glyphIds || unknownTokens.length > 0) setShowsErrors(true);
    else onSave(draft);
  }

  return (
    <>
      <SheetBody>
        <TextField
          label="Class name"
          value={name}
          onChangeText={setName}
          maxLength={MAX_CLASS_NAME_LENGTH}
          autoCorrect={false}
          error={showsErrors ? errors.name : null}
        />
        <GlyphSequenceField
          font={font}
          label="Glyphs"
          hint={`Type letters whose ${draft.side === 'left' ? 'right' : 'left'} sides look alike.`}
          value={glyphText}
          onChangeText={setGlyphText}
          error={showsErrors ? errors.glyphIds : null}
        />
        {moves && (
          <Text variant="caption" color="warning">
            {moves}
          </Text>
        )}
        {accentedIds.length > 0 && (
          <Button
            label={`Add ${formatCount(accentedIds.length, 'accented letter')}`}
            variant="secondary"
            size="medium"
            onPress={() => setGlyphText(`${glyphText} ${formatGlyphSequence(font, accentedIds)}`)}
          />
        )}
        {onDelete && (
          <Button
            label="Delete class"
            variant="plainDestructive"
            size="medium"
            onPress={onDelete}
          />
        )}
      </SheetBody>
      <SheetFooter>
        <View style={styles.actions}>
          <Button label="Cancel" variant="neutral" onPress={onCancel} style={styles.action} />
          <Button label="Save" onPress={saveDraft} style={styles.action} />
        </View>
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
