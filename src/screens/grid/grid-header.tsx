import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { getDrawingProgress } from '@/core/font/drawing-progress';
import type { Font } from '@/core/font/types';
import { StyleSwitcherSheet } from '@/screens/family/style-switcher-sheet';
import { returnToProjects } from '@/screens/shared/navigation';
import { IconButton } from '@/ui/icon-button';
import { Header } from '@/ui/screen';
import { useIsNarrow } from '@/ui/use-is-narrow';

interface GridHeaderProps {
  readonly font: Font;
  readonly onSearch: () => void;
  readonly onPaste: () => void;
  readonly onAdd: () => void;
}

export function GridHeader({ font, onSearch, onPaste, onAdd }: GridHeaderProps) {
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const { drawnGlyphCount, glyphCount } = getDrawingProgress(font);
  const progress = useIsNarrow()
    ? `${drawnGlyphCount}/${glyphCount}`
    : `${drawnGlyphCount} of ${glyphCount} drawn`;
  return (
    <>
      <Header
        title={font.familyName}
        subtitle={`${font.styleName} · ${progress}`}
        titleAction={{ accessibilityLabel: 'Styles', onPress: () => setIsSwitcherOpen(true) }}
        onBack={returnToProjects}
      >
        <IconButton icon={Search} accessibilityLabel="Search" onPress={onSearch} />
        <IconButton icon={ClipboardPaste} accessibilityLabel="Paste" onPress={onPaste} />
        <IconButton icon={Plus} accessibilityLabel="Add characters" onPress={onAdd} />
      </Header>
      <StyleSwitcherSheet isOpen={isSwitcherOpen} onClose={() => setIsSwitcherOpen(false)} />
    </>
  );
}
