/**
 * Starts the clock, and returns a function that gives the limits left for the next step. Unlike one deadline around all
 * the steps, this lets the step that runs out of time say why it did.
 */
export function countDown({ timeoutMs, signal }) {
    const endsAt = performance.now() + timeoutMs;
    // To a socket, zero means no limit.
    return () => ({ timeoutMs: Math.max(1, endsAt - performance.now()), signal });
}
