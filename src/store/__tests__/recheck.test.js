import { chooseCustom, ON } from '../../../test/support/changes';
import { play } from '../../../test/support/clock';
import { openApp } from '../../../test/support/openApp';
import { reconcile } from '../actions/protection';
import { keepChecking } from '../actions/recheck';
import { runTool } from '../actions/tools';
import { selectCheck, selectStatus } from '../selectors';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['iphone', 'android'])('on %s', kind => {
    test('while Home is in view, it notices a resolver that is blocked and one that comes back', async () => {
        const { app, run, phone } = await openApp({ kind });
        await run(ON);
        const stop = app.dispatch(keepChecking());
        const states = [];
        app.subscribe(() => states.push(selectCheck(app.getState()).state));

        phone.setNetwork({ silenced: ['Cloudflare'] });
        await play(45_000);
        expect(selectStatus(app.getState())).toMatchObject({ errorCode: 'timeout', outage: true });
        phone.setNetwork('wifi');
        await play(12_000);
        expect(selectStatus(app.getState()).state).toBe('connected');
        expect(states).not.toContain('checking');

        stop();
        await play(0);
        expect(jest.getTimerCount()).toBe(0);
    });

    test('while Sotto is off, Home sends nothing however long it is in view', async () => {
        const { app, traffic } = await openApp({ kind });
        const stop = app.dispatch(keepChecking());
        await play(120_000);
        stop();
        expect(traffic).toEqual([]);
    });

    test('1,000 network flaps in 10 seconds make one check', async () => {
        const { run, phone, traffic } = await openApp({ kind });
        await run(ON);
        traffic.length = 0;
        for (let flap = 0; flap < 1000; flap++) {
            phone.setNetwork(flap % 2 ? 'wifi' : 'cellular');
            await play(10);
        }
        expect(await run()).toMatchObject({ state: 'connected' });
        expect(traffic.length).toBeLessThanOrEqual(8);
    });

    test('flaps that come in bursts make few checks too', async () => {
        const { run, phone, traffic } = await openApp({ kind });
        await run(ON);
        traffic.length = 0;
        for (let burst = 0; burst < 50; burst++) {
            phone.setNetwork(burst % 2 ? 'wifi' : 'cellular');
            await play(300);
        }
        expect(await run()).toMatchObject({ state: 'connected' });
        expect(traffic.length).toBeLessThanOrEqual(50);
    });

    test('on a very slow link, Home does not flicker between slow and down', async () => {
        const { app, run } = await openApp({ kind, network: { delayMs: 4000 } });
        await run(ON);
        const causes = new Set();
        app.subscribe(() => causes.add(selectCheck(app.getState()).cause));
        const stop = app.dispatch(keepChecking());
        await play(40_000);
        stop();
        expect([...causes]).toEqual(['slow']);
    });

    test.each([800, 1200, 2000])(
        'a steady link with %i ms of delay never turns red, however long Home is open',
        async delayMs => {
            const { app, run, phone } = await openApp({ kind });
            await run(ON, reconcile());
            const tones = new Set();
            phone.setNetwork({ delayMs });
            await run(reconcile());
            app.subscribe(() => tones.add(selectStatus(app.getState()).tone));
            const stop = app.dispatch(keepChecking());
            await play(20 * 60_000);
            stop();
            expect(tones).not.toContain('bad');

            phone.setNetwork({ silenced: ['Cloudflare'] });
            expect(await run(reconcile())).toMatchObject({ tone: 'bad', outage: true });
        },
    );
});

test('an iPhone whose lookups are cached shows no error for a resolver that is only slow', async () => {
    const { app, run, phone } = await openApp();
    await run(ON, reconcile());
    const tones = new Set();
    app.subscribe(() => tones.add(selectStatus(app.getState()).tone));
    phone.setNetwork({ delayMs: 1200 });
    expect(await run(reconcile())).toMatchObject({ cause: 'slow' });
    expect(tones).not.toContain('bad');
});

test('an iPhone notices that a slow resolver has died, even where failures look like empty answers', async () => {
    const { app, run, phone } = await openApp({ network: { delayMs: 2000 } });
    expect(await run(ON, reconcile(), reconcile())).toMatchObject({ cause: 'slow' });
    const stop = app.dispatch(keepChecking());
    phone.setNetwork({ silenced: ['Cloudflare'], failsAsEmpty: true });
    await play(6 * 60_000);
    stop();
    expect(selectStatus(app.getState())).toMatchObject({ tone: 'bad', outage: true });
});

test.each([
    ['a VPN', { network: 'vpn' }, ON],
    [
        'a refused Local Network prompt',
        { localNetwork: false },
        chooseCustom({ serverName: 'nas.example.net', bootstrapIps: ['192.168.1.5'] }),
    ],
])('Home left open with %s keeps most of an iPhone’s long-lived names in reserve', async (_, options, setUp) => {
    const { app, run, phone } = await openApp(options);
    const lookup = jest.spyOn(phone.services.transport, 'lookup');
    await run(setUp, ON);
    const stop = app.dispatch(keepChecking());
    await play(20 * 60_000);
    stop();
    const used = new Set(lookup.mock.calls.map(([{ name }]) => name).filter(name => name.endsWith('.root-servers.net')));
    expect(used.size).toBeLessThanOrEqual(4);
});

test('an iPhone on a slow link notices when a portal shuts it out', async () => {
    const { run, phone } = await openApp({ network: { delayMs: 1000 } });
    expect(await run(ON, reconcile())).toMatchObject({ cause: 'slow' });
    phone.setNetwork({ delayMs: 1000, portal: 302 });
    expect(await run(reconcile())).toMatchObject({ cause: 'portal_likely' });
});

test('a link too slow to show the certificate in time is not Connected, since it may be inspected', async () => {
    const { run } = await openApp({ network: { delayMs: 1600, inspectedPorts: [443], rootInstalled: true } });
    expect(await run(ON, runTool({ tool: 'dnsLookup', text: 'example.org' }), reconcile())).toMatchObject({ cause: 'slow' });
});
