import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import LassoSelect from 'lucide-react-native/icons/lasso-select';
import Layers from 'lucide-react-native/icons/layers';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { ToolName } from '@/core/tools/tool-states';
import { useServices } from '@/services/services-context';
import type { IconComponent } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { FLOATING_SHADOW, ICON_SIZE, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { EditorMode } from './glyph-editor';
import { useFlash } from './use-flash';

const TOOLS: readonly { tool: ToolName; label: string; icon: IconComponent }[] = [
  { tool: 'brush', label: 'Brush', icon: Brush },
  { tool: 'pencil', label: 'Pencil', icon: Pencil },
  { tool: 'pen', label: 'Pen', icon: PenTool },
  { tool: 'nodes', label: 'Nodes', icon: Spline },
  { tool: 'eraser', label: 'Eraser', icon: Eraser },
  { tool: 'select', label: 'Select', icon: LassoSelect },
];

/** With its margin below. */
export const TOOLBAR_HEIGHT = 66;

interface ToolbarProps {
  readonly mode: EditorMode;
  /** The active layer's number; `null` while the glyph has only one layer. */
  readonly layerId: number | null;
  readonly onSelectTool: (tool: ToolName) => void;
  readonly onOpenLayers: () => void;
}

export function Toolbar({ mode, layerId, onSelectTool, onOpenLayers }: ToolbarProps) {
  const colors = useColors();
  const styles = useStyles();
  const { haptics } = useServices();

  function selectTool(tool: ToolName) {
    haptics.playFeedback('selection');
    onSelectTool(tool);
  }

  return (
    <View style={styles.margin}>
      <View role="toolbar" aria-label="Tools" style={styles.bar}>
        {TOOLS.map(({ tool, label, icon: Icon }) => (
          <Touchable
            key={tool}
            role="radio"
            aria-checked={tool === mode}
            accessibilityLabel={label}
            onPress={() => selectTool(tool)}
            style={[styles.button, tool === mode && styles.activeButton]}
          >
            <Icon size={ICON_SIZE} color={tool === mode ? colors.toolbar : colors.onToolbar} />
          </Touchable>
        ))}
        <View style={styles.divider} />
        <Touchable
          accessibilityLabel="Layers"
          accessibilityHint={layerId === null ? undefined : `Layer ${layerId} is active`}
          onPress={onOpenLayers}
          style={styles.button}
        >
          <Layers size={ICON_SIZE} color={colors.onToolbar} />
          {layerId !== null && (
            <View style={styles.badge}>
              <Text variant="tiny" color="onBrand" allowFontScaling={false}>
                {layerId}
              </Text>
            </View>
          )}
        </Touchable>
      </View>
    </View>
  );
}

/** Names the tool for a moment after it is selected. It floats at the bottom of its parent. */
export function ToolNameFlash({ mode }: { readonly mode: EditorMode }) {
  const styles = useStyles();
  const flashStyle = useFlash(mode);
  const label = TOOLS.find(({ tool }) => tool === mode)?.label;
  return (
    <Animated.View aria-hidden style={[styles.flashPosition, flashStyle]}>
      {label && (
        <View style={styles.flash}>
          <Text variant="label" color="onToolbar" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {label}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  margin: { height: TOOLBAR_HEIGHT, alignItems: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    width: '92%',
    // Seven touch targets fit a screen of 320 points.
    minWidth: 7 * MIN_TOUCH_SIZE + 8,
    maxWidth: 440,
    height: 58,
    borderRadius: RADII.full,
    backgroundColor: colors.toolbar,
    boxShadow: FLOATING_SHADOW,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeButton: { backgroundColor: colors.onToolbar },
  divider: { width: 1, height: 24, backgroundColor: colors.onToolbar, opacity: 0.2 },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 16,
    height: 16,
    paddingHorizontal: 3,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  flashPosition: { position: 'absolute', bottom: 58, alignSelf: 'center', pointerEvents: 'none' },
  flash: {
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.toolbar,
  },
}));
