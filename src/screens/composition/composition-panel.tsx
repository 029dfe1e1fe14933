import { useState } from 'react';

import { decomposeGlyph } from '@/core/font/composition/decompose';
import { listSourceGlyphIds } from '@/core/font/composition/editor-parts';
import { isBuildable, listMissingParts } from '@/core/font/composition/missing-parts';
import { listStarterParts } from '@/core/font/composition/start-from-parts';
import { clearGlyph } from '@/core/font/glyph-edits';
import { getGlyph, hasDrawing } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type { GlyphId } from '@/core/font/types';
import { useGlyphEdit } from '@/screens/shared/use-glyph-edit';
import { useFont } from '@/store/session-context';
import { ConfirmSheet } from '@/ui/confirm-sheet';

import { BuiltGlyphSheet } from './built-glyph-sheet';
import { MarkRow } from './mark-row';
import { MissingPartsRow } from './missing-parts-row';
import { PanelAction, PanelMessage, PanelRow } from './panel-row';
import { PartTiles } from './part-tiles';
import { StarterRow } from './starter-row';

/** By the number of source glyphs; the dotted circle has none. */
const BUILT_MESSAGES = ['Built for you', 'Built from this'];

interface CompositionPanelProps {
  readonly glyphId: GlyphId;
  /** The user chose "Draw it myself": the built glyph is only a guide until the first stroke. */
  readonly isDrawingOver: boolean;
  readonly onDrawingOverChange: (isDrawingOver: boolean) => void;
  readonly onOpenGlyph: (glyphId: GlyphId) => void;
}

function BuiltRow({
  glyphId,
  isDrawingOver,
  onDrawingOverChange,
  onOpenGlyph,
}: CompositionPanelProps) {
  const font = useFont();
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (isDrawingOver) {
    return (
      <PanelRow>
        <PanelMessage>Your first stroke replaces the built version.</PanelMessage>
        <PanelAction label="Keep built" onPress={() => onDrawingOverChange(false)} />
      </PanelRow>
    );
  }
  const sourceIds = listSourceGlyphIds(font, glyphId);
  return (
    <PanelRow>
      {sourceIds.length > 0 && (
        <PartTiles font={font} glyphIds={sourceIds} verb="Open" onPress={onOpenGlyph} />
      )}
      <PanelMessage>{BUILT_MESSAGES[sourceIds.length] ?? 'Built from these'}</PanelMessage>
      <PanelAction
        label="Adjust"
        accessibilityLabel="Adjust built glyph"
        onPress={() => setSheetOpen(true)}
      />
      <BuiltGlyphSheet
        glyphId={glyphId}
        isOpen={isSheetOpen}
        onClose={() => setSheetOpen(false)}
        onDrawOver={() => onDrawingOverChange(true)}
      />
    </PanelRow>
  );
}

function ComponentsRow({ glyphId, onOpenGlyph }: CompositionPanelProps) {
  const font = useFont();
  const applyEdit = useGlyphEdit(glyphId);
  return (
    <PanelRow>
      <PartTiles
        font={font}
        glyphIds={listSourceGlyphIds(font, glyphId)}
        verb="Open"
        onPress={onOpenGlyph}
      />
      <PanelMessage>Reused here</PanelMessage>
      <PanelAction
        label="Decompose"
        onPress={() => applyEdit((current) => decomposeGlyph(current, glyphId))}
      />
    </PanelRow>
  );
}

function OwnDrawingRow({ glyphId, onDrawingOverChange }: CompositionPanelProps) {
  const applyEdit = useGlyphEdit(glyphId);
  const [isConfirming, setConfirming] = useState(false);
  return (
    <PanelRow>
      <PanelMessage>Your drawing is used instead of a built one.</PanelMessage>
      <PanelAction label="Use built" onPress={() => setConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Use the built version?"
        message="Your drawing of this glyph is removed, and it is built from its parts again. Undo brings it back."
        confirmLabel="Remove my drawing"
        onClose={() => setConfirming(false)}
        onConfirm={() => {
          onDrawingOverChange(false);
          applyEdit((font) => clearGlyph(font, glyphId));
        }}
      />
    </PanelRow>
  );
}

/**
 * One row between the canvas and the tools, for a glyph that is made of parts or is itself a mark.
 * No stroke adds or removes the row, so the canvas never moves while the user draws.
 */
export function CompositionPanel(props: CompositionPanelProps) {
  const { glyphId, onOpenGlyph } = props;
  const font = useFont();
  const glyph = getGlyph(font, glyphId);
  if (resolveGlyph(font, glyphId).status === 'built') return <BuiltRow {...props} />;
  if (glyph.components.length > 0) return <ComponentsRow {...props} />;
  if (glyph.isMark) return <MarkRow glyphId={glyphId} />;
  if (glyph.codePoint !== null && isBuildable(glyph.codePoint)) {
    const missingParts = listMissingParts(font, glyphId);
    if (hasDrawing(glyph) || missingParts.length === 0) return <OwnDrawingRow {...props} />;
    return (
      <MissingPartsRow
        codePoints={missingParts}
        outcome="to build this one."
        onOpenGlyph={onOpenGlyph}
      />
    );
  }
  if (listStarterParts(font, glyphId).length > 0)
    return <StarterRow glyphId={glyphId} onOpenGlyph={onOpenGlyph} />;
  return null;
}
