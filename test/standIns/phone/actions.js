import { nameKey } from '~/dns/resolver';

const refuse = message => ({ ok: false, message });
const reply = message => ({ ok: true, message });

function describe({ state, resolverName, errorCode }, wish) {
    return {
        connected: `Connected to ${resolverName} at the last check.`,
        applied: `${resolverName} is applied, but has not been checked.`,
        error: `DNS error with ${resolverName} (${errorCode}). Open Sotto for details.`,
        off: wish.enabled ? 'Protection is paused by your network rules.' : 'Protection is off.',
    }[state];
}

/** The automation actions, which run without the app. They pass the same table of cases as the Swift and the Kotlin. */
export function runAction({ memory, dns, container }, type, name) {
    const { plan, snapshot } = memory;
    if (!plan || (type === 'getStatus' && !snapshot)) return refuse('Open Sotto once to set it up.');
    if (type === 'getStatus') return reply(describe(snapshot, memory.wish));
    if (!dns.status().canWrite)
        return refuse('Sotto needs its one-time grant to change Private DNS. Open Sotto to set it up.');

    let change = { enabled: type === 'turnOn' };
    if (type === 'setResolver') {
        const named = plan.resolvers.find(({ key }) => key === nameKey(name));
        if (!named || named.error) return refuse(named?.error ?? 'Resolver not found');
        change = { resolverId: named.id };
    }

    const { enabled, resolverId } = { ...memory.wish, ...change };
    const resolver = plan.resolvers.find(({ id }) => resolverId === null || id === resolverId);
    if (enabled && !resolver?.config)
        return refuse('The chosen resolver is no longer available. Open Sotto to pick another.');
    try {
        dns.apply(resolver?.config ?? plan.resolvers[0].config, enabled ? plan.onRules : plan.offRules);
    } catch (failure) {
        return refuse(failure.message);
    }
    container.changeWish(change);

    const finish = (state, errorCode, message) => {
        container.writeSnapshot({ state, resolverName: resolver?.name ?? '', networkLabel: '', errorCode, checkedAt: null });
        return reply(message);
    };
    const { setup, selected } = dns.status();
    if (!enabled)
        return finish('off', null, `${change.resolverId ? `${resolver.name} is selected. ` : ''}Protection is off.`);
    if (setup === 'select' && !selected) {
        return finish('error', 'disabled_by_os', 'Saved, but not in use until you select Sotto in Settings.');
    }
    return finish('applied', null, `Protection is on with ${resolver.name}.`);
}
