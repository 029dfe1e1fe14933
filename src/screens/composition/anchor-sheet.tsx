import { useState } from 'react';

import { isDefaultAnchorName } from '@/core/font/composition/attachment';
import { listEditableAnchors } from '@/core/font/composition/editor-parts';
import { moveAnchor, resetAnchor } from '@/core/font/composition/edits';
import { createAnchorPreviewText, createMarkPreview } from '@/core/font/composition/mark-previews';
import { getGlyph, getGlyphLabel } from '@/core/font/glyph-lookup';
import type { GlyphId } from '@/core/font/types';
import { useGlyphEdit } from '@/screens/shared/use-glyph-edit';
import { useFont } from '@/store/session-context';
import { Sheet, SheetBody } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ChoiceChips } from './choice-chips';
import { PositionFields } from './position-fields';
import { PreviewCard } from './preview-card';

const ANCHOR_LABELS: Readonly<Record<string, string>> = {
  top: 'Marks above',
  bottom: 'Marks below',
  center: 'Marks across',
  cedilla: 'Cedilla',
  ogonek: 'Ogonek',
  horn: 'Horn',
  voicing: 'Voicing marks',
};

/** An imported anchor keeps its name. */
function getAnchorLabel(name: string): string {
  if (!isDefaultAnchorName(name)) return name;
  return ANCHOR_LABELS[name] ?? 'On the letter';
}

function AnchorControls({ glyphId }: { readonly glyphId: GlyphId }) {
  const font = useFont();
  const applyEdit = useGlyphEdit(glyphId);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const glyph = getGlyph(font, glyphId);
  const anchors = listEditableAnchors(font, glyphId);
  const anchor = anchors[selectedIndex] ?? anchors[0];
  if (!anchor)
    return <Text color="textSecondary">Draw this glyph first. Its anchors follow its shape.</Text>;

  const { name, point, isMoved } = anchor;
  const preview = glyph.isMark
    ? createMarkPreview(font, glyphId)
    : { font, text: createAnchorPreviewText(font, glyphId, name) };
  return (
    <>
      {preview?.text ? <PreviewCard font={preview.font} text={preview.text} /> : null}
      <ChoiceChips
        accessibilityLabel="Anchor"
        labels={anchors.map((candidate) => getAnchorLabel(candidate.name))}
        selectedIndex={anchors.indexOf(anchor)}
        onSelect={setSelectedIndex}
      />
      <Text variant="caption" color="textSecondary">
        {name.startsWith('_')
          ? 'This point is pinned to each letter, so the mark moves the opposite way.'
          : `Marks are pinned to this point in every glyph built on ${getGlyphLabel(glyph)}.`}
      </Text>
      <PositionFields
        key={name}
        point={point}
        metrics={font.metrics}
        resetLabel="Follow the shape again"
        onChange={(position) =>
          applyEdit((current) => moveAnchor(current, glyphId, name, position))
        }
        onReset={
          isMoved ? () => applyEdit((current) => resetAnchor(current, glyphId, name)) : undefined
        }
      />
    </>
  );
}

interface AnchorSheetProps {
  readonly glyphId: GlyphId;
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** Exact anchor positions of a letter or a mark. */
export function AnchorSheet({ glyphId, isOpen, onClose }: AnchorSheetProps) {
  return (
    <Sheet isOpen={isOpen} title="Anchors" onClose={onClose}>
      <SheetBody>
        <AnchorControls glyphId={glyphId} />
      </SheetBody>
    </Sheet>
  );
}
