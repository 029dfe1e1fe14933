import { escapeXml, MAX_XML_DEPTH, MAX_XML_LENGTH, readXml } from './xml';

describe('readXml', () => {
  it('returns names, attributes, child elements and own text', () => {
    expect(readXml('<a x="1">one<b>two</b><![CDATA[<3]]></a>', 'File')).toEqual({
      name: 'a',
      attributes: { x: '1' },
      text: 'one<3',
      children: [{ name: 'b', attributes: {}, children: [], text: 'two' }],
    });
  });

  it('accepts a byte order mark and blank lines before the declaration', () => {
    expect(readXml('\uFEFF\r\n<?xml version="1.0"?><a/>', 'File').name).toBe('a');
  });

  it('keeps surrogate pairs that span two steps', () => {
    const text = '😀'.repeat(10_000);
    expect(readXml(`<a>${text}</a>`, 'File').text).toBe(text);
  });

  it('expands nested internal entities', () => {
    const source = `<!DOCTYPE a [<!ENTITY x "1"><!ENTITY y '&x;&amp;2'>]><a b="&y;"/>`;
    expect(readXml(source, 'File').attributes.b).toBe('1&2');
  });

  it('refuses exponential entity expansion', () => {
    const declarations = Array.from(
      { length: 30 },
      (_, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`,
    );
    const source = `<!DOCTYPE a [<!ENTITY e0 "x">${declarations.join('')}]><a>&e30;</a>`;
    expect(() => readXml(source, 'File')).toThrow('File is too large');
  });

  it('refuses a reference to an external entity', () => {
    const source = '<!DOCTYPE a [<!ENTITY x SYSTEM "other.xml">]><a>&x;</a>';
    expect(() => readXml(source, 'File')).toThrow('File is damaged');
  });

  it.each(['', 'text', '<a>', '<a></b>', '<a/><b/>'])('refuses %j', (source) => {
    expect(() => readXml(source, 'File')).toThrow('File is damaged or incomplete near line 1');
  });

  it('refuses more than MAX_XML_DEPTH levels', () => {
    expect(() => readXml('<a>'.repeat(MAX_XML_DEPTH + 1), 'File')).toThrow('nested too deeply');
  });

  it('refuses more than MAX_XML_LENGTH characters', () => {
    expect(() => readXml(' '.repeat(MAX_XML_LENGTH + 1), 'File')).toThrow('File is too large');
  });
});

describe('escapeXml', () => {
  it('round-trips markup characters as text', () => {
    const text = '<b> & "ก" ]]> 😀\r\n';
    expect(readXml(`<a>${escapeXml(text)}</a>`, 'File').text).toBe(text);
  });

  it('removes characters that XML forbids', () => {
    expect(escapeXml('a\u0000b\uD800c')).toBe('abc');
  });
});
