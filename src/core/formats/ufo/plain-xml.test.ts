import { createUfoFamilyFiles } from '../../../../test/support/desktop-sources';
import { createRandom, pickInteger, pickItem } from '../../../../test/support/random';
import { completeTask } from '../../runtime/task';
import { readXml } from '../xml';
import { readSourceXml } from './plain-xml';

const FRAGMENTS = [
  '<',
  '>',
  '/',
  '"',
  "'",
  ' ',
  '\r\n',
  '&amp;',
  '&#65;',
  '&',
  '<!-- x -->',
  '<a>',
  '</a>',
  '<a/>',
  ' x="1"',
  '<![CDATA[<]]>',
  ']]>',
  '\0',
  'é',
  '',
];

function describeElement({ name, attributes, children, text }) {
  return [name, { ...attributes }, children.length > 0 ? children.map(describeElement) : text];
}

function describeOutcome(read) {
  try {
    return describeElement(read());
  } catch (error) {
    return error.message;
  }
}

it('reads and refuses the same documents as the XML library', () => {
  const random = createRandom(3);
  const documents = Object.values(createUfoFamilyFiles()).filter((text) => text.startsWith('<'));
  for (let index = 0; index < 1500; index++) {
    const document = pickItem(random, documents);
    const start = pickInteger(random, document.indexOf('?>') + 2, document.length);
    const end = start + pickInteger(random, 0, 2);
    const text = document.slice(0, start) + pickItem(random, FRAGMENTS) + document.slice(end);
    expect([text, describeOutcome(() => completeTask(readSourceXml(text, 'File')))]).toEqual([
      text,
      describeOutcome(() => readXml(text, 'File')),
    ]);
  }
});
