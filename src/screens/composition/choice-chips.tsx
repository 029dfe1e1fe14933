import { StyleSheet, View } from 'react-native';

import { Chip } from '@/ui/chip';
import { capitalizeText } from '@/ui/format';

interface ChoiceChipsProps {
  readonly accessibilityLabel: string;
  readonly labels: readonly string[];
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

/** Chooses one mark or anchor of several. With only one, there is nothing to show. */
export function ChoiceChips({
  accessibilityLabel,
  labels,
  selectedIndex,
  onSelect,
}: ChoiceChipsProps) {
  if (labels.length < 2) return null;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.chips}>
      {labels.map((label, index) => (
        <Chip
          key={index}
          role="radio"
          ground="fill"
          label={capitalizeText(label)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
