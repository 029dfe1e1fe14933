import { useState } from 'react';
import { View } from 'react-native';

import {
  findUnusedStylisticSetNumber,
  getStylisticSetTag,
  putStylisticSet,
  updateFeatures,
} from '@/core/font/feature-edits';
import { getGlyphLabelById } from '@/screens/shared/glyph-labels';
import { ProjectHeader } from '@/screens/shared/project-header';
import { useFont, useProjectSession } from '@/store/session-context';
import { RowCard } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { CheckedRow, Row } from '@/ui/row';
import { Screen, ScreenBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { AlternatesSheet } from './alternates-sheet';
import { DrawOfferSheet } from './draw-offer-sheet';
import { FeatureSample } from './feature-sample';
import { LigatureSheet } from './ligature-sheet';
import { NewRuleSheets } from './new-rule-sheets';
import { RemovalSheet } from './removal-sheet';
import { RuleRow } from './rule-row';
import { RuleSection } from './rule-section';
import type { FeatureSheet } from './sheet-state';
import { getDefaultSetLabel, StylisticSetSheet } from './stylistic-set-sheet';

export function FeaturesScreen() {
  const styles = useStyles();
  const session = useProjectSession();
  const font = useFont();
  const [sheet, setSheet] = useState<FeatureSheet | null>(null);
  const sheetProps = { font, sheet, setSheet };
  const { ligatures, alternates, stylisticSets, cyclesAlternates } = font.features;
  const unusedSetNumber = findUnusedStylisticSetNumber(font);

  function addStylisticSet() {
    if (unusedSetNumber === null) return;
    const set = {
      number: unusedSetNumber,
      label: getDefaultSetLabel(unusedSetNumber),
      substitutions: {},
    };
    session.applyEdit((current) => putStylisticSet(current, set));
    setSheet({ type: 'stylisticSet', number: unusedSetNumber });
  }

  return (
    <Screen isAboveTabBar>
      <ProjectHeader title="Features" />
      <ScreenBody>
        <FeatureSample font={font} />
        <RuleSection
          title="Ligatures"
          addLabel="Add a ligature"
          emptyTitle="Join letters into one shape"
          emptyMessage="Such as fi or tt. Apps use them as you type."
          onAdd={() => setSheet({ type: 'newLigature' })}
          items={ligatures}
          renderItem={({ componentIds, glyphId }, ligatureIndex) => (
            <RuleRow
              key={ligatureIndex}
              font={font}
              inputIds={componentIds}
              outputIds={[glyphId]}
              detail={getGlyphLabelById(font, glyphId)}
              accessibilityLabel={`Ligature ${getGlyphLabelById(font, glyphId)}`}
              onPress={() => setSheet({ type: 'ligature', ligatureIndex })}
            />
          )}
        />
        <RuleSection
          title="Alternates"
          addLabel="Add an alternate"
          emptyTitle="Draw another version of a letter"
          emptyMessage="Choose it in design apps, or let the versions take turns."
          onAdd={() => setSheet({ type: 'newAlternate' })}
          items={alternates}
          renderItem={({ baseId, alternateIds }) => (
            <RuleRow
              key={baseId}
              font={font}
              inputIds={[baseId]}
              outputIds={alternateIds}
              accessibilityLabel={`Alternates of ${getGlyphLabelById(font, baseId)}`}
              onPress={() => setSheet({ type: 'alternates', baseId })}
            />
          )}
        />
        {alternates.length > 0 && (
          <RowCard>
            <CheckedRow
              role="switch"
              title="Vary letters"
              subtitle="The versions take turns, as in real handwriting"
              isChecked={cyclesAlternates}
              onChange={(isOn) =>
                session.applyEdit((current) => updateFeatures(current, { cyclesAlternates: isOn }))
              }
            />
          </RowCard>
        )}
        <RuleSection
          title="Stylistic sets"
          addLabel="Add a stylistic set"
          emptyTitle="Switch several letters at once"
          emptyMessage="Such as swash capitals. A font holds up to 20 sets."
          isFull={unusedSetNumber === null}
          onAdd={addStylisticSet}
          items={stylisticSets}
          renderItem={({ number, label, substitutions }) => (
            <Row
              key={number}
              leading={
                <View style={styles.tag}>
                  <Text variant="captionStrong" color="accent">
                    {getStylisticSetTag(number)}
                  </Text>
                </View>
              }
              title={label || getDefaultSetLabel(number)}
              trailing={
                <Text variant="caption" color="textSecondary">
                  {formatCount(Object.keys(substitutions).length, 'letter')}
                </Text>
              }
              hasChevron
              onPress={() => setSheet({ type: 'stylisticSet', number })}
            />
          )}
        />
      </ScreenBody>
      <NewRuleSheets {...sheetProps} />
      <LigatureSheet {...sheetProps} />
      <AlternatesSheet {...sheetProps} />
      <StylisticSetSheet {...sheetProps} />
      <DrawOfferSheet {...sheetProps} />
      <RemovalSheet {...sheetProps} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.accentSubtle,
  },
}));
