import { router, useLocalSearchParams } from 'expo-router';
import FileType from 'lucide-react-native/icons/file-type';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ComponentProps } from 'react';

import { CANNOT_OPEN_MESSAGE } from '@/core/formats/read-file';
import { returnToProjects } from '@/screens/shared/navigation';
import type { PickedFile } from '@/services/files';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState, ProgressBar } from '@/ui/progress';
import { Header, Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { getOpenFilePath, parseFileParameter } from '@/workflows/open-file-path';

import { ImportReview } from './import-review';
import { MasterPicker } from './master-picker';
import { useFilePicker } from './use-open-file';
import { useOpenFileFlow } from './use-open-file-flow';

/** A file from another app can start the app on this screen, with nothing to go back to. */
function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface StatusProps extends ComponentProps<typeof EmptyState> {
  readonly action: ComponentProps<typeof Button>;
  readonly hasWayBack?: boolean;
}

function Status({ action, hasWayBack, ...emptyStateProps }: StatusProps) {
  return (
    <>
      <ScreenBody>
        <EmptyState {...emptyStateProps} />
      </ScreenBody>
      <ScreenFooter>
        <Button {...action} />
        {hasWayBack && (
          <Button
            label="Back to your fonts"
            variant="plain"
            size="medium"
            onPress={returnToProjects}
          />
        )}
      </ScreenFooter>
    </>
  );
}

interface OpenFileStepsProps {
  readonly file: PickedFile;
  readonly onPickFile: () => void;
}

function OpenFileSteps({ file, onPickFile }: OpenFileStepsProps) {
  const { step, chooseMasters, readMasters, save } = useOpenFileFlow(file);
  switch (step.type) {
    case 'reading':
      return (
        <Status
          icon={FileType}
          title={step.label}
          message="Nothing has been added yet."
          action={{ label: 'Cancel', variant: 'neutral', onPress: leaveScreen }}
        >
          <ProgressBar key={step.label} progress={step.progress} accessibilityLabel={step.label} />
        </Status>
      );
    case 'choosing':
      return <MasterPicker selection={step.selection} onContinue={readMasters} />;
    case 'summary':
      return (
        <ImportReview
          result={step.result}
          onImport={() => save(step.result.fonts)}
          onChooseStyles={
            step.selection.source.masters.length > 1
              ? () => chooseMasters(step.selection)
              : undefined
          }
        />
      );
    case 'drawing':
      return (
        <Status
          icon={PenTool}
          title="This is an SVG drawing"
          message="Start a new font with its outlines. To add them to one of your fonts instead, open that font and use Import SVG file."
          action={{ label: 'Start a new font', onPress: () => save(step.fonts) }}
          hasWayBack
        />
      );
    case 'saving':
      return <LoadingState label="Adding to your fonts…" />;
    case 'saveFailed':
      return (
        <Status
          tone="error"
          hasWayBack
          icon={HardDrive}
          title={step.isDiskFull ? 'Storage is full' : 'Couldn’t save this project'}
          message={`Nothing was added. ${step.isDiskFull ? 'Free some space on this device, then try' : 'Try'} again.`}
          action={{ label: 'Try again', onPress: () => save(step.fonts) }}
        />
      );
    case 'refused':
      return (
        <Status
          tone="error"
          hasWayBack
          icon={FileX}
          title={CANNOT_OPEN_MESSAGE}
          message={step.cause}
          action={{ label: 'Choose another file', onPress: onPickFile }}
        />
      );
  }
}

export function OpenFileScreen() {
  const parameters = useLocalSearchParams();
  const file = parseFileParameter(parameters.file);
  const pickFile = useFilePicker((picked) => router.replace(getOpenFilePath(picked)));
  return (
    <Screen>
      <Header title="Open file" subtitle={file?.name} onBack={leaveScreen} />
      {file ? (
        <OpenFileSteps key={file.uri} file={file} onPickFile={pickFile} />
      ) : (
        <Status
          icon={FolderOpen}
          title="Open a font project"
          message="Choose a .fontstudio project, a Glyphs file, or a zip with UFO fonts."
          action={{ label: 'Choose a file', onPress: pickFile }}
        />
      )}
    </Screen>
  );
}
