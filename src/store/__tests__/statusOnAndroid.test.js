import { PRESETS } from '~/dns/presets';

import { chooseCustom, OFF, ON, TRUST_HOME } from '../../../test/support/changes';
import { play } from '../../../test/support/clock';
import { openApp } from '../../../test/support/openApp';
import { selectStatus } from '../selectors';

const [CLOUDFLARE] = PRESETS;
const NEXTDNS = { serverName: 'ab12cd.dns.nextdns.io' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const kind = 'android';

test.each(['1.1.1.1', '2001:db8::53'])('the bootstrap IP %s, which Android never uses, fails nothing', async ip => {
    const { run } = await openApp({ kind });
    expect(await run(chooseCustom({ serverName: 'dot.example.net', bootstrapIps: [ip] }), ON)).toMatchObject({
        state: 'connected',
    });
});

test('a network whose DNS will not find the resolver is named', async () => {
    const { run } = await openApp({ kind, network: { unresolvedHosts: [CLOUDFLARE.serverName] } });
    const status = await run(ON);
    expect(status).toMatchObject({ summary: 'This network’s DNS will not find Cloudflare.', outage: true });
    expect(status.notice.message).not.toMatch(/bootstrap/i);
});

test.each([
    ['portal', ON, 'This Wi-Fi needs a sign-in'],
    ['dot-blocked', ON, 'This network blocks port 853'],
    ['dot-blocked', chooseCustom(NEXTDNS), 'This network blocks port 853'],
])('%s is named, and no other protocol or resolver is offered', async (network, choose, headline) => {
    const { run } = await openApp({ kind, network });
    const status = await run(choose, ON);
    expect(status.headline).toBe(headline);
    expect(status.facts.alternative?.usable).toBeFalsy();
    expect(status.notice.remedies).not.toContain('previousResolver');
});

test('an earlier Private DNS that is blocked too is reported after off', async () => {
    const { run, phone } = await openApp({ kind, network: 'dot-blocked' });
    phone.setPrivateDns('dns.google');
    expect(await run(ON, OFF)).toMatchObject({
        state: 'error',
        notice: { title: 'dns.google does not answer', remedies: ['openDnsSettings'] },
    });
});

test.each(['undetermined', 'foreground', 'denied'])(
    'trusting this Wi-Fi with location %s asks for “all the time”',
    async location => {
        const { app, run } = await openApp({ kind, location, network: { ssid: 'Home' } });
        await run(ON);
        app.dispatch(TRUST_HOME);
        await play(1000);
        expect(selectStatus(app.getState())).toMatchObject({
            cause: 'needs_location',
            notice: { title: expect.stringContaining('all the time'), remedies: ['allowLocation'] },
        });
    },
);

test.each(['granted', 'missing'])('a change in Settings is named (grant %s)', async permission => {
    const { run, phone } = await openApp({ kind, permission });
    await run(ON);
    phone.setPrivateDns(CLOUDFLARE.serverName);
    expect(await run()).toMatchObject({ state: 'connected' });
    phone.setPrivateDns('filter.example.net');
    expect(await run()).toMatchObject({
        headline: 'Was changed in Settings',
        summary: 'This phone now uses filter.example.net.',
    });
});
