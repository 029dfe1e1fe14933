import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE, RADII } from './tokens';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

export function Separator() {
  const styles = useStyles();
  return <View style={styles.separator} />;
}

/** Rows with a separator between each two. */
export function RowList({ children }: { readonly children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Separator />}
      {child}
    </Fragment>
  ));
}

/** A card of rows. */
export function RowCard({ children }: { readonly children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.rowCard}>
      <RowList>{children}</RowList>
    </Card>
  );
}

interface SectionProps {
  readonly title: string;
  /** Shown at the end of the title line, such as an Add button. */
  readonly action?: ReactNode;
  /** Aligns the title with rows that are not in a card, as in a sheet. */
  readonly isFlush?: boolean;
  readonly children: ReactNode;
}

export function Section({ title, action, isFlush = false, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View>
      <View
        style={[
          styles.sectionHeader,
          action ? styles.sectionHeaderWithAction : null,
          isFlush && styles.flushHeader,
        ]}
      >
        <Text
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          style={styles.sectionTitle}
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    padding: 16,
    overflow: 'hidden',
  },
  rowCard: { paddingVertical: 2 },
  separator: { height: 1, backgroundColor: colors.fill },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', minHeight: 32, paddingLeft: 4 },
  sectionHeaderWithAction: { minHeight: MIN_TOUCH_SIZE },
  flushHeader: { paddingLeft: 0 },
  sectionTitle: { flex: 1 },
}));
