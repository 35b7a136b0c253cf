import { sleep } from '~/dns/deadline';

import { selectOs, selectStatus } from '../selectors';
import { reconcile } from './protection';

const AFTER_ERROR_MS = 5000;
const AFTER_WARNING_MS = 15_000;
const WHILE_WELL_MS = 30_000;

/** How long the status may stand before it is checked again. While Sotto is off and all is well, there is nothing to check. */
function lifetimeOf(state, now) {
    const { enabled, pause } = selectOs(state).desired;
    const status = selectStatus(state);
    const pauseIsDueToEnd = pause !== null && (pause.forSignIn || pause.until <= now);
    if (status.tone === 'bad' || pauseIsDueToEnd) return AFTER_ERROR_MS;
    if (status.state === 'error') return AFTER_WARNING_MS;
    return enabled ? WHILE_WELL_MS : Infinity;
}

/** Checks again and again while a screen shows the status. Returns the function that stops it. */
export const keepChecking =
    () =>
    (dispatch, getState, { application, clock, tasks }) => {
        const stop = new AbortController();

        async function run() {
            let last, age;
            while (!stop.signal.aborted) {
                if (last !== tasks.checking) {
                    last = tasks.checking;
                    age = 0;
                }
                await last;
                await sleep(AFTER_ERROR_MS, stop.signal);
                age += AFTER_ERROR_MS;
                const due = last === tasks.checking && age >= lifetimeOf(getState(), clock.now());
                if (due && !stop.signal.aborted && !application.inBackground()) dispatch(reconcile({ quietly: true }));
            }
        }

        run();
        return () => stop.abort();
    };
