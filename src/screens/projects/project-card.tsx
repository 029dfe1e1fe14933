import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link-2';
import { View } from 'react-native';

import { PreviewLineView } from '@/screens/family/preview-line';
import { useServices } from '@/services/services-context';
import type { ProjectSummary } from '@/store/types';
import { Card, RowList } from '@/ui/card';
import { formatCount } from '@/ui/format';
import { IconButton } from '@/ui/icon-button';
import { ProgressRing } from '@/ui/progress';
import { Text } from '@/ui/text';
import { createThemedStyles, useColors } from '@/ui/theme';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useIsNarrow } from '@/ui/use-is-narrow';

import { formatEditDate } from './format-edit-date';

const PREVIEW_HEIGHT = 60;

interface CardActions {
  readonly currentTimestamp: number;
  readonly onOpen: (project: ProjectSummary) => void;
  readonly onShowActions: (project: ProjectSummary) => void;
}

export function getProjectLabel({ familyName, styleName }: ProjectSummary): string {
  return `${familyName || 'Untitled'} ${styleName}`;
}

/** Linked styles share one card. */
export function FamilyCard({
  projects,
  ...actions
}: CardActions & { readonly projects: readonly ProjectSummary[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <RowList>
        {projects.map((project) => (
          <ProjectRow
            key={project.id}
            project={project}
            styleCount={projects.length}
            {...actions}
          />
        ))}
      </RowList>
    </Card>
  );
}

interface ProjectRowProps extends CardActions {
  readonly project: ProjectSummary;
  readonly styleCount: number;
}

function ProjectRow({
  project,
  styleCount,
  currentTimestamp,
  onOpen,
  onShowActions,
}: ProjectRowProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const showsRing = !useIsNarrow();
  const { preview } = project;
  const label = getProjectLabel(project);
  const counts =
    preview && `${preview.drawnGlyphCount} of ${formatCount(preview.glyphCount, 'glyph')} · `;
  const editDate = `Edited ${formatEditDate(project.updatedAt, currentTimestamp)}`;
  const details = (counts ?? '') + editDate;
  return (
    <View>
      <Touchable
        accessibilityLabel={label}
        accessibilityHint={
          styleCount > 1 ? `${details}. One of ${styleCount} linked styles` : details
        }
        onPress={() => onOpen(project)}
        onLongPress={() => {
          haptics.playFeedback('impact');
          onShowActions(project);
        }}
        style={styles.project}
      >
        <View style={styles.preview}>
          {preview?.line && <PreviewLineView line={preview.line} height={PREVIEW_HEIGHT} />}
          {preview?.line === null && <EmptyPreview />}
        </View>
        <View style={styles.footer}>
          <View style={styles.texts}>
            <View style={styles.names}>
              <Text variant="headline" numberOfLines={1} style={styles.name}>
                {project.familyName || 'Untitled'}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
                {project.styleName}
              </Text>
              {styleCount > 1 && <StyleCountBadge styleCount={styleCount} />}
            </View>
            <View style={styles.details}>
              <Text variant="caption" color="textSecondary">
                {counts}
              </Text>
              <Text variant="caption" color="textSecondary">
                {editDate}
              </Text>
            </View>
          </View>
          {showsRing && (
            <View aria-hidden style={styles.ring}>
              <ProgressRing
                progress={preview ? preview.drawnGlyphCount / Math.max(1, preview.glyphCount) : 0}
                accessibilityLabel="Glyphs drawn"
              />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        accessibilityLabel={`More actions for ${label}`}
        onPress={() => onShowActions(project)}
        style={styles.moreButton}
      />
    </View>
  );
}

/** Ruled lines, as in the editor. */
function EmptyPreview() {
  const styles = useStyles();
  return (
    <View style={styles.ruledLines}>
      <Text color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} numberOfLines={1}>
        Tap to draw your first letter
      </Text>
    </View>
  );
}

function StyleCountBadge({ styleCount }: { readonly styleCount: number }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Link size={13} color={colors.accent} />
      <Text variant="captionStrong" color="accent">
        {`${styleCount} styles`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  project: { paddingHorizontal: 18, paddingTop: 20, paddingBottom: 16, gap: 12 },
  preview: { height: PREVIEW_HEIGHT, justifyContent: 'center' },
  ruledLines: {
    height: 40,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.guide,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    paddingRight: MIN_TOUCH_SIZE - 6,
  },
  texts: { flex: 1, gap: 2 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: colors.accentSubtle,
  },
  ring: { marginBottom: 8 },
  moreButton: { position: 'absolute', right: 6, bottom: 15 },
}));
