import { buildNativeConfig } from '~/dns/nativeConfig';
import { PRESETS } from '~/dns/presets';
import { compileRules } from '~/dns/rules';

import { endProcess, write } from '../standIns/phone/device';

// The steps that scenarios are made of. Each is a function of `{ device, kind, call }`.

export const TOKEN = '00112233445566778899aabbccddeeff';

export const CLOUDFLARE = 'one.one.one.one';
export const FAMILIES = 'family.cloudflare-dns.com';
export const ADGUARD = 'dns.adguard-dns.com';
export const QUAD9 = 'dns.quad9.net';
export const KIDS = 'kids.example.net';
export const FOREIGN = 'filter.example.org';

export const CAFE = { id: '1', type: 'wifi', ssid: 'Cafe' };
export const HOME = { id: '2', type: 'wifi', ssid: 'Home' };
export const CELLULAR = { id: '3', type: 'cellular', ssid: null };
export const UNNAMED = { id: '4', type: 'wifi', ssid: null };

export const START = Date.parse('2027-03-01T12:00:00Z');
export const MINUTE = 60_000;
export const TRUST_HOME = { excludeSsids: ['Home'] };

const SETTINGS = { ruleMode: 'always', includeSsids: [], excludeSsids: [], presetProtocol: 'dot', automationToken: null };

export const custom = (id, name, fields) => ({
    id,
    name,
    protocol: 'dot',
    serverName: `${id}.example.net`,
    port: 853,
    bootstrapIps: ['192.0.2.53'],
    isPreset: false,
    ...fields,
});

const CUSTOM = [
    custom('kids', 'Kids'),
    custom('cafe', 'Café {time}'),
    custom('sigma', 'ΟΔΟΣ'),
    custom('twin-1', 'Twin'),
    custom('twin-2', 'twin'),
    custom('odd-port', 'Odd port', { port: 8853 }),
    custom('doh', 'Web', { protocol: 'doh', url: 'https://doh.example.net/Ab12/Kid%20Tablet?k=1' }),
];

function compile(kind, { resolvers = CUSTOM, ...changed } = {}) {
    const settings = { ...SETTINGS, ...changed };
    const rules = compileRules(settings);
    const protocols = kind === 'iphone' ? ['doh', 'dot'] : ['dot'];
    return { rules, config: buildNativeConfig({ resolvers: [...PRESETS, ...resolvers], settings, protocols, rules }) };
}

export const apply = change => phone => phone.call('apply', change);

/** The app starts, or saves these settings, and hands them to the phone. */
export const openApp = settings => phone => phone.call('apply', compile(phone.kind, settings));

export const select = name => phone => {
    const { id, server } = compile(phone.kind).config.resolvers.find(resolver => resolver.name === name);
    return phone.call('apply', { resolver: { id, name, server } });
};

export const turnOn = apply({ enabled: true });
export const turnOff = apply({ enabled: false });
export const install = apply({ install: true });
export const reconcile = apply({});
export const pause = choice => apply({ pause: choice });
export const remove = phone => phone.call('remove');
export const action =
    (type, name = null) =>
    phone =>
        phone.call('runAction', type, name);
export const broadcast = (type, token) => phone => phone.call('receiveBroadcast', type, null, token);

/** The app reports a check of the phone as it is now, or of the `basis` given. */
export const checked =
    fields =>
    ({ device, call }) =>
        call('writeSnapshot', {
            basis: call('status').basis,
            cause: 'connected',
            state: 'connected',
            errorCode: null,
            tone: 'good',
            headline: 'Connected',
            summary: 'All is well.',
            resolverInUse: 'Cloudflare',
            networkLabel: 'Wi-Fi',
            checkedAt: new Date(device.now).toISOString(),
            ...fields,
        });

export const dropCheck = phone => phone.call('writeSnapshot', null);

/** Changes the device without Sotto hearing of it. */
export const set = fields => phone => void Object.assign(phone.device, fields);

export const setFile = (name, text) => phone => void (phone.device.files[name] = text);

export const join =
    (...links) =>
    ({ device, call }) => {
        device.links = links;
        if (device.watcherRunning) call('observe');
    };

export const changeInSettings =
    setting =>
    ({ device, call }) => {
        device.setting = setting;
        call('observe');
    };

export const wait =
    ms =>
    ({ device, call }) => {
        device.now += ms;
        if (device.wakeAt !== null && device.wakeAt <= device.now) call('observe');
    };

export const stopWatcher = ({ device, call }) => {
    device.watcherRunning = false;
    call('observe');
};

export const kill = phone => void endProcess(phone.device);

export function reboot({ device, call }) {
    endProcess(device).bootId++;
    call('apply', {});
}

/** Runs a step, as if the process had died after this many of its writes. Returns how many it would have made. */
export const cutShort = (step, count) => phone => {
    const { device } = phone;
    const before = structuredClone(device);
    step(phone);
    const { writes } = device;
    endProcess(Object.assign(device, before));
    writes.slice(0, count).forEach(entry => write(device, entry));
    return writes.length;
};
