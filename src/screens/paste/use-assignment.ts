import { useState } from 'react';

import type { Font } from '@/core/font/types';
import {
  assignCharacters,
  canJoinWithNext,
  joinWithNext,
  listTypedCodePoints,
} from '@/core/formats/svg/assignment';
import { adjustPlacement, estimatePlacement, NO_ADJUSTMENT } from '@/core/formats/svg/placement';
import type { Artwork } from '@/core/formats/svg/types';

import type { StripItem } from './artwork-strip';

/** The state of the assignment sheet, which shows one row of unnamed drawings at a time. */
export function useAssignment(font: Font, initialArtworks: readonly Artwork[]) {
  const [sourceArtworks, setSourceArtworks] = useState(initialArtworks);
  const [text, setText] = useState('');
  const [adjustment, setAdjustment] = useState(NO_ADJUSTMENT);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  /** `null` follows the typing. */
  const [chosenRowIndex, setChosenRowIndex] = useState<number | null>(null);

  const artworks = assignCharacters(font, sourceArtworks, text);
  const unnamedItems = sourceArtworks
    .flatMap(({ target }, index) => (target ? [] : [index]))
    .map((index, position): StripItem => ({
      artwork: artworks[index]!,
      index,
      number: position + 1,
    }));
  const typedCount = listTypedCodePoints(text).length;
  const nextItem = unnamedItems[Math.min(typedCount, unnamedItems.length - 1)]!;
  const rowIndices = [...new Set(unnamedItems.map(({ artwork }) => artwork.rowIndex))];
  const rowIndex =
    rowIndices.find((index) => index === chosenRowIndex) ?? nextItem.artwork.rowIndex;

  function replaceArtworks(nextArtworks: readonly Artwork[]): void {
    setSourceArtworks(nextArtworks);
    setSelectedIndex(null);
  }

  return {
    artworks,
    placement: adjustPlacement(estimatePlacement(artworks, font.metrics), adjustment),
    text,
    typedCount,
    unnamedCount: unnamedItems.length,
    /** The index of the drawing that receives the next typed character. */
    nextIndex: nextItem.index,
    rowItems: unnamedItems.filter(({ artwork }) => artwork.rowIndex === rowIndex),
    rowCount: rowIndices.length,
    rowPosition: rowIndices.indexOf(rowIndex),
    sizeFactor: adjustment.sizeFactor,
    rowShift: adjustment.rowShifts[rowIndex] ?? 0,
    selectedIndex,
    canJoinSelected: selectedIndex !== null && canJoinWithNext(sourceArtworks, selectedIndex),

    changeText(nextText: string) {
      setText(nextText);
      setChosenRowIndex(null);
      setSelectedIndex(null);
    },
    showRow(rowPosition: number) {
      setChosenRowIndex(rowIndices[rowPosition] ?? null);
      setSelectedIndex(null);
    },
    setSizeFactor: (sizeFactor: number) => setAdjustment({ ...adjustment, sizeFactor }),
    setRowShift: (shift: number) =>
      setAdjustment({ ...adjustment, rowShifts: { ...adjustment.rowShifts, [rowIndex]: shift } }),
    toggleSelection: (index: number) => setSelectedIndex(index === selectedIndex ? null : index),
    joinSelected: () => replaceArtworks(joinWithNext(sourceArtworks, selectedIndex ?? 0)),
    removeSelected: () =>
      replaceArtworks(sourceArtworks.filter((_, index) => index !== selectedIndex)),
  };
}
