import { Failure } from './failure';

/**
 * Gives several steps one deadline. `work` gets the limits to pass to each of them; their signal aborts when time runs
 * out, when the caller's signal aborts and when the work ends, so nothing that it started outlives it.
 *
 * @param {{ timeoutMs: number, signal?: AbortSignal }} limits
 * @throws {Failure} `timeout` or `cancelled`, unless `work` has settled by then.
 */
export async function withDeadline({ timeoutMs, signal }, work) {
    if (signal?.aborted) throw new Failure('cancelled');
    const steps = new AbortController();
    let timer, cancel;
    const stopped = new Promise((_, reject) => {
        timer = setTimeout(() => reject(new Failure('timeout')), timeoutMs);
        cancel = () => reject(new Failure('cancelled'));
    });
    signal?.addEventListener('abort', cancel);
    try {
        return await Promise.race([stopped, work({ timeoutMs, signal: steps.signal })]);
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', cancel);
        steps.abort();
    }
}

/** Waits this long, or until the signal aborts. */
export function sleep(ms, signal) {
    return new Promise(resolve => {
        const timer = setTimeout(wake, ms);
        function wake() {
            clearTimeout(timer);
            signal?.removeEventListener('abort', wake);
            resolve();
        }
        if (signal?.aborted) wake();
        else signal?.addEventListener('abort', wake);
    });
}

/** The promise's result if it comes within this time, and otherwise undefined. The work behind it goes on either way. */
export function resultWithin(ms, promise) {
    let timer;
    const timeUp = new Promise(resolve => (timer = setTimeout(resolve, ms)));
    return Promise.race([promise, timeUp]).finally(() => clearTimeout(timer));
}
