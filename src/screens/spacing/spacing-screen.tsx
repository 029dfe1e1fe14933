import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Group from 'lucide-react-native/icons/group';
import Keyboard from 'lucide-react-native/icons/keyboard';
import List from 'lucide-react-native/icons/list';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasAnyDrawing } from '@/core/font/glyph-lookup';
import { getProjectPath } from '@/screens/shared/navigation';
import { ProjectHeader } from '@/screens/shared/project-header';
import { UndoButtons } from '@/screens/shared/undo-buttons';
import { useScreenBackButton } from '@/screens/shared/use-screen-back-button';
import { useFont, useFontSelector } from '@/store/session-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';

import { AutoSheet } from './auto-sheet';
import { ClassesSheet } from './classes-sheet';
import { PairsSheet } from './pairs-sheet';
import { usePairOnlyMode } from './use-pair-only-mode';
import { Workbench } from './workbench';

type SheetName = 'space' | 'kern' | 'classes' | 'pairs';

const TITLE = 'Spacing';

function EmptySpacing() {
  const projectId = useFontSelector((font) => font.id);
  return (
    <>
      <ProjectHeader title={TITLE} />
      <ScreenBody>
        <EmptyState
          icon={MoveHorizontal}
          title="Nothing to space yet"
          message="Draw a few letters, then adjust the gaps between them here."
        >
          <Button
            label="Draw letters"
            onPress={() => router.navigate(getProjectPath(projectId, 'quick-draw'))}
          />
        </EmptyState>
      </ScreenBody>
    </>
  );
}

function SpacingTools() {
  const font = useFont();
  const pairOnlyMode = usePairOnlyMode();
  const [width, setWidth] = useState(0);
  const [isEditingText, setIsEditingText] = useState(false);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  useScreenBackButton(isEditingText, () => setIsEditingText(false));

  function renderSheetButton(sheet: SheetName, label: string, icon: typeof List) {
    const isAutomatic = icon === WandSparkles;
    return (
      <Button
        label={label}
        icon={icon}
        variant={isAutomatic ? 'secondary' : 'neutral'}
        size="medium"
        onPress={() => setOpenSheet(sheet)}
        style={styles.button}
      />
    );
  }

  return (
    <>
      <ProjectHeader title={TITLE}>
        <UndoButtons scope="spacing" />
        <IconButton
          icon={isEditingText ? Check : Keyboard}
          color={isEditingText ? 'onAccent' : 'textPrimary'}
          ground={isEditingText ? 'accent' : undefined}
          accessibilityLabel={isEditingText ? 'Done' : 'Edit sample text'}
          onPress={() => setIsEditingText(!isEditingText)}
        />
      </ProjectHeader>
      <ScreenBody>
        <View
          testID="spacing-column"
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.column}
        >
          {width > 0 && (
            <Workbench
              font={font}
              width={width}
              isEditingText={isEditingText}
              pairOnlyMode={pairOnlyMode}
            />
          )}
          {width > 0 && !isEditingText && (
            <View style={styles.buttons}>
              {renderSheetButton('classes', 'Classes', Group)}
              {renderSheetButton('pairs', 'All pairs', List)}
            </View>
          )}
        </View>
      </ScreenBody>
      {!isEditingText && (
        <ScreenFooter>
          <View style={styles.buttons}>
            {renderSheetButton('space', 'Auto space', WandSparkles)}
            {renderSheetButton('kern', 'Auto kern', WandSparkles)}
          </View>
        </ScreenFooter>
      )}
      <AutoSheet operationName="space" isOpen={openSheet === 'space'} onClose={closeSheet} />
      <AutoSheet operationName="kern" isOpen={openSheet === 'kern'} onClose={closeSheet} />
      <ClassesSheet isOpen={openSheet === 'classes'} onClose={closeSheet} />
      <PairsSheet
        isOpen={openSheet === 'pairs'}
        onClose={closeSheet}
        onAutoKern={() => setOpenSheet('kern')}
      />
    </>
  );
}

export function SpacingScreen() {
  const hasDrawnGlyph = useFontSelector(hasAnyDrawing);
  return <Screen isAboveTabBar>{hasDrawnGlyph ? <SpacingTools /> : <EmptySpacing />}</Screen>;
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
