/** `selection` is the tick of a snap or a changed choice; `impact` confirms a long press or drop. */
export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
}

export interface IdGenerator {
  /** Returns a new lower-case UUID. */
  createId(): string;
}
