import { CHARACTER_SETS } from '@/core/characters/character-sets';
import type { CharacterSetId } from '@/core/characters/types';
import type { GlyphFilter } from '@/core/font/glyph-filter';
import { Chip, ChipRow } from '@/ui/chip';

const STATUS_FILTERS = [
  { id: 'all', label: 'All' },
  { id: 'drawn', label: 'Drawn' },
  { id: 'empty', label: 'Empty' },
  { id: 'color', label: 'Colour' },
] as const;

interface FilterChipsProps {
  readonly characterSets: readonly CharacterSetId[];
  readonly filter: GlyphFilter;
  readonly onChange: (filter: GlyphFilter) => void;
}

export function FilterChips({ characterSets, filter, onChange }: FilterChipsProps) {
  const filters = [...STATUS_FILTERS, ...characterSets.map((id) => CHARACTER_SETS[id])];
  return (
    <ChipRow>
      {filters.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          label={label}
          isSelected={id === filter}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipRow>
  );
}
