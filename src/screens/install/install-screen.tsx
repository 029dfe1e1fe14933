import { StyleSheet, View } from 'react-native';

import { FamilyTitle } from '@/screens/shared/family-title';
import { goBackInProject } from '@/screens/shared/navigation';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useFont } from '@/store/session-context';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Header, Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';

import { FileSteps, ProfileSteps } from './install-steps';
import { StateNotice } from './state-notice';
import { UsageTips } from './usage-tips';
import { type InstallGuide, useInstallGuide } from './use-install-guide';

const INTRODUCTIONS = {
  profile: 'Three steps, and it appears in other apps’ font menus.',
  file: 'Android can’t install a font for the whole phone. Save it once, then add it to each app.',
};
const SAVE_LABELS = { profile: 'Save font profile', file: 'Save font file' };

export function InstallScreen() {
  const font = useFont();
  const guide = useInstallGuide(font);
  const { method, state } = guide;
  const Steps = method === 'profile' ? ProfileSteps : FileSteps;
  const isSaved = state === 'waiting' || state === 'saved';
  const goBack = () => goBackInProject(font.id);

  return (
    <Screen>
      <Header title="Install" onBack={goBack} />
      {/* A new state starts at the top, where its notice is. */}
      <ScreenBody key={state}>
        <View style={styles.introduction}>
          <FamilyTitle font={font} />
          {(state === 'steps' || isSaved) && (
            <Text color="textSecondary" style={styles.introductionText}>
              {INTRODUCTIONS[method]}
            </Text>
          )}
        </View>
        <StateNotice state={state} refusalReason={guide.refusalReason} />
        {state !== 'installed' && <Steps isSaved={isSaved} />}
        {state === 'waiting' && <MissingProfileHelp onSaveAgain={guide.saveFile} />}
        <UsageTips method={method} />
      </ScreenBody>
      <ScreenFooter>
        <MainAction guide={guide} onDone={goBack} />
        <Button
          label={
            state === 'installed' || state === 'saved' ? 'Share the font' : 'Share the font instead'
          }
          variant="plain"
          size="medium"
          isDisabled={guide.progress !== null}
          onPress={guide.shareFont}
        />
      </ScreenFooter>
    </Screen>
  );
}

function MainAction({
  guide,
  onDone,
}: {
  readonly guide: InstallGuide;
  readonly onDone: () => void;
}) {
  if (guide.progress !== null) {
    return (
      <TaskProgress label="Building your font…" progress={guide.progress} onCancel={guide.cancel} />
    );
  }
  switch (guide.state) {
    case 'steps':
    case 'outdated':
      return <Button label={SAVE_LABELS[guide.method]} onPress={guide.saveFile} />;
    case 'cancelled':
    case 'refused':
      return <Button label="Try again" onPress={guide.saveFile} />;
    case 'waiting':
      return <Button label="Check again" onPress={guide.checkAgain} />;
    case 'installed':
    case 'saved':
      return <Button label="Done" onPress={onDone} />;
  }
}

function MissingProfileHelp({ onSaveAgain }: { readonly onSaveAgain: () => void }) {
  return (
    <Card style={styles.help}>
      <Text role="heading" variant="label">
        No such row in Settings?
      </Text>
      <Text color="textSecondary">
        Tap the file in Files again. Lockdown Mode, and devices managed by a school or company, can
        block font profiles.
      </Text>
      <Button
        label="Save the profile again"
        variant="secondary"
        size="medium"
        onPress={onSaveAgain}
        style={styles.helpButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, paddingHorizontal: 4, paddingTop: 16, paddingBottom: 4 },
  introductionText: { fontSize: 17, lineHeight: 23 },
  help: { gap: 4 },
  helpButton: { marginTop: 8 },
});
