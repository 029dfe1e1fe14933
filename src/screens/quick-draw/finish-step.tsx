import { router } from 'expo-router';
import Bold from 'lucide-react-native/icons/bold';
import ImageIcon from 'lucide-react-native/icons/image';
import PenLine from 'lucide-react-native/icons/pen-line';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Font } from '@/core/font/types';
import { finishQuickDraw } from '@/core/quick-draw/edits';
import { getProjectPath, type ProjectPage } from '@/screens/shared/navigation';
import { SpecimenCard } from '@/screens/shared/specimen-card';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { useFont, useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { RowCard } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { DEFAULT_EXPORT_SETTINGS, shareFont } from '@/workflows/export-font';
import { runTask } from '@/workflows/run-task';

interface FinishStepProps {
  readonly onKeepDrawing: () => void;
  readonly onClose: () => void;
}

/** Spaces and kerns the font on mount, then offers the ways to use it. */
export function FinishStep({ onKeepDrawing, onClose }: FinishStepProps) {
  const services = useServices();
  const session = useProjectSession();
  const font = useFont();
  const runner = useTaskRunner();
  const [isReady, setIsReady] = useState(false);
  const openPage = (page: ProjectPage) => router.navigate(getProjectPath(font.id, page));

  function applyResult(result: Font | undefined) {
    if (!result) return onKeepDrawing();
    const { glyphs, kerning } = result;
    session.applyEdit((current) => ({ ...current, glyphs, kerning }), 'spacing');
    services.haptics.playFeedback('success');
    setIsReady(true);
  }

  const finishFont = useEffectEvent(() => {
    const task = finishQuickDraw(session.getFont());
    void runner
      .run((options) => runTask(task, options), 'Couldn’t finish your font')
      .then(applyResult);
  });
  useEffect(() => finishFont(), []);

  function shareFontFile() {
    void runner.run(
      (options) => shareFont(services, font, DEFAULT_EXPORT_SETTINGS, options),
      'Couldn’t share your font',
    );
  }

  const isWorking = !isReady || (runner.progress !== null && runner.progress < 1);
  return (
    <>
      <View style={styles.bar}>
        <IconButton icon={X} accessibilityLabel="Close Quick draw" onPress={onClose} />
      </View>
      <ScreenBody>
        <View style={styles.heading}>
          <Text role="heading" variant="largeTitle">
            {isReady ? 'Your font is ready' : 'Almost ready'}
          </Text>
          <Text color="textSecondary">
            {isReady
              ? 'The gaps between your letters are evened out, so it reads well in any app.'
              : 'The gaps between your letters are being evened out.'}
          </Text>
        </View>
        <SpecimenCard font={font} />
        {isReady && (
          <RowCard>
            <Row
              icon={PenLine}
              title="Keep drawing"
              subtitle="Add more, or redo a letter"
              hasChevron
              onPress={onKeepDrawing}
            />
            <Row
              icon={Bold}
              title="Make it bold or italic"
              subtitle="Or thicker or thinner, with no more drawing"
              hasChevron
              onPress={() => openPage('weight')}
            />
            <Row
              icon={ImageIcon}
              title="Write a message"
              subtitle="Send it as a picture to any chat"
              hasChevron
              onPress={() => openPage('share-image')}
            />
          </RowCard>
        )}
      </ScreenBody>
      <ScreenFooter>
        {isWorking ? (
          <TaskProgress
            label={isReady ? 'Building your font…' : 'Tidying up…'}
            progress={runner.progress ?? 0}
            onCancel={runner.cancel}
          />
        ) : (
          <Button
            label="Install on this device"
            icon={Smartphone}
            onPress={() => openPage('install')}
          />
        )}
        <Button
          label="Share font"
          icon={Share}
          variant="secondary"
          isDisabled={!isReady || runner.progress !== null}
          onPress={shareFontFile}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, justifyContent: 'center', paddingHorizontal: 8 },
  heading: { gap: 4, paddingHorizontal: 4, paddingBottom: 4 },
});
