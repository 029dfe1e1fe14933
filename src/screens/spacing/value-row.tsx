import { StyleSheet, View } from 'react-native';

import type { FontMetrics } from '@/core/font/types';
import { getUnitScale } from '@/core/font/units';
import type { NumberInputProps } from '@/ui/number-input';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

/** Units per 1000 em: about the smallest change that is visible in text. */
const STEP = 5;

interface ValueRowProps extends Omit<NumberInputProps, 'style'> {
  readonly title: string;
  readonly subtitle?: string;
  readonly metrics: FontMetrics;
}

/** A length in font units with its stepper. */
export function ValueRow({ title, subtitle, metrics, ...input }: ValueRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Stepper step={Math.max(1, Math.round(STEP * getUnitScale(metrics)))} {...input} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 8 },
  texts: { flex: 1 },
});
