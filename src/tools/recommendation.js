import { hasFilter } from '~/dns/resolver';

import { bestFirst } from './report/ranking';

/** Whether a user of one resolver would find the same kind of sites blocked by the other. */
export function keepsFilter(from, to) {
    if (!hasFilter(from)) return !hasFilter(to) || to.filtering === 'malware';
    // A filter that the user set up has lists of its own, which no other resolver shares.
    return from.isPreset && to.filtering === from.filtering;
}

/**
 * The resolvers that did better in a benchmark than the selected one, best first.
 *
 * @param {import('./report/result').Ranked[]} rows
 * @param {import('~/dns/resolver').Resolver[]} usable Those that this phone can apply.
 */
export function betterResolvers(rows, selected, usable) {
    const ids = bestFirst(rows).map(({ resolverId }) => resolverId);
    const better = ids.includes(selected.id) ? ids.slice(0, ids.indexOf(selected.id)) : ids;
    return better.flatMap(id => usable.find(resolver => resolver.id === id) ?? []);
}
