import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import type { FontMetrics } from '@/core/font/types';
import { getUnitScale } from '@/core/font/units';
import type { Point } from '@/core/geometry/types';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Stepper } from '@/ui/stepper';

/** Units per 1000 em. */
const STEP = 10;
const MAX_DISTANCE = 2000;

interface PositionFieldsProps {
  readonly point: Point;
  readonly metrics: FontMetrics;
  readonly resetLabel: string;
  readonly onChange: (point: Point) => void;
  /** Absent while the position is the default one. */
  readonly onReset: (() => void) | undefined;
}

/** Steppers for a position: the alternative to dragging it on the canvas. */
export function PositionFields({
  point,
  metrics,
  resetLabel,
  onChange,
  onReset,
}: PositionFieldsProps) {
  const unitScale = getUnitScale(metrics);
  const max = Math.round(MAX_DISTANCE * unitScale);
  const range = { min: -max, max, step: Math.max(1, Math.round(STEP * unitScale)) };
  return (
    <View>
      <Row
        title="Left or right"
        trailing={
          <Stepper
            accessibilityLabel="horizontal position"
            {...range}
            value={point.x}
            onChange={(x) => onChange({ ...point, x })}
          />
        }
      />
      <Row
        title="Down or up"
        trailing={
          <Stepper
            accessibilityLabel="vertical position"
            {...range}
            value={point.y}
            onChange={(y) => onChange({ ...point, y })}
          />
        }
      />
      <Button
        label={resetLabel}
        icon={RotateCcw}
        variant="plain"
        size="medium"
        isDisabled={!onReset}
        onPress={() => onReset?.()}
      />
    </View>
  );
}
