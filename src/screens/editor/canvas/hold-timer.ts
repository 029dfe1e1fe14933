const HOLD_DELAY_MS = 600;
/**
 * The delay is counted in short ticks. A blocked JS thread then counts as one tick, and the moves
 * that queued up behind it cancel the timer before it can report a hold that did not happen.
 */
const TICK_MS = 100;

/** Calls `onHold` after the delay. Returns the function that cancels the timer. */
export function startHoldTimer(onHold: () => void): () => void {
  let elapsedMs = 0;
  let timer = setTimeout(handleTick, TICK_MS);

  function handleTick(): void {
    elapsedMs += TICK_MS;
    if (elapsedMs >= HOLD_DELAY_MS) onHold();
    else timer = setTimeout(handleTick, TICK_MS);
  }

  return () => clearTimeout(timer);
}
