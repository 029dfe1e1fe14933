import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listProofTexts } from '@/core/characters/proof-texts';
import { getStylisticSetTag } from '@/core/font/feature-edits';
import { getGlyph } from '@/core/font/glyph-lookup';
import type { Font, GlyphId } from '@/core/font/types';
import type { FeatureSwitches } from '@/core/shaping/types';
import { FontText } from '@/screens/shared/font-text';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { TextField } from '@/ui/text-field';

const MAX_EXAMPLE_COUNT = 4;
const MAX_SAMPLE_LENGTH = 120;

function listSwitches({ features }: Font) {
  const hasAlternates = features.alternates.length > 0;
  return [
    { tag: 'liga', label: 'Ligatures', isOnByDefault: true, isUsed: features.ligatures.length > 0 },
    { tag: 'salt', label: 'Alternates', isOnByDefault: false, isUsed: hasAlternates },
    ...features.stylisticSets.map(({ number, label }) => ({
      tag: getStylisticSetTag(number),
      label,
      isOnByDefault: false,
      isUsed: true,
    })),
    {
      tag: 'calt',
      label: 'Vary letters',
      isOnByDefault: true,
      isUsed: hasAlternates && features.cyclesAlternates,
    },
  ].filter(({ isUsed }) => isUsed);
}

/** A phrase, followed by the input of the rules that it does not show. */
function getDefaultSample(font: Font): string {
  const { ligatures, alternates, stylisticSets } = font.features;
  const isLatin = font.characterSets.some((id) => id !== 'kana' && id !== 'thai');
  const phrase = isLatin ? 'office giraffe' : (listProofTexts(font.characterSets)[0]?.text ?? '');
  const inputs: (readonly GlyphId[])[] = [
    ...ligatures.map(({ componentIds }) => componentIds),
    ...alternates.map(({ baseId }) => [baseId, baseId, baseId]),
    ...stylisticSets.flatMap(({ substitutions }) => Object.keys(substitutions).map((id) => [id])),
  ];
  const examples = inputs
    .map((ids) => String.fromCodePoint(...ids.flatMap((id) => getGlyph(font, id).codePoint ?? [])))
    .filter((example) => !phrase.includes(example));
  return [phrase, ...[...new Set(examples)].slice(0, MAX_EXAMPLE_COUNT)].join(' ');
}

/** Live text with one switch per feature. The switches affect this sample only. */
export function FeatureSample({ font }: { readonly font: Font }) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [switches, setSwitches] = useState<FeatureSwitches>({});
  const text = typedText ?? getDefaultSample(font);
  const featureSwitches = listSwitches(font);
  return (
    <Card style={styles.card}>
      <View style={styles.sampleRow}>
        <FontText font={font} text={text} fontSize={32} switches={switches} style={styles.sample} />
        <IconButton
          icon={Keyboard}
          color="textSecondary"
          accessibilityLabel="Edit the sample"
          isOn={isEditing}
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      {isEditing && (
        <TextField
          label="Sample text"
          value={text}
          onChangeText={setTypedText}
          onSubmitEditing={() => setIsEditing(false)}
          maxLength={MAX_SAMPLE_LENGTH}
          autoFocus
          autoCapitalize="none"
          returnKeyType="done"
        />
      )}
      {featureSwitches.length > 0 && (
        <View style={styles.switches}>
          {featureSwitches.map(({ tag, label, isOnByDefault }) => {
            const isOn = switches[tag] ?? isOnByDefault;
            return (
              <Chip
                key={tag}
                role="checkbox"
                label={label || tag}
                ground="background"
                isSelected={isOn}
                onPress={() => setSwitches({ ...switches, [tag]: !isOn })}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  sampleRow: { flexDirection: 'row', marginRight: -8 },
  sample: { flex: 1 },
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
