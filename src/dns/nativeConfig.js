import { endpointFor, nameKey, serverOf, unsupportedReason } from './resolver';
import { ruleHeadline } from './rules/wording';
import { nativeWording } from './status/nativeWording';

/**
 * @typedef {object} ListedResolver
 * @property {string} id
 * @property {string} name
 * @property {string} key The name as actions match it: trimmed, in Unicode NFC and in lower case.
 * @property {import('~/services/dnsApplier').Server | null} server Null when this phone cannot apply the resolver.
 * @property {string | null} error Why "Set resolver" refuses this name: it is ambiguous, or cannot be applied.
 *
 * @typedef {object} NativeConfig What the tile, the widgets and the actions pick from while the app is closed.
 * @property {2} version
 * @property {ListedResolver[]} resolvers The first is selected until the user selects another.
 * @property {string | null} automationToken What Android's automation receiver demands. Null switches the receiver off.
 * @property {import('./status/nativeWording').NativeWording | null} wording Null in a config migrated from format 1.
 */

/** @returns {NativeConfig} */
export function buildNativeConfig({ resolvers, settings, protocols, rules }) {
    const keys = resolvers.map(({ name }) => nameKey(name));
    const ambiguous = new Set(keys.filter((key, index) => keys.indexOf(key) < index));
    return {
        version: 2,
        resolvers: resolvers.map((resolver, index) => {
            const { id, name } = resolver;
            const key = keys[index];
            const unsupported = unsupportedReason(resolver, protocols);
            return {
                id,
                name,
                key,
                server: unsupported ? null : serverOf(endpointFor(resolver, settings, protocols)),
                error: ambiguous.has(key) ? `More than one resolver is named ${name}. Rename one in Sotto.` : unsupported,
            };
        }),
        automationToken: settings.automationToken,
        wording: nativeWording(ruleHeadline(rules)),
    };
}
