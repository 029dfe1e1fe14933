import { View } from 'react-native';

import { hasAnyDrawing } from '@/core/font/glyph-lookup';
import { evenOutLetters } from '@/core/quick-draw/edits';
import { BrushOptions } from '@/screens/editor/options/stroke-options';
import { TaskProgress } from '@/screens/shared/task-progress';
import { useSettings } from '@/screens/shared/use-settings';
import { useTaskRunner } from '@/screens/shared/use-task-runner';
import { useUndoableEdit } from '@/screens/shared/use-undoable-edit';
import { useFont } from '@/store/session-context';
import { Button } from '@/ui/button';
import { RowList } from '@/ui/card';
import { CheckedRow } from '@/ui/row';
import { Sheet, SheetBody } from '@/ui/sheet';
import { runTask } from '@/workflows/run-task';

interface OptionsProps {
  readonly onClose: () => void;
}

function EvenOutButton({ onClose }: OptionsProps) {
  const font = useFont();
  const runner = useTaskRunner();
  const applyUndoableEdit = useUndoableEdit();

  async function evenOutDrawnLetters() {
    const result = await runner.run(
      (options) => runTask(evenOutLetters(font), options),
      'Couldn’t even out your letters',
    );
    if (!result) return;
    applyUndoableEdit((current) => ({ ...current, glyphs: result.glyphs }), 'Letters evened out');
    onClose();
  }

  if (!hasAnyDrawing(font)) return null;
  return runner.progress === null ? (
    <Button
      label="Even out the letters drawn so far"
      variant="secondary"
      size="medium"
      onPress={evenOutDrawnLetters}
    />
  ) : (
    <TaskProgress label="Evening out…" progress={runner.progress} onCancel={runner.cancel} />
  );
}

function Options({ onClose }: OptionsProps) {
  const [{ evensOutSizes, isTemplateVisible }, setSettings] = useSettings();
  return (
    <>
      <BrushOptions />
      <SheetBody>
        <View>
          <RowList>
            <CheckedRow
              role="switch"
              title="Show a letter to trace"
              isChecked={isTemplateVisible}
              onChange={(isOn) => setSettings({ isTemplateVisible: isOn })}
            />
            <CheckedRow
              role="switch"
              title="Even out sizes"
              subtitle="Fits each letter to the lines when you move on. Your pen stays as thick."
              isChecked={evensOutSizes}
              onChange={(isOn) => setSettings({ evensOutSizes: isOn })}
            />
          </RowList>
        </View>
        {evensOutSizes && <EvenOutButton onClose={onClose} />}
      </SheetBody>
    </>
  );
}

export function OptionsSheet({ isOpen, onClose }: OptionsProps & { readonly isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} title="Drawing options" backdrop="clear" onClose={onClose}>
      <Options onClose={onClose} />
    </Sheet>
  );
}
