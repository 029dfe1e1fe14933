import Bold from 'lucide-react-native/icons/bold';
import Italic from 'lucide-react-native/icons/italic';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isNameUsed } from '@/core/font/family';
import type { Font, ProjectId } from '@/core/font/types';
import { getDerivedStyleName, type DerivedStyle } from '@/core/styling/derive-style';
import { useFamilyStyles } from '@/screens/family/use-family';
import { FontText } from '@/screens/shared/font-text';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Text } from '@/ui/text';

import { usePreviewFont } from './use-preview-font';

const PREVIEW_FONT_SIZE = 32;
const STYLE_ICONS = { bold: Bold, italic: Italic };

interface StyleCardProps {
  readonly font: Font;
  readonly text: string;
  readonly derivedStyle: DerivedStyle;
  readonly isDisabled: boolean;
  /** `replacedId` is the family's existing style of this name, if it has one. */
  readonly onMake: (replacedId: ProjectId | null) => void;
  readonly onOpen: (projectId: ProjectId) => void;
}

/** Previews the bold or the italic of `font`, and makes it or opens the one that exists. */
export function StyleCard({
  font,
  text,
  derivedStyle,
  isDisabled,
  onMake,
  onOpen,
}: StyleCardProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const previewFont = usePreviewFont(font, text, derivedStyle);
  const name = getDerivedStyleName(font, derivedStyle);
  const existingStyle = useFamilyStyles(font.familyId).find(({ styleName }) =>
    isNameUsed(name, [styleName]),
  );
  const buttonProps = { size: 'medium', isDisabled, style: styles.button } as const;

  return (
    <Card style={styles.card}>
      <FontText font={previewFont} text={text} fontSize={PREVIEW_FONT_SIZE} overflow="shrink" />
      {existingStyle ? (
        <>
          <Text variant="caption" color="success">
            {name} is in this family
          </Text>
          <View style={styles.buttons}>
            <Button
              {...buttonProps}
              label="Make again"
              accessibilityLabel={`Make ${name} again`}
              variant="neutral"
              onPress={() => setIsConfirming(true)}
            />
            <Button
              {...buttonProps}
              label="Open"
              accessibilityLabel={`Open ${name}`}
              variant="secondary"
              onPress={() => onOpen(existingStyle.id)}
            />
          </View>
          <ConfirmSheet
            isOpen={isConfirming}
            title={`Replace ${name}?`}
            message={`${name} is made again from the letters that ${font.styleName} has now. Anything you drew or changed in ${name} is lost.`}
            confirmLabel={`Replace ${name}`}
            onConfirm={() => onMake(existingStyle.id)}
            onClose={() => setIsConfirming(false)}
          />
        </>
      ) : (
        <Button
          {...buttonProps}
          label={`Make ${name}`}
          icon={STYLE_ICONS[derivedStyle]}
          variant="secondary"
          onPress={() => onMake(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
