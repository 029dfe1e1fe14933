import { StyleSheet } from 'react-native';

import type { Font } from '@/core/font/types';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';

import { FontText } from './font-text';
import { canSetText } from './specimen-text';

const FONT_SIZE = 50;
/** Longer names would shrink until they are smaller than body text, so they wrap. */
const MAX_ONE_LINE_NAME_LENGTH = 22;
const WRAPPED_FONT_SIZE = 30;

interface FamilyTitleProps {
  readonly font: Font;
  readonly color?: ColorName;
  readonly showsColor?: boolean;
}

/** The family name, set in the font if it has all the characters and otherwise in the system font. */
export function FamilyTitle({ font, color = 'textPrimary', showsColor }: FamilyTitleProps) {
  const colors = useColors();
  const name = font.familyName.trim() || 'Untitled font';
  const isLongName = name.length > MAX_ONE_LINE_NAME_LENGTH;

  if (!canSetText(buildLayoutRules(font), name)) {
    return (
      <Text variant={isLongName ? 'title' : 'largeTitle'} color={color} style={styles.plainTitle}>
        {name}
      </Text>
    );
  }
  return (
    <FontText
      font={font}
      text={name}
      color={colors[color]}
      showsColor={showsColor}
      fontSize={isLongName ? WRAPPED_FONT_SIZE : FONT_SIZE}
      overflow={isLongName ? 'wrap' : 'shrink'}
    />
  );
}

const styles = StyleSheet.create({ plainTitle: { marginVertical: 6 } });
