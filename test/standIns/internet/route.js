import { covers, firstLabel, isAddress } from './names';
import { RELAY_ADDRESS } from './networks';
import { providerAt, providerNamed } from './providers';

/**
 * @typedef {object} Identity What a server's certificate says.
 * @property {string[]} names
 * @property {'public' | 'inspector' | 'self'} issuer
 * @property {boolean} [expired]
 *
 * @typedef {object} Link Where packets to a peer end up.
 * @property {string} host
 * @property {'timeout' | 'refused' | null} errorCode Why no connection comes about.
 * @property {number} roundTripMs
 * @property {import('./providers').Provider} [provider]
 * @property {Identity} identity
 */

const ORDINARY_ROUND_TRIP_MS = 36;
const SLOW_ROUND_TRIP_MS = 1500;

function errorCodeOf({ host, address, port }, provider, traits) {
    const label = firstLabel(host);
    const dropped =
        label === 'silent' ||
        traits.blockedPorts.includes(port) ||
        traits.silenced.some(name => name === host || name === provider?.name) ||
        (traits.portal && ![53, 80, 443].includes(port)) ||
        (address.includes(':') && !traits.exit.ipv6) ||
        (host === 'cloudflare-dns.com' && port === 853);

    if (traits.type === 'none' || address === '0.0.0.0' || (label === 'ipv6' && !traits.exit.ipv6)) return 'refused';
    if (dropped) return 'timeout';
    return label === 'closed' ? 'refused' : null;
}

function ownIdentity(host, provider) {
    const label = firstLabel(host);
    if (provider) return { names: [...provider.hosts, ...provider.addresses], issuer: 'public' };
    if (label === 'wrong-name' || providerNamed(host)) return { names: ['other.example.net'], issuer: 'public' };
    return {
        names: isAddress(host) ? [host] : [host, `*.${host}`],
        issuer: label === 'self-signed' ? 'self' : 'public',
        expired: label === 'expired',
    };
}

function identityOf({ host, port }, provider, traits) {
    if (traits.portal) return { names: ['login.hotel.example'], issuer: 'self' };
    const identity = ownIdentity(host, provider);
    const reissued = identity.issuer === 'public' && traits.inspectedPorts.includes(port);
    return reissued ? { ...identity, issuer: 'inspector' } : identity;
}

/** The address decides who answers, whatever name the caller had in mind. */
function providerOf({ host, address }) {
    const named = providerNamed(host);
    return providerAt(address) ?? (address === RELAY_ADDRESS || named?.addresses.length === 0 ? named : undefined);
}

/**
 * @param {{ host: string, address: string, port: number }} peer
 * @returns {Link}
 */
export function route(peer, traits) {
    const provider = providerOf(peer);
    const ownMs = firstLabel(peer.host) === 'slow' ? SLOW_ROUND_TRIP_MS : ORDINARY_ROUND_TRIP_MS;
    return {
        ...peer,
        provider,
        errorCode: errorCodeOf(peer, provider, traits),
        roundTripMs: (provider?.roundTripMs ?? ownMs) + traits.delayMs,
        identity: identityOf(peer, provider, traits),
    };
}

/** Certificates are valid from 29 days ago until 60 days from now. */
const VALID_CLOCK_OFFSETS_MS = [-29, 60].map(days => days * 24 * 60 * 60 * 1000);

/** Whether the OS accepts a link's certificate. iOS trusts a root that the user installed; Android does not. */
export function judge({ host, identity }, { kind, clockOffsetMs }, traits) {
    const userRoot = identity.issuer === 'inspector' && traits.rootInstalled;
    const anchored = identity.issuer === 'public' || (userRoot && kind === 'iphone');
    const [earliest, latest] = VALID_CLOCK_OFFSETS_MS;
    const inDate = !identity.expired && clockOffsetMs() >= earliest && clockOffsetMs() <= latest;
    return { trusted: anchored && inDate && covers(identity.names, host), userRoot };
}

export function parseUrl(url) {
    const { protocol, hostname, port, pathname } = new URL(url);
    const secure = protocol === 'https:';
    return { secure, host: hostname.replace(/[[\]]/g, ''), port: Number(port) || (secure ? 443 : 80), path: pathname };
}
