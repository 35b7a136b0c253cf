const NEGATIVE_TTL_SECONDS = 300;
const ROOT_SERVER_TTL_SECONDS = 3_600_000;

function lifetimeMs(name, { answers }) {
    if (answers.length === 0) return NEGATIVE_TTL_SECONDS * 1000;
    return (
        1000 * (name.endsWith('.root-servers.net') ? ROOT_SERVER_TTL_SECONDS : Math.min(...answers.map(({ ttl }) => ttl)))
    );
}

/**
 * An iPhone's lookup cache, which no app can bypass. It honours TTLs, and keeps no failure.
 *
 * @param {() => string | null} scope The cache is emptied when this changes, unless it is null.
 */
export function withCache(ask, scope) {
    const entries = new Map();
    let lastScope;

    return (name, type) => {
        if ((scope() ?? lastScope) !== lastScope) entries.clear();
        lastScope = scope() ?? lastScope;

        const key = `${name} ${type}`;
        const entry = entries.get(key);
        if (entry && Date.now() < entry.until) return { ...entry.lookup, roundTripMs: 0, cached: true };

        const lookup = ask(name, type);
        if (!lookup.errorCode && ['NOERROR', 'NXDOMAIN'].includes(lookup.answer.rcode)) {
            entries.set(key, { lookup, until: Date.now() + lifetimeMs(name, lookup.answer) });
        }
        return lookup;
    };
}
