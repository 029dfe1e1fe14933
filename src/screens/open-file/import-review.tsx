import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';

import type { SourceImport } from '@/core/formats/sources/open-source';
import { Button } from '@/ui/button';
import { RowCard, Section } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { Row } from '@/ui/row';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';

import { summarizeImport } from './import-summary';
import { SourceSpecimen } from './source-specimen';

const SECTIONS = [
  { key: 'imported', title: 'Comes over', icon: CircleCheck, iconColor: 'success' },
  { key: 'omitted', title: 'Does not come over', icon: CircleMinus, iconColor: 'warning' },
  { key: 'changed', title: 'Changes a little', icon: Info, iconColor: 'accent' },
] as const;

interface ImportReviewProps {
  readonly result: SourceImport;
  readonly onImport: () => void;
  /** Absent when the source has one master. */
  readonly onChooseStyles?: () => void;
}

export function ImportReview({ result, onImport, onChooseStyles }: ImportReviewProps) {
  const { fonts, notes } = result;
  const summary = summarizeImport(fonts, notes);
  const chooseButton = onChooseStyles && (
    <Button label="Choose styles" variant="plain" size="medium" onPress={onChooseStyles} />
  );
  return (
    <>
      <ScreenBody>
        <SourceSpecimen fonts={fonts} />
        {SECTIONS.filter(({ key }) => summary[key].length > 0).map(
          ({ key, title, ...iconProps }) => (
            <Section key={key} title={title} action={key === 'imported' && chooseButton}>
              <RowCard>
                {summary[key].map((item) => (
                  <Row key={item.title} title={item.title} subtitle={item.detail} {...iconProps} />
                ))}
              </RowCard>
            </Section>
          ),
        )}
        <Text variant="caption" color="textSecondary" isCentered>
          The app works on a copy. Your file is never changed.
        </Text>
      </ScreenBody>
      <ScreenFooter>
        <Button label={`Import ${formatCount(fonts.length, 'style')}`} onPress={onImport} />
      </ScreenFooter>
    </>
  );
}
