import { View } from 'react-native';

import { formatNumber } from '@/ui/format';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

/** The handle that a drag moves, with its value. */
export function ValuePill({ value }: { readonly value: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, value < 0 && styles.negativePill]}>
      <Text variant="value" color="onAccent" allowFontScaling={false} style={styles.value}>
        {formatNumber(value)}
      </Text>
    </View>
  );
}

/** The handle of a gap that is not selected. */
export function GapGrip({ isKerned }: { readonly isKerned: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.grip, isKerned && styles.kernedGrip]}>
      <View style={[styles.gripLine, isKerned && styles.kernedGripLine]} />
      <View style={[styles.gripLine, isKerned && styles.kernedGripLine]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    width: 50,
    height: 28,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  negativePill: { backgroundColor: colors.negative },
  value: { fontSize: 14 },
  grip: {
    width: 20,
    height: 20,
    borderRadius: RADII.full,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.fill,
  },
  kernedGrip: { backgroundColor: colors.accentSubtle },
  gripLine: { width: 1.5, height: 8, borderRadius: 1, backgroundColor: colors.textSecondary },
  kernedGripLine: { backgroundColor: colors.accent },
}));
