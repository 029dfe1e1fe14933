import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countVisibleGlyphs } from '@/core/compiler/compile-font';
import { checkFont } from '@/core/compiler/font-check/check-font';
import { getFontFileName } from '@/core/compiler/font-names';
import { FONT_FORMATS, type FontFormat } from '@/core/compiler/types';
import type { Font } from '@/core/font/types';
import { buildLayoutRules } from '@/core/shaping/layout-rules';
import { ProjectHeader } from '@/screens/shared/project-header';
import { SpecimenCard } from '@/screens/shared/specimen-card';
import { useServices } from '@/services/services-context';
import type { CapturedView } from '@/services/view-capture';
import { useFont } from '@/store/session-context';
import { RowCard } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { showError } from '@/ui/message-bar';
import { CheckedRow } from '@/ui/row';
import { Screen, ScreenBody } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { DEFAULT_EXPORT_SETTINGS } from '@/workflows/export-font';
import { shareSpecimen } from '@/workflows/export-image';

import { ExportActions } from './export-actions';
import { listCheckItems } from './font-check-items';
import { FontCheckRows } from './font-check-rows';
import { MoreRows } from './more-rows';
import { useFileSize } from './use-file-size';

const FORMAT_OPTIONS = FONT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));

const FORMAT_HINTS: Readonly<Record<FontFormat, string>> = {
  otf: 'For design apps and most computers.',
  ttf: 'For Microsoft Office, Android and cutting machines.',
  woff: 'For websites that support older browsers.',
  woff2: 'For websites. The smallest file.',
};

function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000 ? `${kilobytes}\u00A0KB` : `${(kilobytes / 1000).toFixed(1)}\u00A0MB`;
}

function formatCaption(font: Font, format: FontFormat, byteCount: number | null): string {
  const glyphCount = formatCount(countVisibleGlyphs(font, buildLayoutRules(font)), 'glyph');
  const fileName = font.familyName.trim() === '' ? [] : getFontFileName(font, format);
  return [fileName, glyphCount, byteCount === null ? [] : formatFileSize(byteCount)]
    .flat()
    .join(' · ');
}

export function ExportScreen() {
  const font = useFont();
  const services = useServices();
  const [settings, setSettings] = useState(DEFAULT_EXPORT_SETTINGS);
  const { byteCount, recordFile } = useFileSize(font, settings);
  const cardRef = useRef<CapturedView>(null);
  const checkItems = listCheckItems(font, checkFont(font, buildLayoutRules(font)));

  function shareCard() {
    if (!cardRef.current) return;
    shareSpecimen(services, font, cardRef.current).catch((error: unknown) =>
      showError(error, 'Couldn’t share the specimen card'),
    );
  }

  return (
    <Screen isAboveTabBar>
      <ProjectHeader title="Export" />
      <ScreenBody>
        <SpecimenCard
          font={font}
          caption={formatCaption(font, settings.format, byteCount)}
          showsColor={settings.includesColor}
          captureRef={cardRef}
        />
        <View style={styles.formats}>
          <SegmentedControl
            accessibilityLabel="Format"
            options={FORMAT_OPTIONS}
            value={settings.format}
            onChange={(format) => setSettings({ ...settings, format })}
          />
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {FORMAT_HINTS[settings.format]}
          </Text>
        </View>
        <RowCard>
          <CheckedRow
            role="switch"
            title="Include colour"
            subtitle={
              settings.includesColor ? undefined : 'Off for shared fonts. Install keeps the colour.'
            }
            isChecked={settings.includesColor}
            onChange={(includesColor) => setSettings({ ...settings, includesColor })}
          />
          {checkItems.length > 0 && <FontCheckRows items={checkItems} />}
        </RowCard>
        <MoreRows font={font} settings={settings} onShareSpecimen={shareCard} />
      </ScreenBody>
      <ExportActions font={font} settings={settings} onShared={recordFile} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  formats: { gap: 6 },
  hint: { paddingHorizontal: 4 },
});
