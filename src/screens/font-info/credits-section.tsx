import { updateFontInfo } from '@/core/font/info-edits';
import type { FontInfo } from '@/core/font/types';
import { MAX_CREDIT_LENGTH, MAX_LICENSE_LENGTH, validateLicenseUrl } from '@/core/font/validation';
import { useProjectSession } from '@/store/session-context';
import { RowCard, Section } from '@/ui/card';

import { FieldRow } from './field-row';
import { ValidatedFieldRow } from './validated-field-row';

export function CreditsSection({ info }: { readonly info: FontInfo }) {
  const session = useProjectSession();

  function saveInfo(changes: Partial<FontInfo>) {
    session.applyEdit((font) => updateFontInfo(font, changes));
  }

  return (
    <Section title="Credits">
      <RowCard>
        <FieldRow
          label="Designer"
          placeholder="Add your name"
          autoCapitalize="words"
          maxLength={MAX_CREDIT_LENGTH}
          value={info.designer}
          onChangeText={(designer) => saveInfo({ designer })}
        />
        <FieldRow
          label="Copyright"
          placeholder="© year and name"
          maxLength={MAX_CREDIT_LENGTH}
          value={info.copyright}
          onChangeText={(copyright) => saveInfo({ copyright })}
        />
        <ValidatedFieldRow
          label="Licence URL"
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          maxLength={MAX_CREDIT_LENGTH}
          value={info.licenseUrl}
          validate={validateLicenseUrl}
          onCommit={(licenseUrl) => saveInfo({ licenseUrl })}
        />
        <FieldRow
          label="Licence"
          placeholder="What others may do with this font"
          multiline
          maxLength={MAX_LICENSE_LENGTH}
          value={info.license}
          onChangeText={(license) => saveInfo({ license })}
        />
      </RowCard>
    </Section>
  );
}
