import { nameStyle, validateLinkedStyleName } from '@/core/font/family';
import { updateFontInfo } from '@/core/font/info-edits';
import type { Font } from '@/core/font/types';
import { validateFamilyName, validateStyleName, validateVersion } from '@/core/font/validation';
import { useFamilyStyles } from '@/screens/family/use-family';
import { useLibrary } from '@/store/library-context';
import { useProjectSession } from '@/store/session-context';
import { RowCard, Section } from '@/ui/card';
import { showError } from '@/ui/message-bar';
import { renameFamily } from '@/workflows/families';

import { ValidatedFieldRow } from './validated-field-row';

export function NamesSection({ font }: { readonly font: Font }) {
  const library = useLibrary();
  const session = useProjectSession();
  const styles = useFamilyStyles(font.familyId);
  const siblingNames = styles.filter(({ id }) => id !== font.id).map(({ styleName }) => styleName);

  function saveFamilyName(familyName: string) {
    renameFamily(library, font.familyId, familyName).catch((error: unknown) =>
      showError(error, 'Couldn’t rename the family'),
    );
  }

  return (
    <Section title="Names">
      <RowCard>
        <ValidatedFieldRow
          label="Family name"
          autoCapitalize="words"
          value={font.familyName}
          validate={validateFamilyName}
          onCommit={saveFamilyName}
        />
        <ValidatedFieldRow
          label="Style name"
          autoCapitalize="words"
          value={font.styleName}
          validate={(name) =>
            validateStyleName(name) ?? validateLinkedStyleName(name, siblingNames)
          }
          onCommit={(name) => session.applyEdit((current) => nameStyle(current, name))}
        />
        <ValidatedFieldRow
          label="Version"
          keyboardType="numbers-and-punctuation"
          value={font.info.version}
          validate={validateVersion}
          onCommit={(version) =>
            session.applyEdit((current) => updateFontInfo(current, { version }))
          }
        />
      </RowCard>
    </Section>
  );
}
