import { endpointFor, nameKey, serverOf, unsupportedReason } from './resolver';
import { compileRules } from './rules';

/**
 * Decides beforehand all that the tile and the actions may be asked while the app is closed.
 *
 * @returns {import('~/services/sharedContainer').Plan}
 */
export function buildPlan({ resolvers, settings, protocols, locationDenied }) {
    const keys = resolvers.map(({ name }) => nameKey(name));
    const shared = new Set(keys.filter((key, index) => keys.indexOf(key) < index));
    return {
        version: 1,
        onRules: compileRules({ ...settings, enabled: true }, { locationDenied }),
        offRules: compileRules({ ...settings, enabled: false }),
        resolvers: resolvers.map((resolver, index) => {
            const { id, name } = resolver;
            const key = keys[index];
            const unsupported = unsupportedReason(resolver, protocols);
            return {
                id,
                name,
                key,
                config: unsupported ? null : serverOf(endpointFor(resolver, settings, protocols)),
                error: shared.has(key) ? `More than one resolver is named ${name}. Rename one in Sotto.` : unsupported,
            };
        }),
        automationToken: settings.automationToken,
    };
}
