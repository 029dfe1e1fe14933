import { StyleSheet } from 'react-native';

import { CHARACTER_SETS } from '@/core/characters/character-sets';
import type { CharacterSetId } from '@/core/characters/types';
import { RowList } from '@/ui/card';
import { CheckedRow } from '@/ui/row';
import { Text } from '@/ui/text';
import { useIsNarrow } from '@/ui/use-is-narrow';

interface CharacterSetListProps {
  readonly setIds: readonly CharacterSetId[];
  readonly checkedIds: readonly CharacterSetId[];
  readonly onChange: (checkedIds: readonly CharacterSetId[]) => void;
}

/** One checkbox per character set. */
export function CharacterSetList({ setIds, checkedIds, onChange }: CharacterSetListProps) {
  const showsSamples = !useIsNarrow();
  return (
    <RowList>
      {setIds.map((setId) => (
        <CheckedRow
          key={setId}
          role="checkbox"
          title={CHARACTER_SETS[setId].label}
          subtitle={CHARACTER_SETS[setId].description}
          trailing={
            showsSamples && (
              <Text
                aria-hidden
                allowFontScaling={false}
                color="textSecondary"
                style={styles.sample}
              >
                {CHARACTER_SETS[setId].sample}
              </Text>
            )
          }
          isChecked={checkedIds.includes(setId)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...checkedIds, setId] : checkedIds.filter((id) => id !== setId))
          }
        />
      ))}
    </RowList>
  );
}

const styles = StyleSheet.create({ sample: { fontSize: 17, lineHeight: 26 } });
