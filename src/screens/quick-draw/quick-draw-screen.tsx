import { Stack } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';

import { findResumeStep } from '@/core/quick-draw/sequence';
import { goBackInProject } from '@/screens/shared/navigation';
import { useFont } from '@/store/session-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenBody } from '@/ui/screen';

import { DrawingStep } from './drawing-step';
import { FinishStep } from './finish-step';

function QuickDrawContent() {
  const font = useFont();
  const [isFinished, setIsFinished] = useState(false);
  // Until the user moves on, no position is saved, and the first stroke must not change the letter.
  const [initialCodePoint] = useState(() => findResumeStep(font)?.glyph.codePoint);
  const step = findResumeStep(font, initialCodePoint);
  const close = () => goBackInProject(font.id);

  if (isFinished) return <FinishStep onKeepDrawing={() => setIsFinished(false)} onClose={close} />;
  if (step) {
    return (
      <DrawingStep baseId={step.glyph.id} onFinish={() => setIsFinished(true)} onClose={close} />
    );
  }
  return (
    <ScreenBody>
      <EmptyState
        icon={PenLine}
        title="No letters to draw here"
        message="This font has none of the letters that Quick draw knows. Add some to it, or tap a character to draw it."
      >
        <Button label="Back to your font" onPress={close} />
      </EmptyState>
    </ScreenBody>
  );
}

export function QuickDrawScreen() {
  return (
    <Screen>
      {/* A stroke that starts at the edge of the canvas must not leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <QuickDrawContent />
    </Screen>
  );
}
