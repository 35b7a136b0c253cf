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

/** Waits, or throws a `cancelled` Failure as soon as the signal aborts. */
export function sleep(ms, signal) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            signal?.removeEventListener('abort', cancel);
            resolve();
        }, ms);
        function cancel() {
            clearTimeout(timer);
            reject(new Failure('cancelled'));
        }
        if (signal?.aborted) cancel();
        else signal?.addEventListener('abort', cancel, { once: true });
    });
}
