import { selectStatus } from '~/store/selectors';

import { createPhone } from '../standIns/phone';
import { play } from './clock';
import { startApp } from './startApp';
import { unreliable } from './unreliable';

/** Longer than any check, and shorter than any pause. */
export const SETTLE_MS = 25_000;

/**
 * The real store on a stand-in phone, under Jest's fake timers. `run` dispatches each thunk, lets all that follows play
 * out, and returns the status. `relaunch` closes the app and opens it again.
 */
export async function openApp(options, phone) {
    const traffic = phone?.traffic ?? [];
    const onPhone = phone ?? { ...createPhone({ onTraffic: contact => traffic.push(contact), ...options }), traffic };
    const process = unreliable(onPhone);
    const app = await startApp(process);

    async function run(...thunks) {
        for (const thunk of thunks) {
            const [outcome] = await Promise.allSettled([app.dispatch(thunk), play(SETTLE_MS)]);
            if (outcome.status === 'rejected') throw outcome.reason;
        }
        if (thunks.length === 0) await play(SETTLE_MS);
        return selectStatus(app.getState());
    }

    function close() {
        process.kill();
        app.stop();
        onPhone.closeApp();
    }

    async function relaunch() {
        close();
        onPhone.foreground();
        await play(0);
        return openApp({}, onPhone);
    }

    await run();
    return { phone: onPhone, app, traffic, faults: process.faults, run, close, relaunch };
}
