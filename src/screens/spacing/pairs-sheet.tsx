import { FlashList, type FlashListRef } from '@shopify/flash-list';
import List from 'lucide-react-native/icons/list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseGlyphSequence } from '@/core/font/glyph-sequence';
import {
  filterPairsByGlyphs,
  isKerningException,
  listKerningPairs,
} from '@/core/font/kerning-list';
import type { KerningMatch } from '@/core/font/kerning-lookup';
import type { Font } from '@/core/font/types';
import { UndoButtons } from '@/screens/shared/undo-buttons';
import { useFont, useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Sheet, SheetBody } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

import { PairRow } from './pair-row';

/** The list shrinks from this height to fit the sheet. */
const LIST_HEIGHT = 460;

const FILTERS = {
  All: () => true,
  Manual: ({ pair }) => pair.origin === 'manual',
  Locked: ({ pair }) => pair.isLocked,
  Exceptions: ({ left, right }, { kerning }) => isKerningException(kerning, left, right),
} satisfies Record<string, (match: KerningMatch, font: Font) => boolean>;

type FilterName = keyof typeof FILTERS;

function searchPairs(font: Font, pairs: KerningMatch[], query: string): KerningMatch[] {
  if (query.trim() === '') return pairs;
  const { glyphIds, unknownTokens } = parseGlyphSequence(font, query);
  return unknownTokens.length > 0 ? [] : filterPairsByGlyphs(font.kerning, pairs, glyphIds);
}

function PairList({ onAutoKern }: { readonly onAutoKern: () => void }) {
  const session = useProjectSession();
  const font = useFont();
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('All');
  const listRef = useRef<FlashListRef<KerningMatch>>(null);
  const focusedIndexRef = useRef<number | null>(null);

  const allPairs = listKerningPairs(font);
  const foundPairs = searchPairs(font, allPairs, query);
  const filterPairs = (name: FilterName) =>
    foundPairs.filter((match) => FILTERS[name](match, font));
  const shownPairs = filterPairs(filterName);

  if (allPairs.length === 0) {
    return (
      <SheetBody>
        <EmptyState
          icon={List}
          title="No pairs yet"
          message="Drag the handle below a gap, or let Auto kern find the pairs that need it."
        >
          <Button label="Try Auto kern" onPress={onAutoKern} />
        </EmptyState>
      </SheetBody>
    );
  }

  /** The list shrinks when the keyboard opens, which could hide the value that is being typed. */
  function revealFocusedRow() {
    const index = focusedIndexRef.current;
    focusedIndexRef.current = null;
    if (index !== null) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function showAllPairs() {
    setQuery('');
    setFilterName('All');
  }

  return (
    <>
      <TextField
        label="Find a letter or a pair"
        placeholder="AV"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.search}
      />
      <ChipRow>
        {(Object.keys(FILTERS) as FilterName[]).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={`${name} ${filterPairs(name).length}`}
            ground="fill"
            isSelected={name === filterName}
            onPress={() => setFilterName(name)}
          />
        ))}
      </ChipRow>
      <View role="list" onLayout={revealFocusedRow} style={styles.list}>
        <FlashList
          ref={listRef}
          data={shownPairs}
          keyExtractor={({ left, right }) => `${left} ${right}`}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <PairRow
              font={font}
              match={item}
              onFocus={() => (focusedIndexRef.current = index)}
              onEdit={(edit) => session.applyEdit(edit, 'spacing')}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No pair matches"
              message="Try other letters or another filter."
            >
              <Button label="Show all pairs" variant="secondary" onPress={showAllPairs} />
            </EmptyState>
          }
        />
      </View>
    </>
  );
}

interface PairsSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  readonly onAutoKern: () => void;
}

export function PairsSheet({ isOpen, onClose, onAutoKern }: PairsSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      title="All pairs"
      onClose={onClose}
      headerActions={
        <>
          <UndoButtons scope="spacing" />
          <Button label="Done" variant="plain" size="medium" onPress={onClose} />
        </>
      }
    >
      <PairList onAutoKern={onAutoKern} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: 16, marginBottom: 4 },
  list: { height: LIST_HEIGHT, flexShrink: 1 },
});
