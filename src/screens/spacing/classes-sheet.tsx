import Group from 'lucide-react-native/icons/group';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  deleteKerningClass,
  saveKerningClass,
  type KerningClassDraft,
} from '@/core/font/kerning-classes';
import { listKerningPairs } from '@/core/font/kerning-list';
import type { Font, KerningClass, KerningClassId, KerningSide } from '@/core/font/types';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { GlyphTile } from '@/screens/shared/glyph-tile';
import { useFont, useProjectSession } from '@/store/session-context';
import { Button } from '@/ui/button';
import { RowList } from '@/ui/card';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { EmptyState } from '@/ui/empty-state';
import { formatCharacterList, formatCount } from '@/ui/format';
import { Row } from '@/ui/row';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet, SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { ClassForm } from './class-form';

const MAX_LISTED_MEMBER_COUNT = 10;

const SIDE_OPTIONS = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
] as const;

const SIDE_DESCRIPTIONS = {
  left: 'Glyphs that are kerned alike as the first of a pair, such as A, Á and Ä before V.',
  right: 'Glyphs that are kerned alike as the second of a pair, such as V and W after A.',
};

function describeMembers(font: Font, { glyphIds }: KerningClass): string {
  const labels = glyphIds.map((glyphId) => getGlyphLabelById(font, glyphId));
  return formatCharacterList(labels, MAX_LISTED_MEMBER_COUNT);
}

function describeDeletion(font: Font, classId: KerningClassId): string {
  const pairs = listKerningPairs(font).filter(({ left, right }) => [left, right].includes(classId));
  return pairs.length === 0
    ? 'No kerning pair uses it. Its glyphs stay in your font.'
    : `Its ${formatCount(pairs.length, 'kerning pair')} will be deleted too. Its glyphs stay in your font.`;
}

interface ClassListProps {
  readonly side: KerningSide;
  readonly onChangeSide: (side: KerningSide) => void;
  readonly onEdit: (draft: KerningClassDraft) => void;
}

function ClassList({ side, onChangeSide, onEdit }: ClassListProps) {
  const font = useFont();
  const sideClasses = font.kerning.classes.filter((kerningClass) => kerningClass.side === side);
  const classes = [
    ...sideClasses.filter(({ origin }) => origin === 'manual'),
    ...sideClasses.filter(({ origin }) => origin === 'automatic'),
  ];
  return (
    <>
      <SheetBody>
        <SegmentedControl
          accessibilityLabel="Side of the pair"
          options={SIDE_OPTIONS}
          value={side}
          onChange={onChangeSide}
        />
        {classes.length === 0 ? (
          <EmptyState
            icon={Group}
            title={`No ${side} classes yet`}
            message={SIDE_DESCRIPTIONS[side]}
          />
        ) : (
          <View>
            <Text variant="caption" color="textSecondary" style={styles.description}>
              {SIDE_DESCRIPTIONS[side]}
            </Text>
            <RowList>
              {classes.map((kerningClass) => (
                <Row
                  key={kerningClass.id}
                  title={kerningClass.name}
                  subtitle={describeMembers(font, kerningClass)}
                  accessibilityLabel={`Edit class ${kerningClass.name}`}
                  leading={
                    kerningClass.glyphIds[0] && (
                      <GlyphTile font={font} glyphId={kerningClass.glyphIds[0]} />
                    )
                  }
                  trailing={
                    kerningClass.origin === 'automatic' && (
                      <Text variant="caption" color="textSecondary">
                        Auto
                      </Text>
                    )
                  }
                  hasChevron
                  onPress={() => onEdit(kerningClass)}
                />
              ))}
            </RowList>
          </View>
        )}
      </SheetBody>
      <SheetFooter>
        <Button
          label={`New ${side} class`}
          icon={Plus}
          onPress={() => onEdit({ id: null, name: '', side, glyphIds: [] })}
        />
      </SheetFooter>
    </>
  );
}

interface ClassesSheetProps {
  readonly isOpen: boolean;
  readonly onClose: () => void;
}

/** The list of classes, which the form of one class replaces while it is edited. */
export function ClassesSheet({ isOpen, onClose }: ClassesSheetProps) {
  const session = useProjectSession();
  const font = useFont();
  const [side, setSide] = useState<KerningSide>('left');
  const [draft, setDraft] = useState<KerningClassDraft | null>(null);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const classId = draft?.id ?? null;
  const closeForm = () => setDraft(null);

  function saveClass(savedDraft: KerningClassDraft) {
    session.applyEdit((current) => saveKerningClass(current, savedDraft), 'spacing');
    closeForm();
  }

  function deleteClass() {
    if (classId) session.applyEdit((current) => deleteKerningClass(current, classId), 'spacing');
    closeForm();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !draft}
        title="Kerning classes"
        onClose={onClose}
        maxHeightRatio={0.85}
      >
        <ClassList side={side} onChangeSide={setSide} onEdit={setDraft} />
      </Sheet>
      <Sheet
        isOpen={isOpen && draft !== null}
        title={`${classId ? 'Edit' : 'New'} ${side} class`}
        onClose={closeForm}
        isDismissible={false}
      >
        {draft && (
          <ClassForm
            initialDraft={draft}
            onSave={saveClass}
            onCancel={closeForm}
            onDelete={classId ? () => setIsConfirmingDeletion(true) : undefined}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title={`Delete “${draft?.name}”?`}
        message={isConfirmingDeletion && classId ? describeDeletion(font, classId) : ''}
        confirmLabel="Delete"
        onConfirm={deleteClass}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ description: { marginBottom: 6 } });
