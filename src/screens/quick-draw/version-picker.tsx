import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { getGlyph, hasDrawing } from '@/core/font/glyph-lookup';
import type { Font, GlyphId } from '@/core/font/types';
import { listVersionIds, MAX_VERSION_COUNT } from '@/core/quick-draw/edits';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';

const ADD_LABEL = 'Draw another version';

interface VersionPickerProps {
  readonly font: Font;
  readonly baseId: GlyphId;
  readonly glyphId: GlyphId;
  readonly onSelect: (glyphId: GlyphId) => void;
  readonly onAdd: () => void;
}

/** Vary letters: the versions of one letter, which take turns in text. */
export function VersionPicker({ font, baseId, glyphId, onSelect, onAdd }: VersionPickerProps) {
  const versionIds = listVersionIds(font, baseId).slice(0, MAX_VERSION_COUNT);
  const canAdd = [baseId, glyphId].every((id) => hasDrawing(getGlyph(font, id)));
  const addProps = { accessibilityLabel: ADD_LABEL, isDisabled: !canAdd, onPress: onAdd };
  if (versionIds.length === 1) {
    return (
      <Button label="Another version" icon={Plus} variant="plain" size="medium" {...addProps} />
    );
  }
  return (
    <View role="radiogroup" aria-label="Version" style={styles.versions}>
      {versionIds.map((versionId, index) => (
        <Chip
          key={versionId}
          role="radio"
          label={['1st', '2nd', '3rd'][index] ?? ''}
          isSelected={versionId === glyphId}
          onPress={() => onSelect(versionId)}
        />
      ))}
      {versionIds.length < MAX_VERSION_COUNT && (
        <IconButton icon={Plus} color="accent" {...addProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
