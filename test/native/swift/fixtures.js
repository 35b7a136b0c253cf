import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { nameKey } from '~/dns/resolver';
import { dnsApplier } from '~/services/dnsApplier';

import { phone } from './phone';

export const ON = [{ action: 'connect', interface: 'any' }];
export const OFF = [{ action: 'disconnect', interface: 'any' }];
export const trusting = (...ssids) => [{ action: 'disconnect', interface: 'wifi', ssids }, ...ON];

export const dohResolver = (name, path = name) => ({
    id: `id of ${name}`,
    name,
    server: { protocol: 'doh', url: `https://dns.example.net/${path}`, bootstrapIps: ['192.0.2.53'] },
});

export const KIDS = dohResolver('Kids');

export const configOf = (...resolvers) => ({
    version: 2,
    resolvers: resolvers.map(resolver => ({ ...resolver, key: nameKey(resolver.name), error: null })),
    automationToken: null,
    wording: null,
});

export const osError = (code, domain = 'NEConfigurationErrorDomain') => ({ domain, code });

export const turnOn = (resolver = KIDS, rules = ON) =>
    dnsApplier.apply(resolver, rules, { enabled: true, config: configOf(resolver) });

export const change = options => dnsApplier.apply(null, null, options);

export const runAction = (type, name = '') => phone.read('runAction', type, name);

export const pathOf = name => join(phone.shared, name);

export const readJson = name => JSON.parse(readFileSync(pathOf(name), 'utf8'));

/** A file whose text is null is left out. */
export function writeFiles(files) {
    mkdirSync(phone.shared, { recursive: true });
    for (const [name, text] of Object.entries(files)) {
        if (text !== null) writeFileSync(pathOf(name), text);
    }
}
