import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findMatchingGlyph } from '@/core/font/family';
import { updateSettings } from '@/core/font/settings-edits';
import type { GlyphId, ProjectId } from '@/core/font/types';
import { getProjectPath } from '@/screens/shared/navigation';
import { useLibrary } from '@/store/library-context';
import { useFontSelector, useProjectSession } from '@/store/session-context';
import type { ProjectSummary } from '@/store/types';
import { Button } from '@/ui/button';
import { RowList, Section } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { showError, showMessage } from '@/ui/message-bar';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { ICON_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { AddStyleSheet } from './add-style-sheet';
import { PreviewLineView } from './preview-line';
import { useFamilyStyles, useFreshPreviews } from './use-family';

interface StyleSwitcherSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
  /** In the editor: the glyph to stay on. It also adds the choice of a background style. */
  readonly glyphId?: GlyphId;
}

/** Lists the styles of the open project's family, to switch to one or to add one. */
export function StyleSwitcherSheet({ isOpen, onClose, glyphId }: StyleSwitcherSheetProps) {
  const library = useLibrary();
  const session = useProjectSession();
  const [newStyleSource, setNewStyleSource] = useState<ProjectSummary | null>(null);

  async function openStyle(projectId: ProjectId) {
    const font = await library.readFont(projectId);
    const glyph = glyphId === undefined ? undefined : session.getFont().glyphs[glyphId];
    const match = glyph && findMatchingGlyph(font, glyph);
    if (glyph && !match) showMessage({ title: `${font.styleName} has no “${glyph.name}”` });
    router.replace(getProjectPath(projectId, match ? `glyph/${match.id}` : ''), {
      withAnchor: true,
    });
  }

  function switchStyle(projectId: ProjectId) {
    onClose();
    if (projectId === session.getFont().id) return;
    openStyle(projectId).catch((error: unknown) => showError(error, 'Couldn’t open that style'));
  }

  return (
    <>
      <Sheet isOpen={isOpen} title="Styles" onClose={onClose}>
        <StyleList
          offersBackground={glyphId !== undefined}
          onSwitch={switchStyle}
          onAdd={(source) => {
            onClose();
            setNewStyleSource(source);
          }}
        />
      </Sheet>
      <AddStyleSheet
        source={newStyleSource}
        onClose={() => setNewStyleSource(null)}
        onAdded={switchStyle}
      />
    </>
  );
}

interface StyleListProps {
  readonly offersBackground: boolean;
  readonly onSwitch: (projectId: ProjectId) => void;
  readonly onAdd: (source: ProjectSummary) => void;
}

function StyleList({ offersBackground, onSwitch, onAdd }: StyleListProps) {
  const projectId = useFontSelector((font) => font.id);
  const familyStyles = useFamilyStyles(useFontSelector((font) => font.familyId));
  const currentStyle = familyStyles.find(({ id }) => id === projectId);
  const otherStyles = familyStyles.filter(({ id }) => id !== projectId);
  useFreshPreviews(true);
  return (
    <>
      <SheetBody>
        <View role="radiogroup" aria-label="Style">
          <RowList>
            {familyStyles.map((style) => (
              <StyleRow
                key={style.id}
                style={style}
                isCurrent={style === currentStyle}
                onPress={() => onSwitch(style.id)}
              />
            ))}
          </RowList>
        </View>
        {offersBackground && otherStyles.length > 0 && (
          <BackgroundChoice otherStyles={otherStyles} />
        )}
      </SheetBody>
      <SheetFooter>
        <Button
          label="Add a style"
          variant="secondary"
          icon={Plus}
          onPress={() => currentStyle && onAdd(currentStyle)}
        />
      </SheetFooter>
    </>
  );
}

interface StyleRowProps {
  readonly style: ProjectSummary;
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

function StyleRow({ style: { styleName, preview }, isCurrent, onPress }: StyleRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      accessibilityLabel={styleName}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.rowContent}>
        <Text variant="label" color={isCurrent ? 'accent' : 'textPrimary'}>
          {styleName}
        </Text>
        {preview?.line ? (
          <PreviewLineView line={preview.line} height={36} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {preview ? 'Nothing drawn yet' : ' '}
          </Text>
        )}
      </View>
      <View style={styles.check}>
        {isCurrent && <Check size={ICON_SIZE} color={colors.accent} />}
      </View>
    </Touchable>
  );
}

function BackgroundChoice({ otherStyles }: { readonly otherStyles: readonly ProjectSummary[] }) {
  const session = useProjectSession();
  const storedId = useFontSelector((font) => font.settings.backgroundStyleId);
  const selectedId = otherStyles.some(({ id }) => id === storedId) ? storedId : null;
  return (
    <Section title="Show faintly behind the drawing" isFlush>
      <View style={styles.chips}>
        {[{ id: null, styleName: 'None' }, ...otherStyles].map(({ id, styleName }) => (
          <Chip
            key={id ?? ''}
            role="checkbox"
            label={styleName}
            ground="fill"
            isSelected={id === selectedId}
            onPress={() =>
              session.applyEdit((font) => updateSettings(font, { backgroundStyleId: id }))
            }
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, paddingVertical: 10 },
  rowContent: { flex: 1, gap: 2 },
  check: { width: ICON_SIZE },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
