import type { ReactNode } from 'react';

import { useFontSelector } from '@/store/session-context';
import { Header } from '@/ui/screen';

import { returnToProjects } from './navigation';

interface ProjectHeaderProps {
  readonly title: string;
  /** The default suits a tab; a pushed screen passes `goBackInProject`. */
  readonly onBack?: () => void;
  readonly children?: ReactNode;
}

/** A header with the open project's family and style below the title. */
export function ProjectHeader({ title, onBack = returnToProjects, children }: ProjectHeaderProps) {
  const subtitle = useFontSelector((font) =>
    [font.familyName, font.styleName].filter(Boolean).join(' · '),
  );
  return (
    <Header title={title} subtitle={subtitle} onBack={onBack}>
      {children}
    </Header>
  );
}
