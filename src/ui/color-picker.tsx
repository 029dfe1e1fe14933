import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { convertToHex, convertToHsva, formatHexColor, parseHexColor, type Hsva } from './color';
import { ColorSwatch } from './color-swatch';
import { GradientPad, type PadPosition } from './gradient-pad';
import { FieldError } from './text-field';
import { TextInput } from './text-input';
import { createThemedStyles, useColors } from './theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from './tokens';

const PRESET_COLORS = [
  '#FF6B3DFF',
  '#FFC83DFF',
  '#2FBF71FF',
  '#2EA8FFFF',
  '#23226BFF',
  '#9B5DE5FF',
  '#F0457DFF',
  '#FFFFFFFF',
  '#000000FF',
];
const PURE_COLOR = { saturation: 1, value: 1, alpha: 1 };
const HUE_COLORS = [0, 1, 2, 3, 4, 5, 6].map((sector) =>
  convertToHex({ ...PURE_COLOR, hue: sector / 6 }),
);

interface ColorPickerProps {
  /** `#RRGGBBAA`, or `null` while no color is chosen. */
  readonly color: string | null;
  /** Offered ahead of the presets. */
  readonly usedColors?: readonly string[];
  /** The first swatch, such as one for no color. */
  readonly leadingSwatch?: ReactNode;
  /** Called for each step of a drag or of typing. */
  readonly onPreview: (color: string) => void;
  /** Called once when the user has chosen. */
  readonly onCommit: (color: string) => void;
}

/** Swatches, a saturation and brightness area, hue, opacity and hex entry. */
export function ColorPicker({
  color,
  usedColors = [],
  leadingSwatch,
  onPreview,
  onCommit,
}: ColorPickerProps) {
  const colors = useColors();
  const styles = useStyles();
  // A gray has no hue of its own, so the pads keep their positions while they match `color`.
  const [draft, setDraft] = useState<{ hsva: Hsva; isDragging: boolean } | null>(null);
  const [typedText, setTypedText] = useState<string | null>(null);
  const usesDraft = draft && (draft.isDragging || convertToHex(draft.hsva) === color);
  const hsva = usesDraft ? draft.hsva : convertToHsva(color ?? PRESET_COLORS[0]!);
  const opaqueColor = convertToHex({ ...hsva, alpha: 1 });
  const hueColor = convertToHex({ ...PURE_COLOR, hue: hsva.hue });
  const typedColor = typedText === null ? null : parseHexColor(typedText);
  const hasTypingError = Boolean(typedText) && typedColor === null;

  function bindPad(getChanges: (position: PadPosition) => Partial<Hsva>) {
    const movePad = (position: PadPosition, isDragging: boolean) => {
      const changed = { ...hsva, ...getChanges(position) };
      setDraft({ hsva: changed, isDragging });
      setTypedText(null);
      return convertToHex(changed);
    };
    return {
      onChange: (position: PadPosition) => onPreview(movePad(position, true)),
      onCommit: (position: PadPosition) => onCommit(movePad(position, false)),
    };
  }

  function handleTyping(text: string) {
    setTypedText(text);
    const parsed = parseHexColor(text);
    // The short forms are also the start of a long one, so they wait for Done.
    if (parsed && text.replace('#', '').trim().length >= 6) onCommit(parsed);
  }

  function finishTyping() {
    if (typedColor) onCommit(typedColor);
    if (!hasTypingError) setTypedText(null);
  }

  // The order is fixed on opening, so that no swatch moves from under the finger.
  const [swatches] = useState([...new Set([...usedColors, ...PRESET_COLORS])]);
  return (
    <View style={styles.picker}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Colours"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.swatches}
      >
        {leadingSwatch}
        {swatches.map((swatch) => (
          <ColorSwatch
            key={swatch}
            color={swatch}
            accessibilityLabel={formatHexColor(swatch)}
            isSelected={swatch === color}
            onPress={() => {
              setTypedText(null);
              onCommit(swatch);
            }}
          />
        ))}
      </ScrollView>
      <View style={styles.columns}>
        <GradientPad
          accessibilityLabel="Saturation and brightness"
          shape="area"
          gradients={[
            { direction: 'right', colors: ['#FFFFFFFF', hueColor] },
            { direction: 'down', colors: ['#00000000', '#000000FF'] },
          ]}
          position={{ x: hsva.saturation, y: 1 - hsva.value }}
          thumbColor={opaqueColor}
          style={styles.column}
          {...bindPad(({ x, y }) => ({ saturation: x, value: 1 - y }))}
        />
        <View style={styles.column}>
          <GradientPad
            accessibilityLabel="Hue"
            shape="track"
            gradients={[{ direction: 'right', colors: HUE_COLORS }]}
            position={{ x: hsva.hue, y: 0 }}
            thumbColor={hueColor}
            {...bindPad(({ x }) => ({ hue: x }))}
          />
          <GradientPad
            accessibilityLabel="Opacity"
            shape="track"
            gradients={[{ direction: 'right', colors: [`${colors.fill}FF`, opaqueColor] }]}
            position={{ x: hsva.alpha, y: 0 }}
            thumbColor={opaqueColor}
            {...bindPad(({ x }) => ({ alpha: x }))}
          />
          <TextInput
            accessibilityLabel="Hex colour"
            placeholder="Hex colour"
            value={typedText ?? (color ? formatHexColor(color) : '')}
            onChangeText={handleTyping}
            onBlur={finishTyping}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="done"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.hexInput}
          />
        </View>
      </View>
      {hasTypingError && <FieldError message="Use 6 or 8 hex digits, such as #FF6B3D." />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: 8 },
  swatches: { flexGrow: 0, marginHorizontal: -6 },
  columns: { flexDirection: 'row', gap: 14 },
  column: { flex: 1 },
  hexInput: {
    height: MIN_TOUCH_SIZE,
    marginTop: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.cell,
    backgroundColor: colors.background,
    fontVariant: ['tabular-nums'],
  },
}));
