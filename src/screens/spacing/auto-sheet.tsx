import { useState } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { countKerningPairs } from '@/core/font/kerning-lookup';
import { updateSettings } from '@/core/font/settings-edits';
import type { AutoSpacingSettings, Font } from '@/core/font/types';
import { autoKernFont } from '@/core/spacing/auto-kern';
import { autoSpaceFont } from '@/core/spacing/auto-space';
import { DEFAULT_KERNING_STRENGTHS } from '@/core/spacing/methods';
import { previewAutoKern, previewAutoSpace } from '@/core/spacing/preview';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { useFont, useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { formatCount } from '@/ui/format';
import { showMessage } from '@/ui/message-bar';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';
import { runTask } from '@/workflows/run-task';

import { layoutSample, PARAGRAPH_PADDING } from './sample-layout';
import { SampleParagraph } from './sample-paragraph';
import { getSampleText } from './sample-text';

/** Units per 1000 em. */
const MAX_TARGET_GAP = 200;
/** Three lines of text and the padding around them. */
const PREVIEW_LINE_COUNT = 3.4;

const METHOD_OPTIONS = [
  { value: 'optical', label: 'Optical' },
  { value: 'classic', label: 'Classic' },
] as const;

const OPERATIONS = {
  space: {
    title: 'Auto space',
    progressLabel: 'Spacing your glyphs…',
    createTask: autoSpaceFont,
    createPreview: previewAutoSpace,
    descriptions: {
      optical: 'Evens out the white between letters, whatever their shape or slant.',
      classic: 'Sets each side from its average distance to the edge of the glyph.',
    },
    describeResult: (font: Font) => ({
      title: 'Side bearings updated',
      detail: countKerningPairs(font) > 0 ? 'Run Auto kern again to match them.' : undefined,
    }),
  },
  kern: {
    title: 'Auto kern',
    progressLabel: 'Kerning your pairs…',
    createTask: autoKernFont,
    createPreview: previewAutoKern,
    descriptions: {
      optical: 'Closes wide gaps and separates letters that touch. Locked pairs stay.',
      classic: 'Moves every pair towards the target gap. Locked pairs stay.',
    },
    describeResult: (font: Font) => ({
      title: 'Kerning updated',
      detail: `Your font has ${formatCount(countKerningPairs(font), 'pair')}.`,
    }),
  },
};

interface AutoFormProps {
  readonly operationName: keyof typeof OPERATIONS;
  readonly onClose: () => void;
}

function AutoForm({ operationName, onClose }: AutoFormProps) {
  const styles = useStyles();
  const session = useProjectSession();
  const font = useFont();
  const { haptics } = useServices();
  const runner = useTaskRunner();
  const [settings, setSettings] = useState(font.settings.autoSpacing);
  const [width, setWidth] = useState(0);
  const operation = OPERATIONS[operationName];
  const layout = width > 2 * PARAGRAPH_PADDING && layoutSample(font, getSampleText(font), width);
  const strengthPercent = Math.round(settings.kerningStrength * 100);

  function changeSettings(changes: Partial<AutoSpacingSettings>) {
    // Running work has the earlier settings, which the preview would no longer show.
    runner.cancel();
    setSettings({ ...settings, ...changes });
  }

  async function applySettings() {
    const result = await runner.run(
      (options) => runTask(operation.createTask(font, settings), options),
      `${operation.title} didn’t finish`,
    );
    if (!result) return;
    const { glyphs, kerning } = result;
    session.applyEdit(
      (current) => updateSettings({ ...current, glyphs, kerning }, { autoSpacing: settings }),
      'spacing',
    );
    onClose();
    haptics.playFeedback('success');
    showMessage({ tone: 'success', ...operation.describeResult(result) });
  }

  return (
    <>
      <View
        role="img"
        aria-label="Preview"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[
          styles.preview,
          layout && { minHeight: PREVIEW_LINE_COUNT * layout.lineHeight * layout.scale },
        ]}
      >
        <ScrollView contentContainerStyle={styles.previewContent}>
          {layout && (
            <SampleParagraph layout={layout} preview={operation.createPreview(font, settings)} />
          )}
        </ScrollView>
      </View>
      <SheetBody>
        <SegmentedControl
          accessibilityLabel="Method"
          options={METHOD_OPTIONS}
          value={settings.method}
          onChange={(method) =>
            changeSettings({ method, kerningStrength: DEFAULT_KERNING_STRENGTHS[method] })
          }
        />
        <Text variant="caption" color="textSecondary">
          {operation.descriptions[settings.method]}
        </Text>
        <Slider
          label="Target gap"
          value={settings.targetGap}
          valueText={String(settings.targetGap)}
          min={0}
          max={MAX_TARGET_GAP}
          onChange={(targetGap) => changeSettings({ targetGap })}
        />
        {operationName === 'kern' && (
          <Slider
            label="Strength"
            value={strengthPercent}
            valueText={`${strengthPercent}%`}
            min={0}
            max={100}
            onChange={(percent) => changeSettings({ kerningStrength: percent / 100 })}
          />
        )}
      </SheetBody>
      <SheetFooter>
        {runner.progress === null ? (
          <View style={styles.actions}>
            <Button label="Cancel" variant="neutral" onPress={onClose} style={styles.action} />
            <Button label="Apply" onPress={applySettings} style={styles.action} />
          </View>
        ) : (
          <TaskProgress
            label={operation.progressLabel}
            progress={runner.progress}
            onCancel={runner.cancel}
          />
        )}
      </SheetFooter>
    </>
  );
}

/** The sheet of Auto space or Auto kern. Nothing is saved until Apply. */
export function AutoSheet({ isOpen, ...form }: AutoFormProps & { readonly isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title={OPERATIONS[form.operationName].title} onClose={form.onClose}>
      <AutoForm {...form} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    height: 132,
    marginHorizontal: 20,
    marginBottom: 8,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  previewContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: 8 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
}));
