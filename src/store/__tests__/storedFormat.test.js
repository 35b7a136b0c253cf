import { formatReport } from '~/tools/report/text';
import { fromToolRun } from '~/tools/report/toolRun';

import stored from '../../../test/fixtures/storedFormat1.json';
import { createPhone } from '../../../test/standIns/phone';
import { playOut } from '../../../test/support/clock';
import { startApp } from '../../../test/support/startApp';
import { setSync } from '../actions/settings';
import { selectActiveResolver, selectCheck } from '../selectors';

// The fixture is what format version 1 leaves on a phone and in its cloud. It never changes: a new format adds its own.

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('what format version 1 stored opens whole', async () => {
    const phone = createPhone();
    phone.memory.wish = stored.wish;
    for (const [key, value] of Object.entries(stored.storage)) phone.memory.storage[key] = JSON.stringify(value);
    const app = await startApp(phone);
    await playOut();

    const state = app.getState();
    const { settings, resolvers, sync } = stored.storage['sotto/data'];
    expect(state.app.troubles).toEqual({});
    expect(state).toMatchObject({ settings, resolvers, sync });
    expect(selectActiveResolver(state).name).toBe('Kids');
    expect(selectCheck(state).state).toBe('connected');
    expect(phone.resolverInUse().url).toBe('https://dns.example.net/Ab12Cd/Kid%20Tablet?k=1');
    expect(state.history.map(run => formatReport(fromToolRun(run)))).toEqual(
        ['WHOIS reply for example.de', 'Cloudflare is fastest', '5. Website certificate: pass', 'Priority 10'].map(text =>
            expect.stringContaining(text),
        ),
    );
});

test('what format version 1 synced reaches a new phone', async () => {
    const phone = createPhone();
    for (const [key, value] of Object.entries(stored.cloud))
        await phone.services.syncStore.write(key, JSON.stringify(value));
    const app = await startApp(phone);
    await Promise.all([app.dispatch(setSync(true)), playOut()]);

    expect(app.getState().resolvers).toEqual(stored.storage['sotto/data'].resolvers.filter(({ synced }) => synced));
});
