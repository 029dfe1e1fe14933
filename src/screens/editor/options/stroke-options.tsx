import { StyleSheet } from 'react-native';

import type { StrokeStyle } from '@/core/geometry/types';
import { useSettings } from '@/screens/shared/use-settings';
import { Slider } from '@/ui/slider';

import { OptionBar, OptionHint, OptionPill } from './option-bar';

const MIN_SIZE = 1;
const MAX_SIZE = 200;

interface OptionSliderProps {
  readonly value: number;
  readonly onChange: (value: number) => void;
}

function SizeSlider({ value, onChange }: OptionSliderProps) {
  return (
    <Slider
      label="Size"
      value={value}
      valueText={String(Math.round(value))}
      min={MIN_SIZE}
      max={MAX_SIZE}
      onChange={onChange}
      style={styles.slider}
    />
  );
}

/** `value` is in 0..1. */
function PercentSlider({ label, value, onChange }: OptionSliderProps & { readonly label: string }) {
  const percent = Math.round(value * 100);
  return (
    <Slider
      label={label}
      value={percent}
      valueText={`${percent}%`}
      min={0}
      max={100}
      step={5}
      onChange={(changed) => onChange(changed / 100)}
      style={[styles.slider, label === 'Smoothing' && styles.wideSlider]}
    />
  );
}

export function BrushOptions() {
  const [{ brush }, setSettings] = useSettings();
  const setBrush = (changes: Partial<StrokeStyle>) =>
    setSettings({ brush: { ...brush, ...changes } });
  return (
    <OptionBar>
      <SizeSlider value={brush.size} onChange={(size) => setBrush({ size })} />
      <PercentSlider label="Taper" value={brush.taper} onChange={(taper) => setBrush({ taper })} />
      <PercentSlider
        label="Smoothing"
        value={brush.smoothing}
        onChange={(smoothing) => setBrush({ smoothing })}
      />
    </OptionBar>
  );
}

export function PencilOptions() {
  const [{ isPencilSmoothed }, setSettings] = useSettings();
  return (
    <OptionBar>
      <OptionHint>Draws a thin line. Hold still at its end to straighten it.</OptionHint>
      <OptionPill
        accessibilityLabel="Smoothing"
        isOn={isPencilSmoothed}
        onPress={() => setSettings({ isPencilSmoothed: !isPencilSmoothed })}
      >
        Smoothing {isPencilSmoothed ? 'on' : 'off'}
      </OptionPill>
    </OptionBar>
  );
}

export function EraserOptions() {
  const [{ eraserSize }, setSettings] = useSettings();
  return (
    <OptionBar>
      <SizeSlider value={eraserSize} onChange={(size) => setSettings({ eraserSize: size })} />
    </OptionBar>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, paddingHorizontal: 4, paddingTop: 8 },
  wideSlider: { flex: 1.4 },
});
