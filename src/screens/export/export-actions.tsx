import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { assertExportable } from '@/core/compiler/compile-font';
import type { CompiledFont } from '@/core/compiler/types';
import type { Font } from '@/core/font/types';
import { ShareProjectButton } from '@/screens/family/share-project';
import { getProjectPath } from '@/screens/shared/navigation';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { showError } from '@/ui/message-bar';
import { ScreenFooter } from '@/ui/screen';
import { useColors } from '@/ui/theme';
import { shareFont, type ExportSettings } from '@/workflows/export-font';

interface ExportActionsProps {
  readonly font: Font;
  readonly settings: ExportSettings;
  readonly onShared: (compiledFont: CompiledFont) => void;
}

function openInstallGuide(font: Font): void {
  try {
    assertExportable(font);
    router.navigate(getProjectPath(font.id, 'install'));
  } catch (error) {
    showError(error, 'Couldn’t install the font');
  }
}

export function ExportActions({ font, settings, onShared }: ExportActionsProps) {
  const colors = useColors();
  const services = useServices();
  const { progress, run, cancel } = useTaskRunner();

  async function shareSelectedFormat() {
    const compiledFont = await run(
      (options) => shareFont(services, font, settings, options),
      'Couldn’t share the font',
    );
    if (compiledFont) onShared(compiledFont);
  }

  return (
    <ScreenFooter>
      {progress !== null && progress < 1 ? (
        <View style={styles.progressRow}>
          {/* The system animates this spinner, also while Brotli holds the JavaScript thread. */}
          <ActivityIndicator aria-hidden color={colors.accent} />
          <View style={styles.progress}>
            <TaskProgress label="Building your font…" progress={progress} onCancel={cancel} />
          </View>
        </View>
      ) : (
        <Button
          label="Install on this device"
          icon={Smartphone}
          onPress={() => openInstallGuide(font)}
        />
      )}
      <View style={styles.shareRow}>
        <Button
          label="Share font"
          variant="secondary"
          size="medium"
          icon={Share}
          isDisabled={progress !== null}
          onPress={() => void shareSelectedFormat()}
          style={styles.shareButton}
        />
        <ShareProjectButton style={styles.shareButton} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 4 },
  progress: { flex: 1 },
  shareRow: { flexDirection: 'row', gap: 8 },
  shareButton: { flex: 1, paddingHorizontal: 8 },
});
