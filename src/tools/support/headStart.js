import { resultWithin } from '~/dns/deadline';

import { attempt } from './failures';

/** Long enough that a request which works is rarely joined by another, and short enough to leave that one time. */
const HEAD_START_MS = 1000;

/** Whether a request succeeds within a moment. If it fails or stalls, the caller can start looking for the reason. */
export async function succeedsQuickly(request) {
    const outcome = await resultWithin(HEAD_START_MS, attempt(request));
    return outcome?.value !== undefined;
}
