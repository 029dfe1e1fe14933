import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Touchable } from '@/ui/touchable';

/** Points of sideways movement that start a drag; more vertical movement scrolls the screen. */
const ACTIVATION_DISTANCE = 3;
const SCROLL_DISTANCE = 14;

export interface DragCallbacks {
  readonly onPress: () => void;
  readonly onDragStart: () => void;
  /** `distance` is in points, positive to the right. */
  readonly onDrag: (distance: number) => void;
  /** `distance` is `null` when the system cancelled the touch. */
  readonly onDragEnd: (distance: number | null) => void;
}

interface DragTargetProps extends DragCallbacks {
  readonly accessibilityLabel: string;
  readonly isSelected: boolean;
  readonly style: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A button that can also be dragged sideways. */
export function DragTarget({
  accessibilityLabel,
  isSelected,
  style,
  onPress,
  onDragStart,
  onDrag,
  onDragEnd,
  children,
}: DragTargetProps) {
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-SCROLL_DISTANCE, SCROLL_DISTANCE],
    onActivate: () => onDragStart(),
    onUpdate: (event) => onDrag(event.translationX),
    onDeactivate: (event) => onDragEnd(event.canceled ? null : event.translationX),
  });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={style}>
        <Touchable
          accessibilityLabel={accessibilityLabel}
          aria-selected={isSelected}
          onPress={onPress}
          style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
        >
          {children}
        </Touchable>
      </View>
    </GestureDetector>
  );
}
