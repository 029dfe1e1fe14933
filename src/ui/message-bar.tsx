import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { UserError } from '@/core/runtime/user-error';

import { Text } from './text';
import { createThemedStyles } from './theme';
import {
  DARK_COLORS,
  FLOATING_SHADOW,
  ICON_SIZE,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_MARGIN,
} from './tokens';
import { Touchable } from './touchable';

/** The bar is dark in both schemes, so its icons take the dark scheme's colors. */
const TONES = {
  info: { icon: Info, color: DARK_COLORS.accent },
  success: { icon: CircleCheck, color: DARK_COLORS.success },
  error: { icon: CircleAlert, color: DARK_COLORS.negative },
};
const SHORT_VISIBILITY_MS = 3500;
const LONG_VISIBILITY_MS = 8000;
/** The bar sits below the header, whose buttons stay usable. */
const HEADER_CLEARANCE = 56;

export interface Message {
  readonly title: string;
  readonly detail?: string;
  readonly tone?: keyof typeof TONES;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

let lastMessage: Message | undefined;

export function showMessage(message: Message): void {
  lastMessage = message;
  const needsMoreTime = message.tone === 'error' || message.action !== undefined;
  Toast.show({
    type: 'message',
    props: message,
    visibilityTime: needsMoreTime ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
  AccessibilityInfo.announceForAccessibility(`${message.title} ${message.detail ?? ''}`);
}

export function hideMessage(): void {
  Toast.hide();
}

/** Hides the message if it offers an action, for when that action no longer applies. */
export function hideActionMessage(): void {
  if (lastMessage?.action) hideMessage();
}

/** Shows a `UserError` as it is, and any other error as `fallbackTitle` with its technical cause. */
export function showError(error: unknown, fallbackTitle: string): void {
  if (error instanceof UserError) {
    showMessage({ tone: 'error', title: error.message, detail: error.advice });
    return;
  }
  const cause = error instanceof Error ? error.message : String(error);
  showMessage({ tone: 'error', title: fallbackTitle, detail: `Try again. (${cause})` });
}

function MessageBar({ title, detail, tone = 'info', action }: Message) {
  const styles = useStyles();
  const { icon: Icon, color } = TONES[tone];
  return (
    <View style={styles.margin}>
      <View role="alert" style={styles.bar}>
        <Icon size={ICON_SIZE} color={color} />
        <Touchable
          accessibilityLabel={`Dismiss message: ${title}`}
          onPress={hideMessage}
          style={styles.texts}
        >
          <Text variant="label" color="onToolbar">
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" color="onToolbar" numberOfLines={6}>
              {detail}
            </Text>
          ) : null}
        </Touchable>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<Message>) =>
    isVisible && <MessageBar {...props} />,
};

export function MessageBarHost() {
  const insets = useSafeAreaInsets();
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const useStyles = createThemedStyles((colors) => ({
  margin: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SCREEN_MARGIN },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: DARK_COLORS.placeholder,
    backgroundColor: colors.toolbar,
    boxShadow: FLOATING_SHADOW,
  },
  texts: { flex: 1, minHeight: 52, justifyContent: 'center', paddingVertical: 12, gap: 2 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
  actionLabel: { color: DARK_COLORS.accent },
}));
