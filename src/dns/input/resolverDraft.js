import { endpointOf, nameKey } from '../resolver';
import { formatAddress, parseResolverAddress, withBootstrapIps } from './address';
import { parseIpList } from './ip';
import { visibleText } from './pasted';

/**
 * @typedef {object} ResolverDraft A custom resolver as its form holds it.
 * @property {string} [id] Absent for a new one.
 * @property {string} name
 * @property {'doh' | 'dot'} protocol
 * @property {string} address
 * @property {string} bootstrap
 * @property {import('../resolver').Resolver['filtering']} filtering
 * @property {boolean} synced
 *
 * @typedef {{ name?: string, address?: string, bootstrap?: string }} DraftErrors
 */

const MAX_RESOLVERS = 200;
const MAX_NAME_LENGTH = 40;
const MAX_BOOTSTRAP_IPS = 8;
const LONGEST_IP = 45;

/** By the protocol that the address turned out to have. */
const WRONG_PROTOCOL = {
    doh: 'This is a DoH URL. Choose DoH, or enter the provider’s DoT name.',
    dot: 'This is a DoT name. Choose DoT, or enter a URL that starts with https://.',
};

/** @returns {ResolverDraft} */
export const blankDraft = ({ protocol, synced }) => ({
    name: '',
    protocol,
    address: '',
    bootstrap: '',
    filtering: 'none',
    synced,
});

/** @returns {ResolverDraft} */
export function draftOf(resolver) {
    const { id, name, protocol, bootstrapIps, filtering, synced } = resolver;
    return { id, name, protocol, address: formatAddress(resolver), bootstrap: bootstrapIps.join(', '), filtering, synced };
}

/** The protocol that an address calls for, if it is clear yet. A lone word is not: it may be the start of "https". */
export function protocolOf(address) {
    const { protocol, serverName } = parseResolverAddress(address);
    return protocol === 'dot' && !serverName.includes('.') ? undefined : protocol;
}

/** Why no resolver can join these custom ones, or null if one can. */
export function limitReachedReason(custom) {
    const full = custom.length >= MAX_RESOLVERS;
    return full ? `Sotto holds ${MAX_RESOLVERS} custom resolvers at most. Delete one to add another.` : null;
}

function bootstrapError(stray, ips) {
    if (stray) return `“${stray.slice(0, LONGEST_IP)}” is not an IPv4 or IPv6 address.`;
    if (ips.length > MAX_BOOTSTRAP_IPS) return `Enter ${MAX_BOOTSTRAP_IPS} bootstrap IPs at most.`;
}

/**
 * The part of a draft that Test needs.
 *
 * @returns {{ endpoint?: import('../resolver').Endpoint, errors?: DraftErrors }} One or the other.
 */
export function readEndpoint({ protocol, address, bootstrap }) {
    const parsed = parseResolverAddress(address);
    const { ips = [], stray } = parseIpList(bootstrap);
    const endpoint = parsed.error ? null : withBootstrapIps(parsed, ips);
    const errors = {
        address: parsed.protocol === protocol ? undefined : (parsed.error ?? WRONG_PROTOCOL[parsed.protocol]),
        bootstrap: bootstrapError(stray, endpoint?.bootstrapIps ?? ips),
    };
    return errors.address || errors.bootstrap ? { errors } : { endpoint };
}

/** Sync keeps duplicates, so a resolver may keep a name or address that it has already. Otherwise neither could be edited. */
function rivalOf({ id }, resolvers, isSame) {
    const same = resolvers.filter(isSame);
    return same.some(resolver => resolver.id === id) ? undefined : same[0];
}

function nameError(name, draft, resolvers) {
    if (name === '') return 'Give this resolver a name.';
    if ([...name].length > MAX_NAME_LENGTH) return `A name can be ${MAX_NAME_LENGTH} characters at most.`;
    const rival = rivalOf(draft, resolvers, resolver => nameKey(resolver.name) === nameKey(name));
    return rival && `There is already a resolver named ${rival.name}. Choose another name.`;
}

/** Spells every escape one way, since `%7e`, `%7E` and `~` are the same to a server (RFC 3986, section 6.2.2). */
const addressKey = endpoint =>
    formatAddress(endpoint).replace(/%([0-9a-f]{2})/gi, (escaped, hex) => {
        const character = String.fromCharCode(parseInt(hex, 16));
        return /[\w.~-]/.test(character) ? character : escaped.toUpperCase();
    });

function duplicateError(endpoint, draft, resolvers) {
    const key = addressKey(endpoint);
    const rival = rivalOf(draft, resolvers, resolver => addressKey(endpointOf(resolver, endpoint.protocol)) === key);
    return rival && `${rival.name} already uses this address. Select it in the list instead.`;
}

/**
 * @param {ResolverDraft} draft
 * @param {import('../resolver').Resolver[]} resolvers All that there are, presets included.
 * @returns {{ fields?: object, errors?: DraftErrors }} What to save, or what to correct.
 */
export function readResolver(draft, resolvers) {
    const name = visibleText(draft.name).normalize('NFC').replace(/\s+/g, ' ');
    const { endpoint, errors: endpointErrors } = readEndpoint(draft);
    const errors = {
        name: nameError(name, draft, resolvers),
        ...(endpointErrors ?? { address: duplicateError(endpoint, draft, resolvers) }),
    };
    if (Object.values(errors).some(Boolean)) return { errors };

    const { id, filtering, synced } = draft;
    return { fields: { ...(id && { id }), name, ...endpoint, filtering, synced } };
}
