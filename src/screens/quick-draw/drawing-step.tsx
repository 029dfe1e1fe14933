import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeCharacter } from '@/core/characters/character-names';
import { getGuides } from '@/core/font/composition/guides';
import { addAlternate } from '@/core/font/feature-edits';
import { clearGlyph } from '@/core/font/glyph-edits';
import { getGlyph, hasAnyDrawing, hasDrawing } from '@/core/font/glyph-lookup';
import { updateSettings } from '@/core/font/settings-edits';
import type { Glyph, GlyphId } from '@/core/font/types';
import { listQuickDrawSections, listQuickDrawSteps } from '@/core/quick-draw/sequence';
import { BrushCanvas } from '@/screens/editor/brush-canvas';
import type { GuideLabelMap } from '@/screens/editor/canvas/guide-labels';
import { useSpacingOnLeave } from '@/screens/editor/use-spacing-on-leave';
import { useGlyphEdit } from '@/screens/shared/use-glyph-edit';
import { useServices } from '@/services/services-context';
import { useFont, useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/ui/tokens';

import { LetterStrip } from './letter-strip';
import { OptionsSheet } from './options-sheet';
import { QuickDrawHeader } from './quick-draw-header';
import { SectionsSheet } from './sections-sheet';
import { Sentence } from './sentence';
import { useDrawingCompletion } from './use-drawing-completion';
import { VersionPicker } from './version-picker';

const GUIDE_LABELS: GuideLabelMap = {
  capHeight: 'Tall letters',
  xHeight: 'Small letters',
  baseline: 'Writing line',
  descender: 'Tails',
  upperVowels: 'Marks above',
  consonantHeight: 'Letters',
  lowerVowels: 'Marks below',
};

/** Points: on a shorter phone the canvas needs the room of the letter strip. */
const MIN_HEIGHT_FOR_STRIP = 640;

interface DrawingStepProps {
  /** The letter that is being drawn. */
  readonly baseId: GlyphId;
  readonly onFinish: () => void;
  readonly onClose: () => void;
}

export function DrawingStep({ baseId, onFinish, onClose }: DrawingStepProps) {
  const session = useProjectSession();
  const { haptics } = useServices();
  const font = useFont();
  const showsStrip = useWindowDimensions().height >= MIN_HEIGHT_FOR_STRIP;
  const [version, setVersion] = useState({ baseId, glyphId: baseId });
  const [openSheet, setOpenSheet] = useState<'options' | 'sections' | null>(null);
  const glyphId =
    version.baseId === baseId && font.glyphs[version.glyphId] ? version.glyphId : baseId;
  const applyGlyphEdit = useGlyphEdit(glyphId);
  useDrawingCompletion(baseId, glyphId);
  useSpacingOnLeave(glyphId);

  const sections = listQuickDrawSections(font);
  const steps = listQuickDrawSteps(sections);
  const stepIndex = steps.findIndex(({ glyph }) => glyph.id === baseId);
  const step = steps[stepIndex]!;
  const isLastStep = stepIndex === steps.length - 1;
  const isDrawn = hasDrawing(getGlyph(font, glyphId));
  const isDrawnInFrame = Boolean(getGuides(font, step.glyph).frame);
  const canFinish = hasAnyDrawing(font);

  function selectGlyph({ id, codePoint }: Glyph) {
    haptics.playFeedback('selection');
    setVersion({ baseId: id, glyphId: id });
    session.applyEdit((current) => updateSettings(current, { quickDrawCodePoint: codePoint }));
  }

  function selectStep(index: number) {
    if (steps[index]) selectGlyph(steps[index].glyph);
  }

  function addVersion() {
    const addition = addAlternate(session.getFont(), baseId);
    session.applyEdit(() => addition.font);
    setVersion({ baseId, glyphId: addition.glyphId });
  }

  return (
    <>
      <QuickDrawHeader
        step={step}
        glyphId={glyphId}
        namesLetter={!showsStrip}
        onClose={onClose}
        onShowSections={() => setOpenSheet('sections')}
      />
      <Sentence font={font} step={step} glyphId={glyphId} />
      <BrushCanvas glyphId={glyphId} guideLabels={isDrawnInFrame ? {} : GUIDE_LABELS} />
      <ScreenFooter>
        <View style={styles.tools}>
          <View style={styles.versions}>
            {step.glyph.isMark ? (
              <Text
                color="textSecondary"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                Draw only {describeCharacter(step.glyph.codePoint ?? 0)}
              </Text>
            ) : (
              <VersionPicker
                font={font}
                baseId={baseId}
                glyphId={glyphId}
                onSelect={(versionId) => setVersion({ baseId, glyphId: versionId })}
                onAdd={addVersion}
              />
            )}
          </View>
          <IconButton
            icon={SlidersHorizontal}
            accessibilityLabel="Drawing options"
            onPress={() => setOpenSheet('options')}
          />
          {!isLastStep && (
            <Button
              label="Finish"
              variant="plain"
              size="medium"
              isDisabled={!canFinish}
              onPress={onFinish}
            />
          )}
        </View>
        {showsStrip && (
          <LetterStrip
            font={font}
            glyphs={steps.map(({ glyph }) => glyph)}
            currentIndex={stepIndex}
            onSelect={selectStep}
          />
        )}
        <View style={styles.actions}>
          <IconButton
            icon={ArrowLeft}
            color="accent"
            ground="accentSubtle"
            accessibilityLabel="Previous letter"
            isDisabled={stepIndex === 0}
            onPress={() => selectStep(stepIndex - 1)}
            style={styles.backButton}
          />
          <Button
            label="Clear"
            variant="secondary"
            isDisabled={!isDrawn}
            onPress={() => applyGlyphEdit((current) => clearGlyph(current, glyphId))}
          />
          {isLastStep ? (
            <Button
              label="Finish"
              isDisabled={!canFinish}
              onPress={onFinish}
              style={styles.mainButton}
            />
          ) : (
            <Button
              label={isDrawn ? 'Next' : 'Skip'}
              variant={isDrawn ? 'primary' : 'neutral'}
              onPress={() => selectStep(stepIndex + 1)}
              style={styles.mainButton}
            />
          )}
        </View>
      </ScreenFooter>
      <OptionsSheet isOpen={openSheet === 'options'} onClose={() => setOpenSheet(null)} />
      <SectionsSheet
        isOpen={openSheet === 'sections'}
        sections={sections}
        currentSection={step.section}
        onSelect={selectGlyph}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  versions: { flex: 1, alignItems: 'flex-start' },
  actions: { flexDirection: 'row', gap: 8, marginTop: 4 },
  backButton: { width: 52, height: 52 },
  mainButton: { flex: 1 },
});
