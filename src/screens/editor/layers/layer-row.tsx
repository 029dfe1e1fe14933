import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import Svg, { G, Path } from 'react-native-svg';

import { moveLayer, updateLayer, type LayerChanges } from '@/core/font/layer-edits';
import { uniteShapes } from '@/core/font/layer-resolution';
import type { Layer } from '@/core/font/types';
import { getBoundsCenter, getOutlineBounds } from '@/core/geometry/bounds';
import { getPathData } from '@/screens/shared/glyph-paths';
import { ColorSwatch } from '@/ui/color-swatch';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useEditedGlyph, type EditorProps } from '../use-glyph-editor';
import { BOOLEAN_MODES, BooleanModeControl } from './boolean-mode-control';

const THUMBNAIL_SIZE = 42;
/** The share of the thumbnail that the drawing fills. */
const THUMBNAIL_FILL = 0.66;

interface LayerRowProps extends EditorProps {
  readonly layer: Layer;
  readonly onEditColor: () => void;
}

function LayerThumbnail({
  layer,
  unitScale,
}: {
  readonly layer: Layer;
  readonly unitScale: number;
}) {
  const colors = useColors();
  const styles = useStyles();
  const outline = uniteShapes(layer.shapes, unitScale);
  const bounds = getOutlineBounds(outline);
  if (!bounds) return <View style={styles.thumbnail} />;
  const center = getBoundsCenter(bounds);
  const side = Math.max(bounds.xMax - bounds.xMin, bounds.yMax - bounds.yMin) / THUMBNAIL_FILL;
  return (
    <View style={styles.thumbnail}>
      <Svg
        viewBox={`${center.x - side / 2} ${-center.y - side / 2} ${side} ${side}`}
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
      >
        <G transform="scale(1 -1)">
          <Path d={getPathData(outline)} fill={layer.color ?? colors.textPrimary} />
        </G>
      </Svg>
    </View>
  );
}

/** The active layer also shows its boolean modes. */
export function LayerRow({ editor, layer, onEditColor }: LayerRowProps) {
  const colors = useColors();
  const styles = useStyles();
  const { glyph, layer: activeLayer, unitScale } = useEditedGlyph(editor);
  const name = `Layer ${layer.id}`;
  const isActive = layer.id === activeLayer.id;
  const index = glyph.layers.findIndex(({ id }) => id === layer.id);
  const setLayer = (changes: LayerChanges) =>
    editor.editGlyph((current) => updateLayer(current, layer.id, changes));
  return (
    <View style={styles.item}>
      <View style={[styles.row, isActive && styles.activeRow]}>
        <Sortable.Handle>
          <View
            accessible
            role="slider"
            aria-label={`Reorder ${name}`}
            aria-valuetext={`${index + 1} of ${glyph.layers.length} from the bottom`}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => {
              const step = nativeEvent.actionName === 'increment' ? 1 : -1;
              editor.editGlyph((current) => moveLayer(current, layer.id, index + step));
            }}
            style={styles.handle}
          >
            <GripVertical size={18} color={colors.textSecondary} />
          </View>
        </Sortable.Handle>
        <Touchable
          role="radio"
          aria-checked={isActive}
          accessibilityLabel={name}
          onPress={() => editor.activateLayer(layer.id)}
          style={styles.summary}
        >
          <LayerThumbnail layer={layer} unitScale={unitScale} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {name}
            </Text>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {layer.isVisible ? BOOLEAN_MODES[layer.booleanMode].label : 'Hidden'}
            </Text>
          </View>
        </Touchable>
        <ColorSwatch
          color={layer.color}
          accessibilityLabel={`Colour of ${name}`}
          onPress={onEditColor}
        />
        <IconButton
          icon={layer.isVisible ? Eye : EyeOff}
          color="textSecondary"
          accessibilityLabel={`${layer.isVisible ? 'Hide' : 'Show'} ${name}`}
          onPress={() => setLayer({ isVisible: !layer.isVisible })}
        />
      </View>
      {isActive && (
        <BooleanModeControl
          value={layer.booleanMode}
          onChange={(booleanMode) => setLayer({ booleanMode })}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { gap: 6, borderRadius: RADII.cell + 2, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 56,
    paddingRight: 4,
    borderRadius: RADII.cell + 2,
  },
  activeRow: { backgroundColor: colors.accentSubtle },
  handle: { width: MIN_TOUCH_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: 12 },
  texts: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
}));
