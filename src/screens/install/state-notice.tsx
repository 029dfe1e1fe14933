import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import type { IconComponent } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { ICON_SIZE, type ColorName } from '@/ui/tokens';

import type { GuideState } from './guide-state';

interface Notice {
  readonly icon: IconComponent;
  readonly color: ColorName;
  readonly title: string;
  readonly detail: string;
}

const NOTICES: Partial<Record<GuideState, Notice>> = {
  installed: {
    icon: CircleCheck,
    color: 'success',
    title: 'Installed',
    detail: 'Choose it in the font menu of apps such as Pages and Keynote.',
  },
  outdated: {
    icon: RefreshCw,
    color: 'warning',
    title: 'An older version is installed',
    detail: 'Other apps don’t have your latest changes. The steps below replace it.',
  },
  cancelled: {
    icon: Info,
    color: 'textSecondary',
    title: 'Cancelled',
    detail:
      'The save window was closed, so nothing was saved. Try again, or share the font instead.',
  },
  refused: {
    icon: CircleAlert,
    color: 'negative',
    title: 'Your device refused',
    detail: 'Try another folder, or share the font instead.',
  },
};

interface StateNoticeProps {
  readonly state: GuideState;
  /** The system's message in the `refused` state, and otherwise empty. */
  readonly refusalReason: string;
}

/** The outcome so far, for the states that have one. */
export function StateNotice({ state, refusalReason }: StateNoticeProps) {
  const colors = useColors();
  const notice = NOTICES[state];
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.title);
  }, [notice]);

  if (!notice) return null;
  const { icon: Icon, color, title, detail } = notice;
  return (
    <Card style={styles.card}>
      <Icon size={ICON_SIZE} color={colors[color]} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {state === 'refused' && <Text>{refusalReason}</Text>}
        <Text color="textSecondary">{detail}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 4 },
});
