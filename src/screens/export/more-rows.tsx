import { router } from 'expo-router';
import Bold from 'lucide-react-native/icons/bold';
import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import ImageIcon from 'lucide-react-native/icons/image';

import type { Font } from '@/core/font/types';
import { ShareFamilyFontsRow } from '@/screens/family/share-family-fonts-row';
import { useFamilyStyles } from '@/screens/family/use-family';
import { ShareUfoRow } from '@/screens/open-file/share-ufo-row';
import { getProjectPath } from '@/screens/shared/navigation';
import { RowCard, Section } from '@/ui/card';
import { Row } from '@/ui/row';
import type { ExportSettings } from '@/workflows/export-font';

interface MoreRowsProps {
  readonly font: Font;
  readonly settings: ExportSettings;
  readonly onShareSpecimen: () => void;
}

/** The other ways for a font to leave the app, and to grow into a family. */
export function MoreRows({ font, settings, onShareSpecimen }: MoreRowsProps) {
  const hasOtherStyles = useFamilyStyles(font.familyId).length > 1;
  return (
    <>
      <Section title="Share as a picture">
        <RowCard>
          <Row
            icon={ImageIcon}
            title="Share text as an image"
            subtitle="For chat apps and cutting machines"
            hasChevron
            onPress={() => router.navigate(getProjectPath(font.id, 'share-image'))}
          />
          <Row
            icon={GalleryVertical}
            title="Share specimen card"
            subtitle="The card above, as an image"
            hasChevron
            onPress={onShareSpecimen}
          />
        </RowCard>
      </Section>
      <Section title="Family">
        <RowCard>
          <Row
            icon={Bold}
            title="Weight and slant"
            subtitle="Change the weight, add Bold or Italic"
            hasChevron
            onPress={() => router.navigate(getProjectPath(font.id, 'weight'))}
          />
          {hasOtherStyles && <ShareFamilyFontsRow {...settings} />}
          <ShareUfoRow />
        </RowCard>
      </Section>
    </>
  );
}
