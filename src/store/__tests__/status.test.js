import { PRESETS } from '~/dns/presets';

import { chooseCustom, OFF, ON, TRUST_HOME } from '../../../test/support/changes';
import { play } from '../../../test/support/clock';
import { openApp } from '../../../test/support/openApp';
import { chooseResolver, installConfiguration, setPresetProtocol } from '../actions/protection';
import { selectPreviousResolver, selectStatus, selectWaitsOnUser } from '../selectors';

const [CLOUDFLARE, , , ADGUARD_FAMILY, , QUAD9] = PRESETS;
const DOT = setPresetProtocol('dot');
const NEXTDNS = { serverName: 'ab12cd.dns.nextdns.io' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['iphone', 'android'])('on %s', kind => {
    test('Connected rests on four facts, and the widget says what Home says', async () => {
        const { run, phone } = await openApp({ kind });
        const status = await run(ON);
        expect(status).toMatchObject({
            state: 'connected',
            facts: { applied: true, rulesApply: true, probe: { ok: true }, lookup: 'encrypted' },
        });
        const { state, errorCode, headline, summary, tone } = status;
        expect(phone.widget()).toMatchObject({
            state,
            errorCode,
            headline,
            summary,
            tone,
            resolverName: 'Cloudflare',
            resolverInUse: 'Cloudflare',
            networkLabel: 'Café Aroma',
            checkedAt: expect.stringMatching(/Z$/),
        });
    });

    test('a check that goes well contacts the resolver only, and nothing is readable', async () => {
        const { run, traffic } = await openApp({ kind });
        await run(installConfiguration(), DOT, ON);
        expect(traffic[0].by).toBe('app');
        expect(new Set(traffic.map(({ host, readable }) => readable ?? host))).toEqual(new Set([CLOUDFLARE.serverName]));
    });

    test('nothing is sent on a trusted network, and protection resumes on leaving it', async () => {
        const { run, phone, traffic } = await openApp({ kind, network: { ssid: 'Home' } });
        expect(await run(TRUST_HOME, ON)).toMatchObject({ state: 'off', cause: 'trusted_network', resolverInUse: null });
        expect(traffic).toEqual([]);
        phone.setNetwork('cellular');
        expect(await run()).toMatchObject({ state: 'connected' });
    });

    test.each([
        ['silent', 'timeout', 'timeout'],
        ['closed', 'refused', 'refused'],
        ['refusing', 'refused', 'refused'],
        ['wrong-name', 'tls', 'tls'],
        ['expired', 'tls', 'tls'],
        ['app-only', 'unusable', 'refused'],
        ['nonexistent', 'name_not_found', 'refused'],
    ])('a %s resolver with no bootstrap IP gives %s, and the phone stays on it', async (label, cause, errorCode) => {
        const { run, phone } = await openApp({ kind, network: 'cellular' });
        const serverName = `${label}.example.net`;
        const status = await run(chooseCustom({ serverName }), ON);
        expect(status).toMatchObject({ cause, errorCode, notice: { message: expect.stringContaining('Sites won’t load') } });
        expect(phone.resolverInUse().serverName).toBe(serverName);
    });

    test.each([1200, 2500, 4000])('a link with %i ms of delay is slow, and no outage', async delayMs => {
        const { run } = await openApp({ kind, network: { delayMs } });
        expect(await run(ON)).toMatchObject({ cause: 'slow', errorCode: 'timeout', tone: 'warning', outage: false });
    });

    test.each(['doh', 'dot'])(
        'a resolver that answers within 3 seconds over a satellite link is not slow (%s)',
        async protocol => {
            const { run } = await openApp({ kind, network: { delayMs: 700 } });
            expect(await run(setPresetProtocol(protocol), ON)).toMatchObject({ cause: 'connected' });
        },
    );

    test.each(['1970-01-02', '2099-01-01'])('a clock that says %s is named', async date => {
        const { run, phone } = await openApp({ kind });
        phone.setClock(date);
        expect(await run(ON)).toMatchObject({
            headline: 'Check the date and time',
            notice: { remedies: ['openDateSettings', 'pause'] },
        });
    });

    test('a certificate outside its dates blames the clock for a hosted filter, and only suggests it for your own', async () => {
        const { run, phone } = await openApp({ kind });
        phone.setClock('2099-01-01');
        expect(await run(chooseCustom(NEXTDNS), ON)).toMatchObject({ cause: 'wrong_clock' });
        const status = await run(chooseCustom({ name: 'Own', serverName: 'dns.example.net' }));
        expect(status.cause).toBe('tls');
        expect(status.notice.remedies).toContain('openDateSettings');
    });

    test('offline and not set up, a tap leads to the steps', async () => {
        const { app, run } = await openApp({ kind, permission: 'missing', network: 'offline' });
        expect(await run(ON)).toMatchObject({ cause: 'needs_setup' });
        expect(selectWaitsOnUser(app.getState())).toBe(true);
    });

    test('Get status with no network uses Home’s words', async () => {
        const { run, phone } = await openApp({ kind, network: 'offline' });
        const { headline, summary } = await run(ON);
        expect(headline).toBe('No network');
        expect(phone.runAction('getStatus').message).toContain(`${headline}. ${summary}`);
    });

    test('a widget does not go on showing an outage that ended while the app was closed', async () => {
        const { run, phone, close } = await openApp({ kind, network: 'offline' });
        await run(ON);
        close();
        phone.setNetwork('cellular');
        await play(5 * 60_000);
        expect(phone.widget().headline).toBe('On');
    });

    test('a bug in the check is logged as a bug, without its message, and the phone is not blamed', async () => {
        const { run, phone } = await openApp({ kind });
        phone.services.transport.lookup = async () => {
            throw new TypeError('Cannot read secret.example.net');
        };
        const status = await run(ON);
        expect(status.cause).toBe('bug');
        expect(JSON.stringify(status)).not.toMatch(/restart/i);
        const log = await phone.services.logFile.read();
        expect(log).toContain('BUG. The check failed: TypeError');
        expect(log).not.toContain('secret');
    });

    test('the log names no resolver address, Wi-Fi or looked-up name', async () => {
        const { run, phone } = await openApp({ kind, network: 'portal' });
        await run(chooseCustom(NEXTDNS), TRUST_HOME, ON);
        phone.setFault('os-refuses');
        await expect(run(OFF)).rejects.toThrow();
        const log = await phone.services.logFile.read();
        expect(log).toMatch(/native: Could not[^]*app: .*disabled_by_os/);
        expect(log).not.toMatch(/ab12cd|nextdns|Hotel|Home|example\.com/i);
    });

    test('the previous resolver is offered only if it was Connected on this network, and has not failed since', async () => {
        const { app, run, phone } = await openApp({ kind, network: { silenced: ['Quad9'] } });
        const previous = () => selectPreviousResolver(app.getState());
        await run(chooseResolver(QUAD9.id), ON);
        expect(previous()).toBeUndefined();
        await run(chooseResolver(CLOUDFLARE.id), chooseResolver(QUAD9.id));
        expect(previous()).toBe(CLOUDFLARE);
        expect(selectStatus(app.getState()).notice.remedies).toContain('previousResolver');

        phone.setNetwork({ silenced: ['Quad9', 'Cloudflare'] });
        await run(chooseResolver(CLOUDFLARE.id));
        expect(previous()).toBeUndefined();
        await run(chooseResolver(QUAD9.id));
        expect(previous()).toBeUndefined();

        await run(chooseResolver(ADGUARD_FAMILY.id));
        phone.setNetwork('portal');
        await run(chooseResolver(QUAD9.id));
        expect(previous()).toBeUndefined();
    });
});
