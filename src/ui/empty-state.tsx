import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './icon';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { RADII } from './tokens';

interface EmptyStateProps {
  readonly icon: IconComponent;
  readonly title: string;
  readonly message: string;
  readonly tone?: 'neutral' | 'error';
  /** The buttons of the next actions. */
  readonly children?: ReactNode;
}

/** An empty or failed state, centered in the free space of its parent. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'neutral',
  children,
}: EmptyStateProps) {
  const colors = useColors();
  const styles = useStyles();
  const isError = tone === 'error';
  return (
    <View style={styles.container}>
      <View style={[styles.badge, isError && styles.errorBadge]}>
        <Icon size={30} color={isError ? colors.negative : colors.accent} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
  badge: {
    alignSelf: 'center',
    width: 68,
    height: 68,
    marginBottom: 8,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSubtle,
  },
  errorBadge: { backgroundColor: colors.negativeSubtle },
  actions: { marginTop: 16, gap: 4 },
}));
