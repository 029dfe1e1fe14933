import Brush from 'lucide-react-native/icons/brush';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Palette from 'lucide-react-native/icons/palette';
import SearchX from 'lucide-react-native/icons/search-x';

import type { GlyphFilter } from '@/core/font/glyph-filter';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

interface GridEmptyStateProps {
  readonly filter: GlyphFilter;
  readonly isSearching: boolean;
  readonly onShowAll: () => void;
  readonly onAddCharacters: () => void;
}

export function GridEmptyState({
  filter,
  isSearching,
  onShowAll,
  onAddCharacters,
}: GridEmptyStateProps) {
  const showAllButton = <Button label="Show all glyphs" variant="secondary" onPress={onShowAll} />;
  const addButton = (
    <Button label="Add more characters" variant="secondary" onPress={onAddCharacters} />
  );
  if (!isSearching && filter === 'drawn') {
    return (
      <EmptyState
        icon={Brush}
        title="Nothing drawn yet"
        message="Tap any letter to draw it. It then shows up here."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  if (!isSearching && filter === 'color') {
    return (
      <EmptyState
        icon={Palette}
        title="No colour letters yet"
        message="Open a letter, tap Layers and give a layer a colour."
      >
        {showAllButton}
      </EmptyState>
    );
  }
  if (!isSearching && filter === 'empty') {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Everything is drawn"
        message="Your font is ready to export, or to grow."
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No glyphs found"
      message="Nothing here matches. You can add any character to your font."
    >
      {addButton}
      {filter !== 'all' && <Button label="Show all glyphs" variant="plain" onPress={onShowAll} />}
    </EmptyState>
  );
}
