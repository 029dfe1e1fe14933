import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';

import { Step } from './step';

interface StepsProps {
  readonly isSaved: boolean;
}

/** The iOS steps. */
export function ProfileSteps({ isSaved }: StepsProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      <Step
        number={1}
        status={isSaved ? 'done' : 'current'}
        title="Save and open the font profile"
        description={
          isSaved
            ? 'Saved to Files. Tap it there once.'
            : 'Save it to Files, then tap it there once.'
        }
      />
      <Step
        number={2}
        status={isSaved ? 'current' : 'upcoming'}
        title="Open Settings"
        description="Within 8 minutes, tap this row near the top, then Install. “Not Signed” is normal."
      >
        <View
          accessible
          role="img"
          aria-label="The row named Profile Downloaded"
          style={[styles.settingsRow, isSaved && styles.currentSettingsRow]}
        >
          <Text style={styles.settingsLabel}>Profile Downloaded</Text>
          <ChevronRight size={18} color={colors.placeholder} />
        </View>
      </Step>
      <Step
        number={3}
        status="upcoming"
        title="Come back here"
        description="We check that the font has arrived."
      />
    </View>
  );
}

/** The Android steps. */
export function FileSteps({ isSaved }: StepsProps) {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      <Step
        number={1}
        status={isSaved ? 'done' : 'current'}
        title="Save the font file"
        description={
          isSaved
            ? 'Saved in the folder you chose.'
            : 'Pick a folder that is easy to find, such as Downloads.'
        }
      />
      <Step
        number={2}
        status={isSaved ? 'current' : 'upcoming'}
        title="Open an app that imports fonts"
        description="Many photo, video and drawing apps do. Open its text tool, then its list of fonts."
      />
      <Step
        number={3}
        status="upcoming"
        title="Add your font there"
        description="Tap Add, Import or Upload, and choose the file you saved."
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: 22, paddingHorizontal: 4, paddingVertical: 8 },
  settingsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.cell,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
  },
  currentSettingsRow: { borderColor: colors.accent },
  settingsLabel: { flex: 1 },
}));
