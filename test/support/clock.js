import { setImmediate } from 'node:timers/promises';

// Jest's own asynchronous versions of these sleep for a real millisecond at every timer, which thousands of runs add up.

async function runTimersWhile(pending) {
    await setImmediate();
    while (pending()) {
        jest.advanceTimersToNextTimer();
        await setImmediate();
    }
}

/** Plays fake time forward until nothing is left to happen. */
export const playOut = () => runTimersWhile(() => jest.getTimerCount() > 0);

/** Plays this much fake time. */
export function play(ms) {
    let over = false;
    setTimeout(() => (over = true), ms);
    return runTimersWhile(() => !over);
}

/** Plays fake time until the promise has settled, and gives its outcome. */
export async function playUntil(promise) {
    let settled = false;
    Promise.allSettled([promise]).then(() => (settled = true));
    await runTimersWhile(() => !settled);
    return promise;
}
