import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { NumberInput, type NumberInputProps } from './number-input';

interface StepperProps extends Omit<NumberInputProps, 'style'> {
  readonly step?: number;
}

/** An exact value between the buttons "Decrease <label>" and "Increase <label>". */
export function Stepper({ step = 1, ...input }: StepperProps) {
  const { accessibilityLabel, value, min, max, onChange } = input;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        ground="fill"
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <NumberInput {...input} />
      <IconButton
        icon={Plus}
        ground="fill"
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center' } });
