import { PRESETS } from '~/dns/presets';
import { endpointOf } from '~/dns/resolver';
import { pauseProtection, resumeProtection } from '~/store/actions/pause';
import { chooseResolver, setProtection } from '~/store/actions/protection';
import { saveRules } from '~/store/actions/rules';

import { startApp } from '../support/startApp';
import { BROKEN_RESOLVERS } from './brokenResolvers';
import { hostsOf, NETWORK_DNS, startLab } from './lab';
import { createLabPhone } from './lab/phone';
import { APEX } from './lab/zones';

const [CLOUDFLARE] = PRESETS;
const SECRET = 'my-diagnosis';
const ITS_ADDRESS = '192.0.2.2';

const dotHostsOf = resolver => hostsOf(endpointOf(resolver, 'dot'));
const inWireFormat = name => name.replace(/\.?([^.]+)/g, (_, label) => String.fromCharCode(label.length) + label);

jest.setTimeout(60_000);

describe.each(['iphone', 'android'])('the switch on an %s, with stubby as its resolver', kind => {
    let lab, phone, app;

    beforeEach(async () => {
        lab = await startLab();
        phone = createLabPhone(lab, kind);
        app = await startApp(phone);
        await app.settled();
    });

    afterEach(() => {
        app?.stop();
        return lab?.stop();
    });

    const lookUpSecret = () => lab.lookUp(`${SECRET}.any.lab.test`);

    async function act(thunk) {
        await app.dispatch(thunk);
        return app.settled();
    }

    /** Looks a name up, which has to cross the network one way or the other, and says whether an eavesdropper saw it. */
    async function readableOnTheWire(name) {
        const allChunks = () => lab.network.contacts.flatMap(({ chunks }) => chunks);
        const earlier = new Set(allChunks());
        await lab.lookUp(name);
        const carried = allChunks().filter(chunk => !earlier.has(chunk));
        expect(carried).not.toEqual([]);
        return carried.some(({ bytes }) => bytes.includes(inWireFormat(name)));
    }

    /** Nothing readable has crossed the network, and nothing at all but DoT to these resolvers. */
    function expectOnlyDotTo(...resolvers) {
        const allowed = resolvers.flatMap(dotHostsOf);
        const { contacts } = lab.network;
        expect(contacts).not.toEqual([]);
        expect(contacts.filter(({ host, port, udp }) => udp || port !== 853 || !allowed.includes(host))).toEqual([]);
        expect([SECRET, 'example', 'root-servers'].flatMap(lab.network.revealing)).toEqual([]);
    }

    test('while it is off, the network reads a looked-up name and the app sends nothing', async () => {
        expect(await app.settled()).toMatchObject({ state: 'off' });
        expect(await lookUpSecret()).toBe(ITS_ADDRESS);
        expect(lab.network.contacts).toMatchObject([{ by: 'system', host: NETWORK_DNS, port: 53 }]);
        expect(lab.network.revealing(SECRET)).toEqual(lab.network.contacts);
    });

    test('after one toggle, the network cannot read it', async () => {
        expect(await act(setProtection(true))).toMatchObject({
            state: 'connected',
            facts: { probe: { ok: true }, lookup: 'encrypted' },
        });
        expect(await lookUpSecret()).toBe(ITS_ADDRESS);
        expectOnlyDotTo(CLOUDFLARE);
    });

    test('a lookup never passes through the app, and works once the app is gone', async () => {
        const chunksBy = who => lab.network.contacts.filter(({ by }) => by === who).flatMap(({ chunks }) => chunks).length;
        const { transport } = phone.services;
        await act(setProtection(true));
        const calls = ['request', 'connect', 'exchange', 'inspect', 'lookup'].map(method => jest.spyOn(transport, method));
        expect(transport.openSockets()).toBe(0);
        expect(await lookUpSecret()).toBe(ITS_ADDRESS);

        app.stop();
        expect(phone.listenerCount()).toBe(0);
        const before = { app: chunksBy('app'), system: chunksBy('system') };
        expect(await lookUpSecret()).toBe(ITS_ADDRESS);

        expect(chunksBy('system')).toBeGreaterThan(before.system);
        expect(chunksBy('app')).toBe(before.app);
        calls.forEach(call => expect(call).not.toHaveBeenCalled());
        expectOnlyDotTo(CLOUDFLARE);
    });

    test('no plain query escapes while resolvers are switched under a stream of lookups', async () => {
        await act(setProtection(true));
        const lookups = [];
        const timer = setInterval(() => lookups.push(lookUpSecret()), 20);
        try {
            for (const preset of [...PRESETS].reverse()) {
                expect(await act(chooseResolver(preset.id))).toMatchObject({ state: 'connected' });
                expect(dotHostsOf(preset)).toContain(lab.network.contacts.findLast(({ by }) => by === 'system').host);
            }
        } finally {
            clearInterval(timer);
        }
        expect(await Promise.all(lookups)).toContain(ITS_ADDRESS);
        expectOnlyDotTo(...PRESETS);
    });

    test('turning it off hands lookups back to the network', async () => {
        await act(setProtection(true));
        expect(await act(setProtection(false))).toMatchObject({ state: 'off' });
        expect(await lookUpSecret()).toBe(ITS_ADDRESS);
        expect(lab.network.revealing(SECRET)).toMatchObject([{ host: NETWORK_DNS }]);
    });

    test('a pause hands lookups to the network until it ends', async () => {
        await act(setProtection(true));
        expect(await act(pauseProtection('timed'))).toMatchObject({ headline: 'Paused' });
        expect(await readableOnTheWire('while-paused.any.lab.test')).toBe(true);

        expect(await act(resumeProtection())).toMatchObject({ state: 'connected' });
        expect(await readableOnTheWire('once-resumed.any.lab.test')).toBe(false);
    });

    test(`an excepted name is ${kind === 'iphone' ? 'readable on the wire, and its neighbours are not' : 'encrypted like any other'}`, async () => {
        const excepted = ['nas.lan', 'printer.home.arpa', 'vvm.ee.co.uk', 'shop.any.lab.test', 'www.shop.any.lab.test'];
        const neighbours = [
            'milan.example',
            'nas.milan',
            'lan.example',
            'www.ee.co.uk',
            'myshop.any.lab.test',
            'any.lab.test',
        ];
        await act(setProtection(true));
        const status = await act(saveRules({ exceptLocal: true, exceptedDomains: ['shop.any.lab.test'] }));
        expect(status).toMatchObject({ state: 'connected' });

        const readable = [];
        for (const name of [...excepted, ...neighbours]) {
            if (await readableOnTheWire(name)) readable.push(name);
        }
        expect(readable).toEqual(kind === 'iphone' ? excepted : []);
        expect(await lab.lookUp('shop.any.lab.test')).toBe(ITS_ADDRESS);
        expect(await lab.lookUp('myshop.any.lab.test')).toBe(ITS_ADDRESS);

        await act(saveRules({ exceptCarrier: false, exceptLocal: false, exceptedDomains: [] }));
        for (const name of excepted) expect(await readableOnTheWire(name)).toBe(false);
    });

    /** Android finds its resolver by asking the network's DNS. */
    async function letNetworkFind({ serverName, bootstrapIps }) {
        const zones = { [serverName]: `${APEX}\n@ 300 A ${bootstrapIps[0]}\n` };
        const { ports } = await lab.startResolver({ identity: await lab.authority.issue([serverName]), zones });
        lab.network.route([NETWORK_DNS], 53, ports.plain);
    }

    test.each(BROKEN_RESOLVERS)(
        '$problem gives $code, and lookups fail rather than go in the clear',
        async ({ inflict, code }) => {
            await letNetworkFind(CLOUDFLARE);
            await inflict(lab, endpointOf(CLOUDFLARE, 'dot'));
            expect(await act(setProtection(true))).toMatchObject({ state: 'error', errorCode: code });
            expect(await lookUpSecret()).toBeNull();
            expect([SECRET, 'example', 'root-servers'].flatMap(lab.network.revealing)).toEqual([]);

            // To name the cause, the app tries the same resolver over DoH, and repeats Android's own lookup of its name.
            const itsHosts = [...dotHostsOf(CLOUDFLARE), ...hostsOf(endpointOf(CLOUDFLARE, 'doh'))];
            const lookupsOfItsName = lab.network.revealing(inWireFormat(CLOUDFLARE.serverName));
            const elsewhere = lab.network.contacts.filter(({ host }) => !itsHosts.includes(host));
            expect(elsewhere).toEqual(kind === 'android' ? lookupsOfItsName : []);
        },
    );
});
