import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';

const BADGE_SIZE = 28;
const STATUS_LABELS = { done: 'done', current: 'current step', upcoming: 'later' };

interface StepProps {
  readonly number: number;
  readonly status: keyof typeof STATUS_LABELS;
  readonly title: string;
  readonly description: string;
  readonly children?: ReactNode;
}

export function Step({ number, status, title, description, children }: StepProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View
        accessible
        role="img"
        aria-label={`Step ${number}, ${STATUS_LABELS[status]}`}
        style={[styles.badge, styles[status]]}
      >
        {status === 'done' ? (
          <Check size={17} strokeWidth={3} color={colors.onAccent} />
        ) : (
          <Text
            variant="label"
            color={status === 'current' ? 'onAccent' : 'textSecondary'}
            allowFontScaling={false}
          >
            {number}
          </Text>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="headline" color={status === 'upcoming' ? 'textSecondary' : 'textPrimary'}>
          {title}
        </Text>
        <Text color="textSecondary">{description}</Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', gap: 14 },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.success },
  current: { backgroundColor: colors.accent },
  upcoming: { backgroundColor: colors.fill },
  texts: { flex: 1, gap: 4, paddingTop: 3 },
}));
