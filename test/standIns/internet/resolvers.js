import { firstLabel, hashOf } from './names';
import { RELAY_ADDRESS } from './networks';
import { isMistypedProvider, providerNamed } from './providers';
import { found, lookUp, noSuchName, record } from './zones';

// A resolver is `(name, type) => Answer`.

function providerAddresses(name, type) {
    if (isMistypedProvider(name)) return noSuchName(name);
    const addresses = providerNamed(name)?.addresses.filter(address => type === (address.includes(':') ? 'AAAA' : 'A'));
    return addresses?.length > 0 ? found(...addresses.map(address => record(name, type, address))) : undefined;
}

function resolverOf(checkNames, { operator, filters = [], profile }, protocol) {
    return (name, type) =>
        checkNames.answer(name, type, { operator, protocol, profile }) ??
        filters.map(filter => filter(name, type)).find(Boolean) ??
        providerAddresses(name, type) ??
        lookUp(name, type);
}

/** The resolver at the far end of a DoH or DoT connection. One that belongs to no known provider filters nothing. */
export function encryptedResolver(checkNames, { host, path = '', provider = {} }, protocol) {
    if (firstLabel(host) === 'refusing') return () => ({ rcode: 'REFUSED', answers: [], ede: 18, recursive: false });
    if (provider.addresses?.length !== 0) return resolverOf(checkNames, provider, protocol);

    // A hosted filter answers without a known profile too, and then filters nothing.
    const id = provider.hosts.includes(host) ? path.replace('/dns-query', '').split('/')[1] : firstLabel(host);
    const profile = id && id !== 'deleted' ? `fp${hashOf(id)}` : undefined;
    return resolverOf(checkNames, { ...provider, profile, filters: profile ? provider.filters : [] }, protocol);
}

/** The one device that only the network's own resolver knows. */
function localDevice(name, type) {
    if (name === 'nas.lan' && type === 'A') return found(record(name, type, '192.168.1.20', 60));
    return name === '20.1.168.192.in-addr.arpa' && type === 'PTR' ? found(record(name, type, 'nas.lan', 60)) : undefined;
}

/** The network's own resolver, with whatever tampering the network goes in for. */
export function plainResolver(checkNames, { forgesAnswers, rewritesNxdomain, unresolvedHosts }) {
    const honest = resolverOf(checkNames, {}, 'udp');
    return (name, type) => {
        const answer = localDevice(name, type) ?? honest(name, type);
        if (unresolvedHosts.includes(name)) return { rcode: 'NXDOMAIN', answers: [] };
        const tampers = type === 'A' && (answer.rcode === 'NXDOMAIN' ? rewritesNxdomain : forgesAnswers);
        return tampers ? found(record(name, 'A', RELAY_ADDRESS, 30)) : answer;
    };
}
