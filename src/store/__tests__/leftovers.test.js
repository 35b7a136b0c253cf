import { getEventListeners } from 'node:events';

import { NETWORKS } from '../../../test/standIns/internet';
import { createPhone } from '../../../test/standIns/phone';
import { outcomeOf } from '../../../test/support/scriptedTransport';
import { startApp } from '../../../test/support/startApp';
import { TOOL_REQUESTS, workOut } from '../../../test/support/workout';

const ROUNDS = 2 * TOOL_REQUESTS.length;
// Enough for the stand-in OS to finish. It is less than the app's shortest timer, so one that leaked is still there after it.
const SETTLING_MS = 100;

jest.useFakeTimers();
jest.setTimeout(60_000);

describe.each(['iphone', 'android'])('on an %s, toggles and tool runs leave no socket, timer or listener', kind => {
    async function expectNothingLeft(network, signalFor) {
        const phone = createPhone({ kind, network, latency: 0.25 });
        const app = await startApp(phone);
        const listeners = phone.listenerCount();

        const { value: results, error } = await outcomeOf(workOut(app, ROUNDS, signalFor));
        await jest.advanceTimersByTimeAsync(SETTLING_MS);

        expect(error).toBeUndefined();
        expect(phone.services.transport.openSockets()).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
        expect(phone.listenerCount()).toBe(listeners);
        app.stop();
        expect(phone.listenerCount()).toBe(0);
        return results;
    }

    test.each(Object.keys(NETWORKS))('on the network "%s"', async network => {
        const { signal } = new AbortController();
        const results = await expectNothingLeft(network, () => signal);
        expect(results > 0).toBe(network !== 'offline');
        expect(getEventListeners(signal, 'abort')).toEqual([]);
    });

    test.each([1, 15])('when each run is cancelled after %i ms', async delay => {
        const results = await expectNothingLeft('dot-blocked', () => {
            const controller = new AbortController();
            setTimeout(() => controller.abort(), delay);
            return controller.signal;
        });
        expect(results).toBeLessThan(ROUNDS);
    });
});
