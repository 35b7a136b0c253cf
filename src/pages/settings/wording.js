import { endpointOf, FILTERING_NAMES, peerOf, unsupportedReason } from '~/dns/resolver';
import { MODE_WORDS } from '~/dns/rules/wording';
import { counted } from '~/tools/report/wording';

const MAX_NAMES_SHOWN = 3;

const quoted = name => `“${name}”`;

/** The first few resolvers' names, as a phrase. Undefined if there are none. */
export function listNames(resolvers) {
    const names = resolvers.slice(0, MAX_NAMES_SHOWN).map(({ name }) => quoted(name));
    if (resolvers.length > MAX_NAMES_SHOWN) names.push(`${resolvers.length - MAX_NAMES_SHOWN} more`);
    return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

export function describeRules({ ruleMode, includeSsids, excludeSsids }) {
    const parts = [MODE_WORDS[ruleMode].title];
    if (includeSsids.length > 0) parts.push(counted(includeSsids.length, 'included network'));
    if (excludeSsids.length > 0) parts.push(counted(excludeSsids.length, 'trusted network'));
    return parts.join(' · ');
}

export function describeExceptions({ exceptCarrier, exceptLocal, exceptedDomains }) {
    const parts = [];
    if (exceptCarrier) parts.push('Carrier services');
    if (exceptLocal) parts.push('Local names');
    if (exceptedDomains.length > 0) parts.push(counted(exceptedDomains.length, 'domain'));
    return parts.join(' · ') || 'None';
}

/** @param {import('~/dns/sharing/importResolvers').ImportedResolver} item */
export function describeImportedResolver({ outcome, resolver, sharedName, change }, protocols) {
    const lines = [peerOf(endpointOf(resolver)).host];
    if (resolver.name !== sharedName) {
        lines.push(
            outcome === 'add' ? `Renamed, because ${quoted(sharedName)} is taken.` : `Shared as ${quoted(sharedName)}.`,
        );
    }
    if (outcome === 'change' && change.filtering) lines.push(`New label: ${FILTERING_NAMES[change.filtering]}`);
    if (outcome === 'change' && change.bootstrapIps) lines.push(`New bootstrap IPs: ${change.bootstrapIps.join(', ')}`);

    const reason = outcome === 'add' && unsupportedReason(resolver, protocols);
    if (reason) lines.push(`You can test it, but not select it. ${reason}`);
    return lines.join('\n');
}

const newItems = (before, after) => after.slice(before.length);
const switchedTo = (before, on) => (on ? 'Turns on: the network sees these names' : 'Turns off');

const SETTING_WORDING = {
    ruleMode: {
        title: 'Where protection applies',
        detail: (before, after) => `${MODE_WORDS[after].title}, in place of ${quoted(MODE_WORDS[before].title)}`,
    },
    includeSsids: {
        title: 'Included networks',
        detail: (before, after) => newItems(before, after).map(quoted).join(', '),
    },
    excludeSsids: {
        title: 'Trusted networks',
        detail: (before, after) => `No protection on ${newItems(before, after).map(quoted).join(', ')}`,
    },
    exceptCarrier: { title: 'Exception for carrier services', detail: switchedTo },
    exceptLocal: { title: 'Exception for local names', detail: switchedTo },
    exceptedDomains: {
        title: 'Your own exceptions',
        detail: (before, after) => `The network sees ${newItems(before, after).join(', ')}`,
    },
};

/** @returns {{ title: string, detail: string, outcome: 'add' | 'change' }[]} A row for each setting that an import changes. */
export const describeImportedRules = (settings, changes) =>
    Object.entries(changes).map(([name, value]) => ({
        title: SETTING_WORDING[name].title,
        detail: SETTING_WORDING[name].detail(settings[name], value),
        outcome: Array.isArray(value) ? 'add' : 'change',
    }));
