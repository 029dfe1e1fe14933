import { completeTask } from '../../runtime/task';
import { readOpenStep } from './openstep';

const read = (text) => completeTask(readOpenStep(text, 'File'));

it.each([
  ['{a = 0041; "b c" = (); d = {};}', { a: '0041', 'b c': [], d: {} }],
  ['((1,-2.5,l),( 3 , "4" ),(5),)', [['1', '-2.5', 'l'], ['3', '4'], ['5']]],
  ['"a\\012b\\U00E9\\"\\\\\nc"', 'a\nbé"\\\nc'],
  ['(" ;\\n" , "\\\\")', [' ;\n', '\\']],
  ['("", <0a 1b>, a/b.c)', ['', '<0a 1b>', 'a/b.c']],
])('reads %j', (text, expected) => {
  expect(read(text)).toEqual(expected);
});

it('reads __proto__ as an ordinary key', () => {
  expect(Object.keys(read('{__proto__ = {a = 1;};}'))).toEqual(['__proto__']);
});

it.each([
  '',
  '{a = 1;',
  '{a = 1}',
  '{a;}',
  '{a =}',
  '(1 2)',
  '(1}',
  '"a',
  '{} x',
  '{() = 1;}',
  ')',
])('refuses %j', (text) => {
  expect(() => read(text)).toThrow('File is damaged or incomplete');
});

it('names the line of the damage', () => {
  expect(() => read('{\na = 1;\nb = ;\n}')).toThrow('near line 3');
});

it('refuses deep nesting', () => {
  expect(() => read('('.repeat(100_000))).toThrow('File is nested too deeply');
});
