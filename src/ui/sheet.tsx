import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, useId, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { GestureDetector, ScrollView, useTapGesture } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideMessage } from './message-bar';
import { ScrollFade } from './scroll-fade';
import { SheetHeader, SheetHeaderContext } from './sheet-header';
import { useModalAccessibility } from './sheet-host';
import { createThemedStyles } from './theme';
import { MAX_CONTENT_WIDTH, RADII } from './tokens';
import { useBackButton } from './use-back-button';

const SLIDE_ANIMATION = { duration: 240 };
const TOP_GAP = 12;
const BACKDROP_OPACITY = 0.45;
/** The room for a hint or an error below a field. */
const FIELD_NOTE_HEIGHT = 36;

export interface SheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  /** Must set `isOpen` to false. Called for Close, the backdrop, a swipe down and Android's Back. */
  readonly onClose: () => void;
  /** Replaces the Close button. */
  readonly headerActions?: ReactNode;
  /** `clear` keeps what is behind the sheet visible, for a sheet that edits it. */
  readonly backdrop?: 'dim' | 'clear';
  /** False while the sheet holds typed text or running work: only its buttons and Back close it. */
  readonly isDismissible?: boolean;
  /** The largest share of the available height, in 0..1. */
  readonly maxHeightRatio?: number;
  /**
   * A `SheetBody` and an optional `SheetFooter`. They mount on each opening. The state of a text
   * field belongs in a component among them: the portal delays props by one render, which would
   * move the caret.
   */
  readonly children: ReactNode;
}

/** A bottom sheet as tall as its content, which stays above the keyboard. */
export function Sheet(props: SheetProps) {
  // All sheets are siblings in their host, so each needs a key of its own.
  const sheetId = useId();
  // The props of the last open render stay on screen while the sheet slides out.
  const [shown, setShown] = useState<{
    props: SheetProps;
    openingCount: number;
    isOpen: boolean;
  } | null>(null);
  if (props.isOpen && (shown?.props !== props || !shown.isOpen)) {
    const openingCount = (shown?.openingCount ?? 0) + (shown?.isOpen ? 0 : 1);
    setShown({ props, openingCount, isOpen: true });
  } else if (!props.isOpen && shown?.isOpen) {
    setShown({ ...shown, isOpen: false });
  }

  useEffect(() => {
    if (!props.isOpen) return;
    // A field behind the sheet would keep the keyboard. The sheet's own fields mount a render later.
    Keyboard.dismiss();
    // An earlier message would cover the header of a tall sheet.
    hideMessage();
  }, [props.isOpen]);

  const isClosing = shown?.isOpen === false;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setShown(null), SLIDE_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!shown) return null;
  return (
    <Portal>
      <SheetOverlay
        key={`${sheetId}-${shown.openingCount}`}
        {...shown.props}
        isOpen={shown.isOpen}
      />
    </Portal>
  );
}

function SheetOverlay({
  isOpen,
  title,
  onClose,
  headerActions,
  backdrop = 'dim',
  isDismissible = true,
  maxHeightRatio = 1,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const sheetRef = useRef<BottomSheet>(null);
  const [area, setArea] = useState<{ width: number; height: number }>(useWindowDimensions());
  const [headerHeight, setHeaderHeight] = useState(0);

  // -1 while closed and 0 while open.
  const openingIndex = useSharedValue(-1);
  const backdropOpacity = useAnimatedStyle(() => ({
    opacity: interpolate(openingIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], 'clamp'),
  }));

  // On Android, a transparent view without a gesture passes touches to the canvas behind it.
  const backdropTap = useTapGesture({
    runOnJS: true,
    onActivate: isDismissible && keyboardHeight === 0 ? onClose : Keyboard.dismiss,
  });

  useModalAccessibility(isOpen);
  useBackButton(isOpen, onClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  const heightRatio = keyboardHeight > 0 ? 1 : maxHeightRatio;
  const availableHeight = (area.height - insets.top - TOP_GAP) * heightRatio - headerHeight;
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      style={[
        StyleSheet.absoluteFill,
        { bottom: keyboardHeight, pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      {backdrop === 'dim' && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropOpacity]} />
      )}
      <GestureDetector gesture={backdropTap}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <SheetHeaderContext
        value={{ title, onClose, actions: headerActions, onHeightChange: setHeaderHeight }}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE_ANIMATION}
          enablePanDownToClose={isDismissible}
          enableContentPanningGesture={false}
          onClose={isOpen ? onClose : undefined}
          handleComponent={SheetHeader}
          backgroundComponent={null}
          animatedIndex={openingIndex}
          style={[
            styles.sheet,
            { marginHorizontal: Math.max(0, area.width - MAX_CONTENT_WIDTH) / 2 },
          ]}
        >
          <BottomSheetView
            style={{
              maxHeight: availableHeight,
              paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom,
            }}
          >
            {children}
          </BottomSheetView>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

/** The scrolling content of a sheet. It keeps the focused field in view when the keyboard opens. */
export function SheetBody({ children }: { readonly children: ReactNode }) {
  const styles = useStyles();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  function revealFocusedInput(visibleHeight: number) {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, top, _width, height) => {
        const overflow = top + height + FIELD_NOTE_HEIGHT - visibleHeight;
        if (overflow > 0) scrollRef.current?.scrollTo({ y: Math.min(top, overflow) });
      },
    );
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => revealFocusedInput(event.nativeEvent.layout.height)}
        style={styles.scroll}
      >
        <View ref={contentRef} collapsable={false} style={styles.body}>
          {children}
        </View>
      </ScrollView>
      <ScrollFade ground="surface" />
    </>
  );
}

/** The actions of a sheet, fixed below its body. */
export function SheetFooter({ children }: { readonly children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.footer}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: 'black' },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    // The outline separates a sheet from a dark canvas, on which the shadow does not show.
    boxShadow: `0 -1px 0 ${colors.fill}, 0 -4px 24px rgba(12, 12, 17, 0.14)`,
  },
  scroll: { flexGrow: 0, flexShrink: 1 },
  body: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 12, gap: 12 },
  footer: { paddingHorizontal: 20, paddingTop: 4, paddingBottom: 12, gap: 8 },
}));
