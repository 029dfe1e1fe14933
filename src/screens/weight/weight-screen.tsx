import { router } from 'expo-router';
import Brush from 'lucide-react-native/icons/brush';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Font, ProjectId } from '@/core/font/types';
import { canDeriveStyle, DERIVED_STYLES } from '@/core/styling/derive-style';
import { measureStemWidth } from '@/core/styling/stem-width';
import { getProjectPath, goBackInProject } from '@/screens/shared/navigation';
import { ProjectHeader } from '@/screens/shared/project-header';
import { TaskProgress } from '@/screens/shared/task-progress';
import { choosePreviewText } from '@/store/preview-text';
import { useFont, useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { hideMessage } from '@/ui/message-bar';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';

import { StyleCard } from './style-card';
import { ThicknessCard, UNCHANGED_PERCENT } from './thickness-card';
import { useRestyling } from './use-restyling';

interface WeightControlsProps {
  readonly font: Font;
  readonly onWeightApplied: () => void;
}

function openStyle(projectId: ProjectId) {
  router.replace(getProjectPath(projectId), { withAnchor: true });
}

function WeightControls({ font, onWeightApplied }: WeightControlsProps) {
  const [percent, setPercent] = useState(UNCHANGED_PERCENT);
  const { status, applyWeight, makeStyle, cancel } = useRestyling();
  const text = choosePreviewText(font);
  const derivedStyles = DERIVED_STYLES.filter((style) => canDeriveStyle(font, style));
  const isChanged = percent !== UNCHANGED_PERCENT;

  async function applyPercent() {
    if (!(await applyWeight(percent / 100))) return;
    setPercent(UNCHANGED_PERCENT);
    onWeightApplied();
  }

  return (
    <>
      <ScreenBody>
        <ThicknessCard font={font} text={text} percent={percent} onChange={setPercent} />
        {derivedStyles.length > 0 && (
          <Section title="Add a matching style">
            <View style={styles.styleCards}>
              {derivedStyles.map((style) => (
                <StyleCard
                  key={style}
                  font={font}
                  text={text}
                  derivedStyle={style}
                  isDisabled={status !== null}
                  onMake={(replacedId) => void makeStyle(style, replacedId)}
                  onOpen={openStyle}
                />
              ))}
              <Text variant="caption" color="textSecondary" style={styles.note}>
                Once installed, other apps use these styles for their bold and italic buttons.
              </Text>
            </View>
          </Section>
        )}
      </ScreenBody>
      {status && (
        <ScreenFooter>
          <TaskProgress {...status} onCancel={cancel} />
        </ScreenFooter>
      )}
      {!status && isChanged && (
        <ScreenFooter>
          <View style={styles.actions}>
            <Button label="Reset" variant="neutral" onPress={() => setPercent(UNCHANGED_PERCENT)} />
            <Button label="Apply" style={styles.apply} onPress={() => void applyPercent()} />
          </View>
        </ScreenFooter>
      )}
    </>
  );
}

export function WeightScreen() {
  const font = useFont();
  const session = useProjectSession();
  // The grid shares this undo scope, so Undo is offered only for the change made here.
  const [appliedGlyphs, setAppliedGlyphs] = useState<Font['glyphs'] | null>(null);

  function undoWeight() {
    hideMessage();
    session.undo('grid');
  }

  return (
    <Screen>
      <ProjectHeader title="Weight and slant" onBack={() => goBackInProject(font.id)}>
        {appliedGlyphs === font.glyphs && (
          <IconButton icon={Undo2} accessibilityLabel="Undo thickness" onPress={undoWeight} />
        )}
      </ProjectHeader>
      {measureStemWidth(font) === null ? (
        <ScreenBody>
          <EmptyState
            icon={Brush}
            title="Draw some letters first"
            message="Then you can make them all thicker or thinner, and add a Bold and an Italic."
          >
            <Button
              label="Start drawing"
              onPress={() => router.replace(getProjectPath(font.id, 'quick-draw'))}
            />
          </EmptyState>
        </ScreenBody>
      ) : (
        <WeightControls
          font={font}
          onWeightApplied={() => setAppliedGlyphs(session.getFont().glyphs)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  styleCards: { gap: 12 },
  note: { paddingHorizontal: 4 },
  actions: { flexDirection: 'row', gap: 8 },
  apply: { flex: 1 },
});
