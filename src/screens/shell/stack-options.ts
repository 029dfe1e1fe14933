/**
 * Screens draw their own headers. From iOS 26 the back swipe starts anywhere on a screen by
 * default, where it would take over kerning drags and sliders.
 */
export const STACK_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
