import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';

import { listMissingParts } from '@/core/font/composition/missing-parts';
import type { GlyphId } from '@/core/font/types';
import { ensureGlyph } from '@/screens/shared/ensure-glyph';
import { useOpenGlyph } from '@/screens/shared/use-open-glyph';
import { useProjectSession } from '@/store/session-context';
import type { ProjectSession } from '@/store/types';
import { Button } from '@/ui/button';
import { RowList } from '@/ui/card';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import type { CheckAction, CheckItem } from './font-check-items';

const COLLAPSED_ITEM_COUNT = 3;

/** For é, this is the accent: drawing it builds every other letter with that accent too. */
function getGlyphToDraw(session: ProjectSession, codePoint: number): GlyphId {
  const glyphId = ensureGlyph(session, codePoint);
  const [missingPart] = listMissingParts(session.getFont(), glyphId);
  return missingPart === undefined ? glyphId : ensureGlyph(session, missingPart);
}

function CheckRow({ title, detail, action }: CheckItem) {
  const session = useProjectSession();
  const openGlyph = useOpenGlyph();
  if (!action)
    return <Row icon={CircleCheck} iconColor="success" title={title} subtitle={detail} />;

  const runAction = (chosen: CheckAction) =>
    openGlyph(
      chosen.type === 'openGlyph' ? chosen.glyphId : getGlyphToDraw(session, chosen.codePoint),
    );
  return (
    <Row
      icon={TriangleAlert}
      iconColor="warning"
      title={title}
      subtitle={detail}
      accessibilityLabel={`${title}: ${action.label}`}
      onPress={() => runAction(action)}
      trailing={
        <Text variant="label" color="accent">
          {action.label}
        </Text>
      }
    />
  );
}

/** Rows for a `RowCard`. */
export function FontCheckRows({ items }: { readonly items: readonly CheckItem[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // A button that hides a single row would take as much room as the row.
  const isCollapsible = items.length > COLLAPSED_ITEM_COUNT + 1;
  const shownItems = isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ITEM_COUNT) : items;
  return (
    <RowList>
      {shownItems.map((item) => (
        <CheckRow key={item.title} {...item} />
      ))}
      {isCollapsible && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show ${items.length - shownItems.length} more`}
          variant="plain"
          size="medium"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowList>
  );
}
