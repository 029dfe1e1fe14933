import { View } from 'react-native';

import { hasDrawing } from '@/core/font/glyph-lookup';
import type { Glyph } from '@/core/font/types';
import type { QuickDrawSection } from '@/core/quick-draw/sequence';
import { RowList } from '@/ui/card';
import { ProgressRing } from '@/ui/progress';
import { Row } from '@/ui/row';
import { Sheet, SheetBody } from '@/ui/sheet';

interface SectionsSheetProps {
  readonly isOpen: boolean;
  readonly sections: readonly QuickDrawSection[];
  readonly currentSection: QuickDrawSection;
  /** Receives the first character of the section that is not drawn yet. */
  readonly onSelect: (glyph: Glyph) => void;
  readonly onClose: () => void;
}

export function SectionsSheet({
  isOpen,
  sections,
  currentSection,
  onSelect,
  onClose,
}: SectionsSheetProps) {
  function selectSection({ glyphs }: QuickDrawSection) {
    const glyph = glyphs.find((candidate) => !hasDrawing(candidate)) ?? glyphs[0];
    if (glyph) onSelect(glyph);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="What to draw" onClose={onClose} maxHeightRatio={0.85}>
      <SheetBody>
        <View>
          <RowList>
            {sections.map((section) => {
              const drawnCount = section.glyphs.filter(hasDrawing).length;
              return (
                <Row
                  key={section.title}
                  title={section.title}
                  titleColor={section === currentSection ? 'accent' : 'textPrimary'}
                  subtitle={`${drawnCount} of ${section.glyphs.length} drawn`}
                  leading={
                    <ProgressRing
                      progress={drawnCount / section.glyphs.length}
                      accessibilityLabel={`${section.title} drawn`}
                    />
                  }
                  hasChevron
                  onPress={() => selectSection(section)}
                />
              );
            })}
          </RowList>
        </View>
      </SheetBody>
    </Sheet>
  );
}
