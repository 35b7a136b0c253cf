const TITLES = {
    changed_outside: name => `Private DNS was changed to ${name}`,
    finish_in_settings: name => `This phone still uses ${name}`,
};

/**
 * A banner's words for the resolver that the phone is set to, and for what switching to `resolver` would do to it.
 *
 * @param {import('~/services/dnsApplier').DnsStatus} os Its `inUse` must not be null.
 */
export function describeInUse({ cause, inUse }, resolver) {
    const title = TITLES[cause]?.(inUse.name) ?? `This phone uses ${inUse.name}`;
    if (inUse.id === resolver.id) return { tone: 'neutral', title, message: 'It stays in use unless you choose another.' };

    const replaces = `Switching to ${resolver.name} replaces it, along with any filtering that it does.`;
    const mayBeMistyped = inUse.id === null && ['needs_setup', 'changed_outside'].includes(cause);
    const message = mayBeMistyped ? `If you have just typed that name, check its spelling. ${replaces}` : replaces;
    return { tone: 'warning', title, message };
}
