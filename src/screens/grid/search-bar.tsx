import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { TextInput } from '@/ui/text-input';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@/ui/tokens';

interface SearchBarProps {
  readonly query: string;
  readonly onChange: (query: string) => void;
  readonly onClose: () => void;
}

/** Replaces the grid's header during a search. */
export function SearchBar({ query, onChange, onClose }: SearchBarProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <Search size={18} color={colors.textSecondary} />
        <TextInput
          accessibilityLabel="Search glyphs"
          placeholder="Letters, name or U+00DF"
          value={query}
          onChangeText={onChange}
          autoFocus
          autoCapitalize="none"
          returnKeyType="search"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.input}
        />
      </View>
      <Button
        label="Cancel"
        accessibilityLabel="Cancel search"
        variant="plain"
        size="medium"
        onPress={onClose}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, height: MIN_TOUCH_SIZE, fontSize: 16 },
}));
