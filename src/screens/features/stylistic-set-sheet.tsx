import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import {
  getStylisticSet,
  getStylisticSetTag,
  putStylisticSet,
  removeStylisticSet,
  setStylisticSubstitution,
} from '@/core/font/feature-edits';
import type { StylisticSet } from '@/core/font/types';
import { MAX_NAME_LENGTH } from '@/core/font/validation';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { RowList } from '@/ui/card';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

import { OutputGlyphRow } from './output-glyph-row';
import { usePagedRows } from './rule-section';
import type { FeatureSheetProps } from './sheet-state';

export function getDefaultSetLabel(number: number): string {
  return `Set ${number}`;
}

export function StylisticSetSheet({ font, sheet, setSheet }: FeatureSheetProps) {
  const set = sheet?.type === 'stylisticSet' ? getStylisticSet(font, sheet.number) : null;
  return (
    <Sheet
      isOpen={set !== null}
      title={set ? `Stylistic set ${getStylisticSetTag(set.number)}` : ''}
      onClose={() => setSheet(null)}
    >
      {set && <StylisticSetForm font={font} setSheet={setSheet} set={set} />}
    </Sheet>
  );
}

function StylisticSetForm({
  font,
  setSheet,
  set,
}: Omit<FeatureSheetProps, 'sheet'> & { readonly set: StylisticSet }) {
  const session = useProjectSession();
  const { number } = set;
  const rows = usePagedRows({
    items: Object.entries(set.substitutions),
    renderItem: ([baseId, glyphId]) => (
      <OutputGlyphRow
        key={baseId}
        font={font}
        setSheet={setSheet}
        glyphId={glyphId}
        description={`Replaces ${getGlyphLabelById(font, baseId)}`}
        removeRule={(current) => setStylisticSubstitution(current, number, baseId, null)}
      />
    ),
  });

  function renameSet(text: string) {
    const label = text.trim() || getDefaultSetLabel(number);
    session.applyEdit((current) =>
      putStylisticSet(current, { ...getStylisticSet(current, number), label }),
    );
  }

  function requestRemoval() {
    setSheet({
      type: 'removal',
      removal: {
        subject: set.label,
        removeRule: (current) => removeStylisticSet(current, number),
        outputIds: Object.values(set.substitutions),
      },
    });
  }

  return (
    <>
      <SheetBody>
        <TextField
          label="Name"
          hint="Design apps show this name in their font menus."
          defaultValue={set.label}
          onChangeText={renameSet}
          maxLength={MAX_NAME_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
        />
        <View>
          <RowList>{rows}</RowList>
        </View>
      </SheetBody>
      <SheetFooter>
        <Button
          label="Add a letter"
          icon={Plus}
          onPress={() => setSheet({ type: 'newSetLetter', number })}
        />
        <Button
          label="Remove this set"
          variant="plainDestructive"
          size="medium"
          onPress={requestRemoval}
        />
      </SheetFooter>
    </>
  );
}
