import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { formatCodePoint } from '@/core/characters/production-names';
import { deleteGlyph } from '@/core/font/delete-glyph';
import { clearGlyph } from '@/core/font/glyph-edits';
import { getGlyphLabel, hasDrawing } from '@/core/font/glyph-lookup';
import type { Font, Glyph, GlyphId } from '@/core/font/types';
import { DeleteGlyphSheet } from '@/screens/shared/delete-glyph-sheet';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { GlyphTile } from '@/screens/shared/glyph-tile';
import { useUndoableEdit } from '@/screens/shared/use-undoable-edit';
import { ActionSheet, type SheetAction } from '@/ui/action-sheet';
import { Row } from '@/ui/row';

interface GlyphActionsProps {
  readonly font: Font;
  /** The glyph that was long-pressed; `null` closes the menu. */
  readonly glyphId: GlyphId | null;
  readonly onOpen: (glyphId: GlyphId) => void;
  readonly onClose: () => void;
}

/** The menu of a grid cell, and the confirmation of its Delete action. */
export function GlyphActions({ font, glyphId, onOpen, onClose }: GlyphActionsProps) {
  const applyUndoableEdit = useUndoableEdit();
  const [deletedGlyphId, setDeletedGlyphId] = useState<GlyphId | null>(null);
  const glyph = glyphId === null ? undefined : font.glyphs[glyphId];

  function listActions(target: Glyph): SheetAction[] {
    return [
      { label: 'Open in the editor', icon: Brush, onPress: () => onOpen(target.id) },
      {
        label: 'Clear drawing',
        description: 'Keeps the glyph, its kerning and its features',
        icon: Eraser,
        isDisabled: !hasDrawing(target),
        onPress: () =>
          applyUndoableEdit(
            (current) => clearGlyph(current, target.id),
            `Cleared “${getGlyphLabel(target)}”`,
          ),
      },
      {
        label: 'Delete…',
        icon: Trash,
        isDestructive: true,
        onPress: () => setDeletedGlyphId(target.id),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isOpen={glyph !== undefined}
        title="Glyph"
        actions={glyph ? listActions(glyph) : []}
        onClose={onClose}
      >
        {glyph && (
          <Row
            leading={<GlyphTile font={font} glyphId={glyph.id} />}
            title={glyph.name}
            subtitle={glyph.codePoint === null ? 'No character' : formatCodePoint(glyph.codePoint)}
          />
        )}
      </ActionSheet>
      <DeleteGlyphSheet
        font={font}
        glyphId={deletedGlyphId}
        onConfirm={(id) =>
          applyUndoableEdit(
            (current) => deleteGlyph(current, id),
            `Deleted “${getGlyphLabelById(font, id)}”`,
          )
        }
        onClose={() => setDeletedGlyphId(null)}
      />
    </>
  );
}
