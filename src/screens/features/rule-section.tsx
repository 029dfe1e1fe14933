import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button } from '@/ui/button';
import { RowCard, Section } from '@/ui/card';
import { Row } from '@/ui/row';

/** An imported font can have hundreds of rules, and each row draws several glyphs. */
const PAGE_SIZE = 20;

interface RuleListProps<Item> {
  readonly items: readonly Item[];
  readonly renderItem: (item: Item, index: number) => ReactElement;
}

/** Returns the rows of the first items, and a row that shows more. */
export function usePagedRows<Item>({ items, renderItem }: RuleListProps<Item>): ReactElement[] {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const rows = items.slice(0, visibleCount).map(renderItem);
  if (items.length <= visibleCount) return rows;
  const title = `Show more (${items.length - visibleCount})`;
  return [
    ...rows,
    <Row
      key="more"
      title={title}
      titleColor="accent"
      onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
    />,
  ];
}

interface RuleSectionProps<Item> extends RuleListProps<Item> {
  readonly title: string;
  readonly addLabel: string;
  readonly emptyTitle: string;
  readonly emptyMessage: string;
  readonly onAdd: () => void;
  readonly isFull?: boolean;
}

export function RuleSection<Item>({
  title,
  addLabel,
  emptyTitle,
  emptyMessage,
  onAdd,
  isFull,
  ...list
}: RuleSectionProps<Item>) {
  const rows = usePagedRows(list);
  const addButton = (
    <Button
      label="Add"
      accessibilityLabel={addLabel}
      icon={Plus}
      variant="plain"
      size="medium"
      isDisabled={isFull}
      onPress={onAdd}
    />
  );
  return (
    <Section title={title} action={addButton}>
      <RowCard>
        {rows.length > 0 ? (
          rows
        ) : (
          <Row title={emptyTitle} subtitle={emptyMessage} hasChevron onPress={onAdd} />
        )}
      </RowCard>
    </Section>
  );
}
