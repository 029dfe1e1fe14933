import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SourceMaster } from '@/core/formats/sources/types';
import { Button } from '@/ui/button';
import { RowCard, Section } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { CheckedRow } from '@/ui/row';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';

import type { MasterSelection } from './use-open-file-flow';

interface MasterPickerProps {
  readonly selection: MasterSelection;
  readonly onContinue: (selection: MasterSelection) => void;
}

export function MasterPicker({ selection, onContinue }: MasterPickerProps) {
  const { source } = selection;
  const [masters, setMasters] = useState(selection.masters);
  const areAllChosen = masters.length === source.masters.length;
  const hasOneFamily = new Set(source.masters.map((master) => master.familyName)).size === 1;
  const hasOneFile = new Set(source.masters.map((master) => master.fileName)).size === 1;

  function setChosen(master: SourceMaster, isChosen: boolean): void {
    setMasters(source.masters.filter((one) => (one === master ? isChosen : masters.includes(one))));
  }

  return (
    <>
      <ScreenBody>
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            Choose styles
          </Text>
          <Text color="textSecondary">Each master becomes a style to edit.</Text>
        </View>
        <Section
          title={hasOneFamily ? source.masters[0]!.familyName : 'Fonts in this file'}
          action={
            <Button
              label={areAllChosen ? 'Select none' : 'Select all'}
              variant="plain"
              size="medium"
              onPress={() => setMasters(areAllChosen ? [] : source.masters)}
            />
          }
        >
          <RowCard>
            {source.masters.map((master, index) => (
              <CheckedRow
                key={index}
                role="checkbox"
                title={hasOneFamily ? master.styleName : `${master.familyName} ${master.styleName}`}
                subtitle={
                  formatCount(master.glyphCount, 'glyph') +
                  (hasOneFile ? '' : ` · ${master.fileName}`)
                }
                isChecked={masters.includes(master)}
                onChange={(isChosen) => setChosen(master, isChosen)}
              />
            ))}
          </RowCard>
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label={
            masters.length > 0
              ? `Continue with ${formatCount(masters.length, 'style')}`
              : 'Choose at least one style'
          }
          isDisabled={masters.length === 0}
          onPress={() => onContinue({ source, masters })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, paddingHorizontal: 4, paddingTop: 8 },
});
