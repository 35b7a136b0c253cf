import fc from 'fast-check';

import { RESOLVERS } from './oracle';

const rules = (ruleMode, includeSsids, excludeSsids) => ({ ruleMode, includeSsids, excludeSsids });

const RULES = [
    rules('always', [], []),
    rules('always', [], ['Home']),
    rules('wifi', [], []),
    rules('cellular', [], []),
    rules('ssids', ['Home'], []),
];

const NETWORKS = [
    ...['wifi', 'cellular', 'offline', 'portal', 'dot-blocked', 'hijacked', 'inspected', 'vpn'],
    { ssid: 'Home' },
    { ssid: 'Home', namesTransport: false },
    { ssid: 'Home', silenced: ['Cloudflare'] },
    { silenced: ['Cloudflare', 'Quad9'] },
    { vpn: true, namesTransport: false },
    { vpn: true, vpnDetected: false },
    { vpn: true, silenced: ['Cloudflare'] },
    { delayMs: 1200 },
    { unresolvedHosts: ['one.one.one.one'] },
];

/** Null is Automatic. */
const PRIVATE_DNS = [null, 'off', 'filter.example.net', ...Object.values(RESOLVERS).map(([host]) => host)];

const FILES = [
    'desired-state.json',
    'ownership.json',
    'config.json',
    'snapshot.json',
    'sotto/data',
    'sotto/lookup-evidence',
];

const oneOf = values => fc.constantFrom(...values);
const step = (name, weight, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });
const resolver = oneOf(Object.keys(RESOLVERS));

const steps = fc.oneof(
    step('tap', 8),
    step('doubleTap', 1),
    step('select', 3, resolver),
    step('protocol', 1, oneOf(['doh', 'dot'])),
    step('saveRules', 3, oneOf(RULES)),
    step('install', 1),
    step('remove', 1),
    step('pause', 2, oneOf(['timed', 'network', 'signIn'])),
    step('resume', 1),
    step('action', 4, oneOf(['turnOn', 'turnOff', 'setResolver', 'pause', 'pauseOnWifi']), resolver),
    step('network', 6, oneOf(NETWORKS)),
    step('location', 1, oneOf(['granted', 'denied', 'undetermined'])),
    step('permission', 1, oneOf(['granted', 'missing'])),
    step('clock', 1, oneOf(['1970-01-02', '2099-01-01', null])),
    step('changePrivateDns', 2, oneOf(PRIVATE_DNS)),
    step('fault', 2, oneOf(['disk-full', 'os-refuses', null])),
    step('failCall', 1, oneOf(['current', 'writeSnapshot', 'getItem'])),
    step('damage', 1, oneOf(FILES)),
    step('stopWatcher', 1),
    step('leave', 3, oneOf(['background', 'closeApp', 'forceStop', 'reboot'])),
    step('wait', 2, oneOf([10, 500, 3500])),
    step('look', 6),
);

/** A phone to start from, and what then happens to it. */
export const sequences = fc.record({
    privateDns: oneOf(PRIVATE_DNS),
    steps: fc.array(steps, { minLength: 3, maxLength: 18, size: 'max' }),
});
