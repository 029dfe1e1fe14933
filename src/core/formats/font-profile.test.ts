import { parse } from 'plist';

import { writeFontProfile } from './font-profile';

const FONT = {
  bytes: Uint8Array.from({ length: 1000 }, (_, index) => index % 256),
  fullName: 'Sample Hand Regular',
  postScriptName: 'SampleHand-Regular',
};

function readProfile(changes = {}) {
  const bytes = writeFontProfile({ ...FONT, ...changes }, () => crypto.randomUUID());
  return parse(Buffer.from(bytes).toString('utf8'));
}

it('writes a configuration with one font payload', () => {
  expect(readProfile()).toMatchObject({
    PayloadType: 'Configuration',
    PayloadVersion: 1,
    PayloadContent: [{ PayloadType: 'com.apple.font', PayloadVersion: 1 }],
  });
});

it('embeds the exact bytes of the font', () => {
  expect([...readProfile().PayloadContent[0].Font]).toEqual([...FONT.bytes]);
});

it('keeps a name with markup characters and Thai as text', () => {
  const fullName = '<b>ลายมือ & "Sons"</string>';
  expect(readProfile({ fullName })).toMatchObject({
    PayloadDisplayName: fullName,
    PayloadContent: [{ Name: fullName }],
  });
});

it('gives the payload its own identifier and UUID', () => {
  const { PayloadIdentifier, PayloadUUID, PayloadContent } = readProfile();
  expect(PayloadContent[0].PayloadIdentifier).not.toBe(PayloadIdentifier);
  expect(PayloadContent[0].PayloadUUID).not.toBe(PayloadUUID);
});

it('keeps the identifier for a new revision, so that it replaces the installed one', () => {
  const revision = readProfile({ bytes: new Uint8Array(4) });
  expect(revision.PayloadIdentifier).toBe(readProfile().PayloadIdentifier);
});

it('gives another style another identifier', () => {
  const bold = readProfile({ postScriptName: 'SampleHand-Bold' });
  expect(bold.PayloadIdentifier).not.toBe(readProfile().PayloadIdentifier);
});
