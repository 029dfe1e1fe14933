import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { addAlternate, listAlternateIds, setAlternateIds } from '@/core/font/feature-edits';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { Button } from '@/ui/button';
import { RowList } from '@/ui/card';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';

import { useAddRule } from './new-rule-sheets';
import { OutputGlyphRow } from './output-glyph-row';
import type { FeatureSheetProps } from './sheet-state';

export function AlternatesSheet({ font, sheet, setSheet }: FeatureSheetProps) {
  const addRule = useAddRule(setSheet);
  const baseId = sheet?.type === 'alternates' ? sheet.baseId : null;
  const alternateIds = baseId ? listAlternateIds(font, baseId) : [];
  return (
    <Sheet
      isOpen={baseId !== null}
      title={baseId ? `Alternates of ${getGlyphLabelById(font, baseId)}` : ''}
      onClose={() => setSheet(null)}
    >
      {baseId && (
        <>
          <SheetBody>
            <View>
              <RowList>
                {alternateIds.map((glyphId) => (
                  <OutputGlyphRow
                    key={glyphId}
                    font={font}
                    setSheet={setSheet}
                    glyphId={glyphId}
                    removeRule={(current) =>
                      setAlternateIds(
                        current,
                        baseId,
                        alternateIds.filter((id) => id !== glyphId),
                      )
                    }
                  />
                ))}
              </RowList>
            </View>
          </SheetBody>
          <SheetFooter>
            <Button
              label="Add another version"
              icon={Plus}
              variant="secondary"
              onPress={() => addRule((current) => addAlternate(current, baseId))}
            />
          </SheetFooter>
        </>
      )}
    </Sheet>
  );
}
