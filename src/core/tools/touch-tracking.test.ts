import { trackTouches } from './touch-tracking';

/** Each step is `[type, id, x, y, timestamp]`. */
function listActions(steps) {
  let sequence = null;
  return steps.flatMap(([type, id, x, y, timestamp = 0]) => {
    const result = trackTouches(sequence, { type, changedTouches: [{ id, x, y }], timestamp });
    sequence = result.sequence;
    return result.action ? [result.action] : [];
  });
}

const TWO_FINGERS_DOWN = [
  ['down', 0, 100, 100],
  ['down', 1, 200, 100],
];

it('passes one finger to the tool', () => {
  const actions = listActions([
    ['down', 0, 10, 20],
    ['move', 0, 11, 21],
    ['up', 0, 12, 22],
  ]);
  expect(actions).toEqual([
    { type: 'down', point: { x: 10, y: 20 } },
    { type: 'move', point: { x: 11, y: 21 } },
    { type: 'up', point: { x: 12, y: 22 } },
  ]);
});

it('cancels the tool when a second finger lands', () => {
  expect(listActions(TWO_FINGERS_DOWN).at(-1)).toEqual({ type: 'cancel' });
});

it('pinches from the start positions once a finger passes the tap distance', () => {
  const actions = listActions([...TWO_FINGERS_DOWN, ['move', 1, 205, 100], ['move', 1, 300, 100]]);
  expect(actions.slice(2)).toEqual([
    { type: 'pinch', from: { x: 150, y: 100 }, to: { x: 200, y: 100 }, factor: 2 },
  ]);
});

it('does not draw with the finger that remains after a pinch', () => {
  const actions = listActions([
    ...TWO_FINGERS_DOWN,
    ['move', 1, 300, 100],
    ['up', 1, 300, 100],
    ['move', 0, 50, 50],
    ['up', 0, 50, 50],
  ]);
  expect(actions.map(({ type }) => type)).toEqual(['down', 'cancel', 'pinch']);
});

it.each([2, 3])('reports a tap with %i fingers once', (touchCount) => {
  const ids = Array.from({ length: touchCount }, (_, id) => id);
  const steps = ['down', 'up'].flatMap((type) => ids.map((id) => [type, id, id * 50, 0]));
  expect(listActions(steps).slice(2)).toEqual([{ type: 'tap', touchCount }]);
});

it('reports no tap for two resting fingers', () => {
  const steps = [...TWO_FINGERS_DOWN, ['up', 0, 100, 100, 900], ['up', 1, 200, 100, 900]];
  expect(listActions(steps).at(-1)).toEqual({ type: 'cancel' });
});

it('starts a new sequence after the system cancels the touches', () => {
  const actions = listActions([...TWO_FINGERS_DOWN, ['cancel', 0, 0, 0], ['down', 0, 5, 5]]);
  expect(actions.at(-1)).toEqual({ type: 'down', point: { x: 5, y: 5 } });
});
