import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listProofTexts } from '@/core/characters/proof-texts';
import type { Font } from '@/core/font/types';
import { useProjectSession } from '@/store/session-context';
import { Chip, ChipRow } from '@/ui/chip';
import { TextField } from '@/ui/text-field';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { getSampleText } from './sample-text';

/** Every glyph of the sample is repositioned on each drag step, so its length is bounded. */
const MAX_SAMPLE_LENGTH = 400;

/** Saves each change at once, so that the text above it is always what is typed. */
export function SampleTextEditor({ font }: { readonly font: Font }) {
  const session = useProjectSession();
  const [text, setText] = useState(getSampleText(font));

  function saveText(sampleText: string) {
    setText(sampleText);
    session.applyEdit((current) => ({ ...current, sampleText }));
  }

  return (
    <View style={styles.editor}>
      <ChipRow>
        {listProofTexts(font.characterSets).map((proof) => (
          <Chip
            key={proof.label}
            role="radio"
            label={proof.label}
            ground="fill"
            isSelected={proof.text === text}
            onPress={() => saveText(proof.text)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Your sample text"
        value={text}
        onChangeText={saveText}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_SAMPLE_LENGTH}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 4, paddingTop: 8, paddingBottom: SCREEN_MARGIN },
  field: { marginHorizontal: SCREEN_MARGIN },
});
