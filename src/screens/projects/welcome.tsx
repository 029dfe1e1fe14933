import { ScrollView, StyleSheet, View } from 'react-native';

import type { Font } from '@/core/font/types';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { useLibrary } from '@/store/library-context';
import { Button } from '@/ui/button';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { createSampleProject } from '@/workflows/projects';

import { WelcomeIllustration } from './welcome-illustration';

interface WelcomeProps {
  readonly onCreate: () => void;
  readonly onSampleCreated: (font: Font) => void;
}

/** The Projects screen while there is no project. */
export function Welcome({ onCreate, onSampleCreated }: WelcomeProps) {
  const library = useLibrary();
  const services = useServices();
  const { progress, run, cancel } = useTaskRunner();

  function trySample() {
    void run(
      async (options) => onSampleCreated(await createSampleProject(library, services, options)),
      'Couldn’t create the sample font',
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.body}>
        <WelcomeIllustration />
        <View style={styles.texts}>
          <Text role="heading" variant="largeTitle" isCentered style={styles.title}>
            Your hand, as a&nbsp;real&nbsp;font
          </Text>
          <Text color="textSecondary" isCentered style={styles.message}>
            Draw letters with your finger and type with them in other apps. Everything stays on
            this&nbsp;device.
          </Text>
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button label="Create your first font" isDisabled={progress !== null} onPress={onCreate} />
        {progress === null ? (
          <Button label="Try a sample font" variant="plain" onPress={trySample} />
        ) : (
          <TaskProgress label="Drawing the sample font…" progress={progress} onCancel={cancel} />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: 28, paddingVertical: 12 },
  texts: { alignSelf: 'center', maxWidth: 400, gap: 10, paddingHorizontal: 28 },
  title: { fontSize: 27, lineHeight: 33 },
  message: { fontSize: 17, lineHeight: 24 },
});
