import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './icon';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { ToggleIndicator } from './toggle';
import { ICON_SIZE, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface RowContentProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly titleColor?: ColorName;
  readonly icon?: IconComponent;
  readonly iconColor?: ColorName;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  icon: Icon,
  iconColor,
  leading,
  trailing,
}: RowContentProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <>
      {Icon && <Icon size={ICON_SIZE} color={colors[iconColor ?? titleColor ?? 'textPrimary']} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

interface RowProps extends RowContentProps {
  /** Makes the whole row a button; `trailing` must then hold no control. */
  readonly onPress?: () => void;
  readonly hasChevron?: boolean;
  readonly isDisabled?: boolean;
  readonly accessibilityLabel?: string;
}

export function Row({ onPress, hasChevron, isDisabled, accessibilityLabel, ...content }: RowProps) {
  const colors = useColors();
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? content.title}
      accessibilityHint={content.subtitle}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </Touchable>
  );
}

interface CheckedRowProps extends RowContentProps {
  /** A `switch` acts at once; a `checkbox` or `radio` is part of a form. */
  readonly role: 'switch' | 'checkbox' | 'radio';
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
  readonly isDisabled?: boolean;
}

export function CheckedRow({ role, isChecked, onChange, isDisabled, ...content }: CheckedRowProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={content.title}
      accessibilityHint={content.subtitle}
      isDisabled={isDisabled}
      onPress={() => onChange(role === 'radio' || !isChecked)}
      style={styles.row}
    >
      <RowContent {...content} />
      {role === 'switch' ? (
        <ToggleIndicator isOn={isChecked} />
      ) : (
        <View
          style={[styles.box, role === 'radio' && styles.roundBox, isChecked && styles.checkedBox]}
        >
          {isChecked && <Check size={17} strokeWidth={3} color={colors.onAccent} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, paddingVertical: 8 },
  texts: { flex: 1 },
  box: {
    width: 26,
    height: 26,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  roundBox: { borderRadius: 13 },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
