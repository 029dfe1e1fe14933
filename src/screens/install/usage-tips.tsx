import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Monitor from 'lucide-react-native/icons/monitor';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';

import type { InstallMethod } from '@/services/font-installer';
import { RowCard, Section } from '@/ui/card';
import type { IconComponent } from '@/ui/icon';
import { Row } from '@/ui/row';

interface Tip {
  readonly icon: IconComponent;
  readonly title: string;
  readonly text: string;
  /** The default is both methods. */
  readonly method?: InstallMethod;
}

const TIPS: readonly Tip[] = [
  {
    icon: Type,
    title: 'Pages and Keynote',
    text: 'Select some text, tap the paintbrush, then Font. Reopen the app if your font is missing.',
    method: 'profile',
  },
  {
    icon: Palette,
    title: 'Design and video apps',
    text: 'Look for Import or Upload in the font list. The app keeps its own copy, so import again after changes.',
  },
  {
    icon: Monitor,
    title: 'A Mac or Windows computer',
    text: 'Share the font to it, open the file and choose Install.',
  },
  {
    icon: FileText,
    title: 'Word on a computer',
    text: 'Kerning and ligatures may be off. In Font, open Advanced, tick Kerning for fonts, and set Ligatures to Standard Only.',
  },
  {
    icon: MessageCircle,
    title: 'Chat and social apps',
    text: 'They always use their own fonts. Share your text as an image from the Export tab.',
  },
  {
    icon: Trash,
    title: 'Removing the font',
    text: 'In Settings, open General, then VPN & Device Management, and remove its profile.',
    method: 'profile',
  },
];

export function UsageTips({ method }: { readonly method: InstallMethod }) {
  return (
    <Section title="Using your font">
      <RowCard>
        {TIPS.filter((tip) => (tip.method ?? method) === method).map(({ icon, title, text }) => (
          <Row key={title} icon={icon} iconColor="accent" title={title} subtitle={text} />
        ))}
      </RowCard>
    </Section>
  );
}
