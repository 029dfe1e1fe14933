import Layers from 'lucide-react-native/icons/layers';
import Replace from 'lucide-react-native/icons/replace';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getGlyphLabel } from '@/core/font/glyph-lookup';
import { resolveGlyph } from '@/core/font/resolve-glyph';
import type {
  Conflict,
  ConflictResolution,
  ConflictResolutions,
} from '@/core/formats/svg/paste-artworks';
import type { Placement } from '@/core/formats/svg/placement';
import { getBoundsCenter } from '@/core/geometry/bounds';
import { GlyphPaths } from '@/screens/shared/glyph-paths';
import { useFont } from '@/store/session-context';
import { Button } from '@/ui/button';
import { CheckedRow } from '@/ui/row';
import { SheetBody, SheetFooter } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

import { ArtworkPreview, GuideFrame } from './artwork-preview';
import { formatGlyphList } from './paste-summary';

const PREVIEW_HEIGHT = 120;
const PREVIEW_GAP = 12;

interface ConflictFormProps {
  readonly conflicts: readonly Conflict[];
  readonly placement: Placement;
  readonly onSubmit: (resolutions: ConflictResolutions) => void;
}

/** Asks Replace or Add a layer, for one glyph at a time or for all that remain. */
export function ConflictForm({ conflicts, placement, onSubmit }: ConflictFormProps) {
  const styles = useStyles();
  const colors = useColors();
  const font = useFont();
  const [resolutions, setResolutions] = useState<ConflictResolutions>({});
  const [appliesToAll, setAppliesToAll] = useState(true);
  const [rowWidth, setRowWidth] = useState(PREVIEW_GAP);

  const remainingConflicts = conflicts.filter(({ glyph }) => !resolutions[glyph.id]);
  const { glyph, artwork } = remainingConflicts[0]!;
  const resolvedGlyph = resolveGlyph(font, glyph.id);
  const label = getGlyphLabel(glyph);
  const frame = {
    metrics: font.metrics,
    width: (rowWidth - PREVIEW_GAP) / 2,
    height: PREVIEW_HEIGHT,
  };

  function resolveConflicts(resolution: ConflictResolution): void {
    const resolvedConflicts = remainingConflicts.slice(0, appliesToAll ? undefined : 1);
    const nextResolutions = {
      ...resolutions,
      ...Object.fromEntries(resolvedConflicts.map((conflict) => [conflict.glyph.id, resolution])),
    };
    if (resolvedConflicts.length === remainingConflicts.length) onSubmit(nextResolutions);
    else setResolutions(nextResolutions);
  }

  return (
    <>
      <SheetBody>
        <View
          onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
          style={styles.previews}
        >
          <PreviewCard caption={`Your ${label}`}>
            <GuideFrame
              {...frame}
              centerX={resolvedGlyph.bounds ? getBoundsCenter(resolvedGlyph.bounds).x : 0}
            >
              <GlyphPaths glyph={resolvedGlyph} color={colors.textPrimary} />
            </GuideFrame>
          </PreviewCard>
          <PreviewCard caption={`Pasted ${label}`}>
            <ArtworkPreview {...frame} artwork={artwork} placement={placement} />
          </PreviewCard>
        </View>
        <Text color="textSecondary">
          Replace your drawing, or keep it and add the pasted one as a layer on top.
        </Text>
        {remainingConflicts.length > 1 && (
          <CheckedRow
            role="switch"
            title="Do the same for the others"
            subtitle={formatGlyphList(remainingConflicts.slice(1).map((other) => other.glyph))}
            isChecked={appliesToAll}
            onChange={setAppliesToAll}
          />
        )}
      </SheetBody>
      <SheetFooter>
        <Button label="Replace" icon={Replace} onPress={() => resolveConflicts('replace')} />
        <Button
          label="Add a layer"
          icon={Layers}
          variant="secondary"
          onPress={() => resolveConflicts('addLayer')}
        />
      </SheetFooter>
    </>
  );
}

function PreviewCard({
  caption,
  children,
}: {
  readonly caption: string;
  readonly children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {children}
      <Text variant="captionStrong" color="textSecondary" isCentered numberOfLines={2}>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  previews: { flexDirection: 'row', gap: PREVIEW_GAP },
  card: {
    flex: 1,
    paddingBottom: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));
