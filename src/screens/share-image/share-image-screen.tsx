import Share from 'lucide-react-native/icons/share';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutTextImage, type TextAlignment } from '@/core/formats/text-image/layout-text-image';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import type { LayoutRules } from '@/core/shaping/types';
import { goBackInProject } from '@/screens/shared/navigation';
import { ProjectHeader } from '@/screens/shared/project-header';
import { canSetText, getSpecimenText } from '@/screens/shared/specimen-text';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { useFont } from '@/store/session-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { CONTENT_COLUMN } from '@/ui/tokens';
import { shareTextImage, type ImageFormat } from '@/workflows/export-image';

import { ImagePreview } from './image-preview';
import { SwatchRow } from './swatch-row';
import {
  BACKGROUND_SWATCHES,
  DEFAULT_COLORS,
  setBackgroundColor,
  setTextColor,
  TEXT_SWATCHES,
} from './swatches';

const MAX_MESSAGE_LENGTH = 400;
const GREETINGS = ['Hello there!', 'Hello there', 'hello there', 'HELLO THERE'];

const ALIGNMENT_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
] as const;

const FORMAT_OPTIONS = [
  { value: 'png', label: 'PNG' },
  { value: 'svg', label: 'SVG' },
] as const;

const FORMAT_HINTS: Readonly<Record<ImageFormat, string>> = {
  png: 'A picture, for chat apps and photos.',
  svg: 'Outlines, for cutting machines and design apps.',
};

function getInitialMessage(rules: LayoutRules): string {
  return GREETINGS.find((greeting) => canSetText(rules, greeting)) ?? getSpecimenText(rules);
}

export function ShareImageScreen() {
  const font = useFont();
  const services = useServices();
  const rules = buildLayoutRules(font);
  const [message, setMessage] = useState(() => getInitialMessage(rules));
  const [colors, setColors] = useState(DEFAULT_COLORS);
  const [alignment, setAlignment] = useState<TextAlignment>('center');
  const [format, setFormat] = useState<ImageFormat>('png');
  const { progress, run, cancel } = useTaskRunner();

  const layoutMessage = (text: string) => layoutTextImage(rules, text, alignment);
  const image = layoutMessage(useDeferredValue(message));
  const { missingCharacters } = image;

  function shareCurrentImage() {
    void run(
      (options) => shareTextImage(services, font, layoutMessage(message), colors, format, options),
      'Couldn’t share the image',
    );
  }

  return (
    <Screen>
      <ProjectHeader title="Share as an image" onBack={() => goBackInProject(font.id)} />
      <View style={styles.preview}>
        <ImagePreview
          image={image}
          colors={colors}
          emptyMessage="Type a message with letters that you have drawn."
        />
      </View>
      <ScreenBody>
        <Card style={styles.card}>
          <TextField
            label="Message"
            value={message}
            onChangeText={setMessage}
            multiline
            maxLength={MAX_MESSAGE_LENGTH}
            error={
              missingCharacters.length > 0
                ? `Not drawn yet, so left out: ${missingCharacters.join(' ')}`
                : null
            }
          />
          <SwatchRow
            label="Text colour"
            swatches={TEXT_SWATCHES}
            value={colors.textColor}
            onChange={(color) => setColors(setTextColor(colors, color))}
          />
          <SwatchRow
            label="Background colour"
            swatches={BACKGROUND_SWATCHES}
            value={colors.backgroundColor}
            onChange={(color) => setColors(setBackgroundColor(colors, color))}
          />
        </Card>
        <SegmentedControl
          accessibilityLabel="Alignment"
          options={ALIGNMENT_OPTIONS}
          value={alignment}
          onChange={setAlignment}
        />
        <SegmentedControl
          accessibilityLabel="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {FORMAT_HINTS[format]}
        </Text>
      </ScreenBody>
      <ScreenFooter>
        {progress !== null && progress < 1 ? (
          <TaskProgress label="Making your image…" progress={progress} onCancel={cancel} />
        ) : (
          <Button
            label={`Share ${format.toUpperCase()}`}
            icon={Share}
            isDisabled={image.frame === null || progress !== null}
            onPress={shareCurrentImage}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { ...CONTENT_COLUMN, paddingTop: 4, paddingBottom: 8 },
  card: { padding: 12, paddingBottom: 4, gap: 6 },
  hint: { marginTop: -6, paddingHorizontal: 4 },
});
