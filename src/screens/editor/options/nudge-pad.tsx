import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Point } from '@/core/geometry/types';
import { IconButton } from '@/ui/icon-button';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { OptionPill } from './option-bar';

const DIRECTIONS = [
  { label: 'Nudge left', icon: ArrowLeft, x: -1, y: 0 },
  { label: 'Nudge up', icon: ArrowUp, x: 0, y: 1 },
  { label: 'Nudge down', icon: ArrowDown, x: 0, y: -1 },
  { label: 'Nudge right', icon: ArrowRight, x: 1, y: 0 },
];
const FINE_STEP = 1;
const COARSE_STEP = 10;

interface NudgePadProps {
  /** `delta` is in font units. */
  readonly onNudge: (delta: Point) => void;
  /** Up to two more buttons. */
  readonly children?: ReactNode;
}

/** Moves the selection by exact steps. It floats over the canvas. */
export function NudgePad({ onNudge, children }: NudgePadProps) {
  const styles = useStyles();
  const [step, setStep] = useState(FINE_STEP);
  return (
    <View style={styles.pad}>
      <OptionPill
        accessibilityLabel={`Nudge step: ${step}`}
        accessibilityHint="Switches between 1 and 10 units"
        onPress={() => setStep(step === FINE_STEP ? COARSE_STEP : FINE_STEP)}
      >
        {step}
      </OptionPill>
      {DIRECTIONS.map(({ label, icon, x, y }) => (
        <IconButton
          key={label}
          icon={icon}
          accessibilityLabel={label}
          onPress={() => onNudge({ x: x * step, y: y * step })}
        />
      ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 10px rgba(12, 12, 17, 0.12)',
  },
}));
