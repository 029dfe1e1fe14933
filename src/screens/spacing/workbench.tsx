import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { NO_SIDE_BEARING_CHANGE } from '@/core/font/side-bearings';
import type { Font, FontEdit } from '@/core/font/types';
import { getKerningGlyphId, type SpacingPreview } from '@/core/spacing/preview';
import { useProjectSession } from '@/store/session-context';
import { Card, Separator } from '@/ui/card';

import { resolveDrag, type Drag } from './drag';
import { FocusLine } from './focus-line';
import { GapInspector } from './gap-inspector';
import { GlyphInspector } from './glyph-inspector';
import { layoutSample } from './sample-layout';
import { SelectableParagraph } from './sample-paragraph';
import { getSampleText } from './sample-text';
import { SampleTextEditor } from './sample-text-editor';
import {
  findSelectedItem,
  findTappedItem,
  listLineItems,
  type SelectedItem,
  type Selection,
} from './selection';
import type { PairOnlyMode } from './use-pair-only-mode';

const NO_PREVIEW: SpacingPreview = {};
/** A longer text scrolls, so that the values below it stay in view. The half line shows that. */
const VISIBLE_LINE_COUNTS = { short: 2.5, tall: 3.5 };
const MIN_TALL_WINDOW_HEIGHT = 700;

interface WorkbenchProps {
  readonly font: Font;
  /** Points. */
  readonly width: number;
  readonly isEditingText: boolean;
  readonly pairOnlyMode: PairOnlyMode;
}

/** The sample text with its selection, and the values of that selection. */
export function Workbench({ font, width, isEditingText, pairOnlyMode }: WorkbenchProps) {
  const session = useProjectSession();
  const [selection, setSelection] = useState<(Selection & { originX: number | null }) | null>(null);
  const [drag, setDrag] = useState<Drag | null>(null);

  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const text = getSampleText(font);
  const layout = layoutSample(font, text, width);
  const itemsByLine = layout.lines.map((line, lineIndex) => listLineItems(font, line, lineIndex));
  const items = itemsByLine.flat();
  const item = findSelectedItem(items, selection);
  const preview =
    (item && drag && resolveDrag(font, item, drag, pairOnlyMode.isOn)?.preview) ?? NO_PREVIEW;

  function selectItem(newItem: SelectedItem | undefined, originX: number | null = null) {
    if (newItem) setSelection({ kind: newItem.kind, textIndex: newItem.textIndex, originX });
  }

  function applyEdit(edit: FontEdit) {
    session.applyEdit(edit, 'spacing');
  }

  function endDrag(draggedItem: SelectedItem, finalDrag: Drag | null) {
    const result = finalDrag && resolveDrag(font, draggedItem, finalDrag, pairOnlyMode.isOn);
    if (result) applyEdit(result.edit);
    setDrag(null);
  }

  function renderInspector({ first, second }: SelectedItem): ReactNode {
    if (first.glyph && second?.glyph) {
      return (
        <GapInspector
          font={font}
          leftGlyphId={getKerningGlyphId(first.glyph)}
          rightGlyphId={getKerningGlyphId(second.glyph)}
          value={preview.getKerning?.(first.glyph, second.glyph) ?? first.kerning}
          pairOnlyMode={pairOnlyMode}
          onEdit={applyEdit}
        />
      );
    }
    const change = first.glyph && preview.getSideBearingChange?.(first.glyph);
    return (
      <GlyphInspector
        font={font}
        shaped={first}
        change={change ?? NO_SIDE_BEARING_CHANGE}
        onEdit={applyEdit}
      />
    );
  }

  const focusedItem = isEditingText ? undefined : item;
  return (
    <>
      <Card style={styles.card}>
        {focusedItem && (
          <>
            <FocusLine
              font={font}
              width={width}
              line={layout.lines[focusedItem.lineIndex] ?? []}
              lineItems={itemsByLine[focusedItem.lineIndex] ?? []}
              selectedItem={focusedItem}
              originX={selection?.textIndex === focusedItem.textIndex ? selection.originX : null}
              preview={preview}
              onSelect={selectItem}
              onDrag={setDrag}
              onDragEnd={endDrag}
            />
            <Separator />
          </>
        )}
        <ScrollView
          nestedScrollEnabled
          style={{
            maxHeight:
              VISIBLE_LINE_COUNTS[isTall ? 'tall' : 'short'] * layout.lineHeight * layout.scale +
              12,
          }}
          contentContainerStyle={styles.paragraph}
        >
          <SelectableParagraph
            text={text}
            layout={layout}
            preview={preview}
            selectedItem={focusedItem}
            onTap={(lineIndex, x) => selectItem(findTappedItem(itemsByLine[lineIndex] ?? [], x))}
            onStep={(direction) => selectItem(item && items[items.indexOf(item) + direction])}
          />
        </ScrollView>
        {isEditingText && (
          <>
            <Separator />
            <SampleTextEditor font={font} />
          </>
        )}
      </Card>
      {focusedItem && (
        <Fragment key={`${focusedItem.kind} ${focusedItem.textIndex}`}>
          {renderInspector(focusedItem)}
        </Fragment>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  paragraph: { paddingTop: 6, paddingBottom: 10 },
});
