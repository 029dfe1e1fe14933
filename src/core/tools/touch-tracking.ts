/**
 * Interprets raw touches on the UI thread: one finger drives the tool, two pan and zoom, and a tap
 * with two or three fingers is a command.
 */
import { getDistance } from '../geometry/points';
import type { Point } from '../geometry/types';

export interface Touch extends Point {
  readonly id: number;
}

export interface TouchInput {
  readonly type: 'down' | 'move' | 'up' | 'cancel';
  readonly changedTouches: readonly Touch[];
  /** Milliseconds. */
  readonly timestamp: number;
}

interface TrackedTouch extends Touch {
  readonly start: Point;
}

/** Spans from the first finger down to the last finger up. */
export interface TouchSequence {
  readonly touches: readonly TrackedTouch[];
  readonly maxTouchCount: number;
  readonly startTimestamp: number;
  readonly hasMoved: boolean;
}

export type TouchAction =
  | { readonly type: 'down' | 'move' | 'up'; readonly point: Point }
  | { readonly type: 'cancel' }
  | { readonly type: 'pinch'; readonly from: Point; readonly to: Point; readonly factor: number }
  | { readonly type: 'tap'; readonly touchCount: number };

export interface TouchResult {
  /** `null` once no finger is down. */
  readonly sequence: TouchSequence | null;
  readonly action?: TouchAction;
}

/** Screen points. */
const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 500;

function getMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function addTouches(previous: TouchSequence | null, input: TouchInput): TouchResult {
  'worklet';
  const added = input.changedTouches.map(({ id, x, y }) => ({ id, x, y, start: { x, y } }));
  const touches = [...(previous?.touches ?? []), ...added];
  const sequence = {
    touches,
    maxTouchCount: Math.max(previous?.maxTouchCount ?? 0, touches.length),
    startTimestamp: previous?.startTimestamp ?? input.timestamp,
    hasMoved: previous?.hasMoved ?? false,
  };
  if (sequence.maxTouchCount === 1 && added[0]) {
    return { sequence, action: { type: 'down', point: added[0].start } };
  }
  return previous?.maxTouchCount === 1 ? { sequence, action: { type: 'cancel' } } : { sequence };
}

function moveTouches(previous: TouchSequence, input: TouchInput): TouchResult {
  'worklet';
  const touches = previous.touches.map((touch) => {
    const changed = input.changedTouches.find(({ id }) => id === touch.id);
    return changed ? { ...touch, x: changed.x, y: changed.y } : touch;
  });
  const hasMoved =
    previous.hasMoved ||
    touches.some((touch) => getDistance(touch, touch.start) > MAX_TAP_DISTANCE);
  const sequence = { ...previous, touches, hasMoved };
  const [first, second] = touches;
  if (first && sequence.maxTouchCount === 1) {
    return { sequence, action: { type: 'move', point: { x: first.x, y: first.y } } };
  }
  const [previousFirst, previousSecond] = previous.touches;
  if (!hasMoved || !first || !second || !previousFirst || !previousSecond) return { sequence };

  // The first pinch step includes the movement that could still have been a tap.
  const firstFrom = previous.hasMoved ? previousFirst : first.start;
  const secondFrom = previous.hasMoved ? previousSecond : second.start;
  const factor =
    Math.max(1, getDistance(first, second)) / Math.max(1, getDistance(firstFrom, secondFrom));
  const from = getMidpoint(firstFrom, secondFrom);
  return { sequence, action: { type: 'pinch', from, to: getMidpoint(first, second), factor } };
}

function removeTouches(previous: TouchSequence, input: TouchInput): TouchResult {
  'worklet';
  const touches = previous.touches.filter(
    (touch) => !input.changedTouches.some(({ id }) => id === touch.id),
  );
  if (touches.length > 0) return { sequence: { ...previous, touches } };
  const [lifted] = input.changedTouches;
  if (lifted && previous.maxTouchCount === 1) {
    return { sequence: null, action: { type: 'up', point: { x: lifted.x, y: lifted.y } } };
  }
  const duration = input.timestamp - previous.startTimestamp;
  if (previous.hasMoved || duration > MAX_TAP_DURATION_MS) return { sequence: null };
  return { sequence: null, action: { type: 'tap', touchCount: previous.maxTouchCount } };
}

export function trackTouches(sequence: TouchSequence | null, input: TouchInput): TouchResult {
  'worklet';
  if (input.type === 'down') return addTouches(sequence, input);
  if (!sequence) return { sequence };
  if (input.type === 'move') return moveTouches(sequence, input);
  if (input.type === 'up') return removeTouches(sequence, input);
  return { sequence: null, action: { type: 'cancel' } };
}
