import * as v from 'valibot';

import { isUnder } from '../domains';
import { parseWebHost } from '../input/hostname';
import { isPublicSuffix } from '../rules/publicSuffix';
import { CHECK_NAMES } from '../status/systemLookup';
import { Protocol, WholeText } from './resolver';

export const MAX_WIFI_NAMES = 100;
const MAX_WIFI_NAME_BYTES = 32;
export const MAX_EXCEPTED_DOMAINS = 100;

/** What Android reports, and shows in places, when it withholds a name. */
const ANDROID_NO_NAME = '<unknown ssid>';

const noRepeats = v.checkItems(
    (item, index, list) => list.indexOf(item) === index,
    ({ input }) => `“${input}” is already on this list.`,
);

/** Exactly as the OS matches it: case, spaces and commas count. */
const WifiName = v.pipe(
    WholeText,
    v.check(name => name.trim() !== '' && name !== ANDROID_NO_NAME, 'Enter the name of a Wi-Fi network.'),
    v.maxBytes(
        MAX_WIFI_NAME_BYTES,
        `A Wi-Fi name is ${MAX_WIFI_NAME_BYTES} bytes at most. An accent or an emoji takes several.`,
    ),
);

export const WifiNames = v.pipe(
    v.array(WifiName),
    v.maxLength(MAX_WIFI_NAMES, `A list holds ${MAX_WIFI_NAMES} names at most. Remove one to add another.`),
    noRepeats,
);

/** In lower-case ASCII, as `parseWebHost(text)` gives it. */
export const ExceptedDomain = v.pipe(
    v.string(),
    v.check(domain => parseWebHost(domain) === domain, 'Enter a domain, such as example.org.'),
    v.check(
        domain => !isPublicSuffix(domain),
        ({ input }) => `“${input}” would expose every site that ends in it. Enter one site’s domain.`,
    ),
    v.check(
        domain => !CHECK_NAMES.some(name => isUnder(name, domain)),
        ({ input }) => `“${input}” cannot be excepted, because Sotto uses it to check that lookups are encrypted.`,
    ),
);

export const ExceptedDomains = v.pipe(
    v.array(ExceptedDomain),
    v.maxLength(MAX_EXCEPTED_DOMAINS, `You can add ${MAX_EXCEPTED_DOMAINS} exceptions at most. Remove one to add another.`),
    noRepeats,
);

export const RuleMode = v.picklist(['always', 'wifi', 'cellular', 'ssids']);

/** Every setting, with the default that it takes when it is missing. */
export const Settings = v.object({
    onboarded: v.optional(v.boolean(), false),
    ruleMode: v.optional(RuleMode, 'always'),
    includeSsids: v.optional(WifiNames, []),
    excludeSsids: v.optional(WifiNames, []),
    exceptCarrier: v.optional(v.boolean(), true),
    exceptLocal: v.optional(v.boolean(), false),
    exceptedDomains: v.optional(ExceptedDomains, []),
    /** Android has been asked for notifications and the battery exemption, which happens once. */
    watcherPermissionsAsked: v.optional(v.boolean(), false),
    presetProtocol: v.optional(Protocol, 'doh'),
    /** By resolver id. */
    protocolChoices: v.optional(v.record(v.string(), Protocol), {}),
    /** By resolver id. */
    benchmarkTicks: v.optional(v.record(v.string(), v.boolean()), {}),
    syncEnabled: v.optional(v.boolean(), false),
    automationToken: v.nullish(v.pipe(v.string(), v.regex(/^[\da-f]{32}$/)), null),
});

export const DEFAULT_SETTINGS = v.getDefaults(Settings);

/** Why these rules would protect nowhere, or undefined if they protect somewhere. */
export function ruleModeError({ ruleMode, includeSsids, excludeSsids }) {
    if (ruleMode !== 'ssids') return undefined;
    if (includeSsids.length === 0) return 'Add at least one Wi-Fi network, or choose another mode.';
    if (includeSsids.every(name => excludeSsids.includes(name))) {
        return 'Every network here is also trusted, so protection would never apply. Add another, or stop trusting one.';
    }
}
