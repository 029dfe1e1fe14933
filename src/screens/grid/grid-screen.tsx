import { useEffect, useState } from 'react';

import { CHARACTER_SETS } from '@/core/characters/character-sets';
import type { CharacterSetId } from '@/core/characters/types';
import { addCharacters, addCharacterSets } from '@/core/font/glyph-edits';
import { filterGlyphs, type GlyphFilter } from '@/core/font/glyph-filter';
import { findGlyphByCodePoint } from '@/core/font/glyph-lookup';
import type { GlyphId } from '@/core/font/types';
import { PasteSheets } from '@/screens/paste/paste-sheets';
import { usePaste } from '@/screens/paste/use-paste';
import { useOpenGlyph } from '@/screens/shared/use-open-glyph';
import { useScreenBackButton } from '@/screens/shared/use-screen-back-button';
import { useServices } from '@/services/services-context';
import { useFont, useProjectSession } from '@/store/session-context';
import { Screen } from '@/ui/screen';

import { AddCharactersSheet } from './add-characters-sheet';
import { FilterChips } from './filter-chips';
import { GlyphActions } from './glyph-actions';
import { GlyphList } from './glyph-list';
import { GridEmptyState } from './grid-empty-state';
import { GridHeader } from './grid-header';
import { QuickDrawOffer } from './quick-draw-offer';
import { SearchBar } from './search-bar';

const HIGHLIGHT_MS = 2500;

export function GridScreen() {
  const { haptics } = useServices();
  const session = useProjectSession();
  const font = useFont();
  const openGlyph = useOpenGlyph();
  const [filter, setFilter] = useState<GlyphFilter>('all');
  /** `null` while the search bar is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [menuGlyphId, setMenuGlyphId] = useState<GlyphId | null>(null);
  const [highlightedId, setHighlightedId] = useState<GlyphId | null>(null);

  useEffect(() => {
    if (highlightedId === null) return;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  useScreenBackButton(query !== null, () => setQuery(null));

  function showGlyphActions(glyphId: GlyphId) {
    haptics.playFeedback('impact');
    setMenuGlyphId(glyphId);
  }

  function revealGlyph(glyphId: GlyphId | undefined) {
    setFilter('all');
    setQuery(null);
    setHighlightedId(glyphId ?? null);
  }

  const paste = usePaste(revealGlyph);

  function addAndReveal(codePoints: readonly number[], setIds: readonly CharacterSetId[]) {
    const requested = [...codePoints, ...setIds.flatMap((id) => CHARACTER_SETS[id].codePoints)];
    const revealed =
      requested.find((codePoint) => !findGlyphByCodePoint(font, codePoint)) ?? requested[0];
    session.applyEdit((current) => addCharacters(addCharacterSets(current, setIds), codePoints));
    setIsAdding(false);
    revealGlyph(
      revealed === undefined ? undefined : findGlyphByCodePoint(session.getFont(), revealed)?.id,
    );
  }

  const glyphIds = filterGlyphs(font, filter, query ?? '').map((glyph) => glyph.id);

  return (
    <Screen isAboveTabBar>
      {query === null ? (
        <GridHeader
          font={font}
          onSearch={() => setQuery('')}
          onPaste={paste.pasteClipboard}
          onAdd={() => setIsAdding(true)}
        />
      ) : (
        <SearchBar query={query} onChange={setQuery} onClose={() => setQuery(null)} />
      )}
      <FilterChips characterSets={font.characterSets} filter={filter} onChange={setFilter} />
      <GlyphList
        // Each filter starts at the top of its own list.
        key={filter}
        glyphIds={glyphIds}
        highlightedId={highlightedId}
        emptyState={
          <GridEmptyState
            filter={filter}
            isSearching={Boolean(query)}
            onShowAll={() => setFilter('all')}
            onAddCharacters={() => setIsAdding(true)}
          />
        }
        onOpen={openGlyph}
        onShowActions={showGlyphActions}
      />
      {query === null && glyphIds.length > 0 && <QuickDrawOffer font={font} />}
      <AddCharactersSheet
        isOpen={isAdding}
        font={font}
        initialText={query ?? ''}
        onAdd={addAndReveal}
        onImportSvg={() => {
          setIsAdding(false);
          paste.importSvgFile();
        }}
        onClose={() => setIsAdding(false)}
      />
      <GlyphActions
        font={font}
        glyphId={menuGlyphId}
        onOpen={openGlyph}
        onClose={() => setMenuGlyphId(null)}
      />
      <PasteSheets paste={paste} />
    </Screen>
  );
}
