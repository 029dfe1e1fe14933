import { parseFileParameter, redirectIncomingUri } from './open-file-path';

function receiveUri(uri) {
  const url = new URL(redirectIncomingUri(uri), 'app://host');
  return [url.pathname, parseFileParameter(url.searchParams.get('file'))];
}

it.each([
  ['file:///private/Inbox/My%20Font%2B%25.fontstudio', 'My Font+%.fontstudio'],
  ['content://documents/document/primary%3ADownload%2F%E0%B8%81.zip', 'ก.zip'],
  ['content://mail/attachment/12?account=a%40b&part=2', '12'],
  ['file:///Inbox/100%.zip', ''],
])('sends %s to the Open file screen unchanged', (uri, name) => {
  expect(receiveUri(uri)).toEqual(['/open', { uri, name }]);
});

it('leaves a link to a route alone', () => {
  expect(redirectIncomingUri('fontstudio://project/1')).toBe('fontstudio://project/1');
});

it.each([undefined, '', 'a', '!!!', ['a', 'b']])(
  'finds no file in the parameter %j',
  (parameter) => {
    expect(parseFileParameter(parameter)).toBeNull();
  },
);
