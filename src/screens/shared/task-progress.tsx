import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

/** An empty bar looks as if the work had not started. */
const MIN_SHOWN_PROGRESS = 0.03;

interface TaskProgressProps {
  /** Such as "Building your font…". */
  readonly label: string;
  readonly progress: number;
  readonly onCancel: () => void;
}

/** Replaces the button that started long work, at the same height. */
export function TaskProgress({ label, progress, onCancel }: TaskProgressProps) {
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Text variant="label">{label}</Text>
        <ProgressBar progress={Math.max(progress, MIN_SHOWN_PROGRESS)} accessibilityLabel={label} />
      </View>
      <Button label="Cancel" variant="neutral" size="medium" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: 52, paddingLeft: 4 },
  status: { flex: 1, gap: 8 },
});
