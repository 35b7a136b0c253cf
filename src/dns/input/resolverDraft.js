import { dequal } from 'dequal';

import { createNamer } from '../naming';
import { PRESETS } from '../presets';
import { hostedFilterOf } from '../providers';
import { addressOf, DEFAULT_PORTS, endpointOf, nameKey, peerOf } from '../resolver';
import { EnteredResolverName, validate } from '../schema';
import { addressKey, formatAddress, parseResolverAddress, withBootstrapIps } from './address';
import { isPrivateIp, parseIp, parseIpList, splitPort } from './ip';
import { unwrap } from './pasted';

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

/** The fields of a draft that hold this endpoint. */
export const endpointFields = endpoint => ({
    protocol: endpoint.protocol,
    address: formatAddress(endpoint),
    bootstrap: endpoint.bootstrapIps.join(', '),
});

/** @returns {ResolverDraft} */
export function draftOf(resolver) {
    const { id, name, filtering, synced } = resolver;
    return { id, name, ...endpointFields(resolver), filtering, synced };
}

/** The protocol that an address calls for, if it is clear yet. A lone word is not: it may be the start of "https". */
export function protocolOf(address) {
    const { protocol, serverName } = parseResolverAddress(address);
    return protocol === 'dot' && !serverName.includes('.') ? undefined : protocol;
}

/** The service's name, changed if need be so that no other resolver has it. */
function unusedName(service, resolvers) {
    const base = PRESETS.some(preset => preset.name === service.name) ? `My ${service.name}` : service.name;
    return createNamer(resolvers)(base);
}

/** The name and the filtering that an address suggests. */
function suggestionsFor(address, resolvers) {
    const endpoint = parseResolverAddress(address);
    const hosted = endpoint.error ? null : hostedFilterOf(addressOf(endpoint));
    if (!hosted) return { name: '', filtering: 'none' };
    const { service, profileId } = hosted;
    return { name: unusedName(service, resolvers), filtering: service.publicProfiles?.get(profileId) ?? 'none' };
}

/**
 * The draft with this address, and the protocol that the address calls for. A new resolver also takes the name and the
 * filtering that the address suggests, unless the user has chosen their own.
 *
 * @returns {ResolverDraft}
 */
export function withAddress(draft, address, resolvers) {
    const changed = { ...draft, address, protocol: protocolOf(address) ?? draft.protocol };
    if (draft.id) return changed;

    const before = suggestionsFor(draft.address, resolvers);
    const after = suggestionsFor(address, resolvers);
    if (draft.name === '' || draft.name === before.name) changed.name = after.name;
    if (draft.filtering === before.filtering) changed.filtering = after.filtering;
    return changed;
}

/** The draft with this protocol. A hosted filter's address is rewritten for it. */
export function withProtocol(draft, protocol) {
    const { endpoint } = readEndpoint(draft);
    const derived = endpoint && protocol !== draft.protocol ? endpointOf(endpoint, protocol) : null;
    return derived?.protocol === protocol ? { ...draft, ...endpointFields(derived) } : { ...draft, protocol };
}

/** A DoH server's host as a DoT endpoint, which may or may not answer. Null if the host is an IP address. */
export function hostOverDot(endpoint) {
    const { host } = peerOf(endpoint);
    if (parseIp(host)) return null;
    return { protocol: 'dot', serverName: host, port: DEFAULT_PORTS.dot, bootstrapIps: endpoint.bootstrapIps };
}

/** Whether the draft leads to a server on the local network. Its address need not be one that Sotto can use. */
export function isLocalServer(draft) {
    const [, authority] = /^(?:\w+:\/\/)?([^/#\s]*)/.exec(unwrap(draft.address));
    const host = parseIp(splitPort(authority).host);
    const ips = host ? [host] : (readEndpoint(draft).endpoint?.bootstrapIps ?? []);
    return ips.length > 0 && ips.every(isPrivateIp);
}

/**
 * The part of a draft that Test needs.
 *
 * @returns {{ endpoint?: import('../resolver').Endpoint, errors?: DraftErrors }} One or the other.
 */
export function readEndpoint({ protocol, address, bootstrap }) {
    const parsed = parseResolverAddress(address);
    const { addresses = [], stray } = parseIpList(bootstrap);
    const endpoint = parsed.error ? null : withBootstrapIps(parsed, addresses);
    const errors = {
        address: parsed.protocol === protocol ? undefined : (parsed.error ?? WRONG_PROTOCOL[parsed.protocol]),
        bootstrap: stray ? `“${stray.slice(0, LONGEST_IP)}” is not an IPv4 or IPv6 address.` : endpoint?.error,
    };
    return errors.address || errors.bootstrap ? { errors } : { endpoint };
}

function readNameChange(draft, original, others) {
    const { value: name, error } = validate(EnteredResolverName, draft.name);
    if (error) return { errors: { name: error } };
    if (name === original?.name) return {};
    const twin = others.find(other => nameKey(other.name) === nameKey(name));
    if (twin) return { errors: { name: `There is already a resolver named ${twin.name}. Choose another name.` } };
    return { fields: { name } };
}

function readEndpointChange(draft, original, others) {
    if (['protocol', 'address', 'bootstrap'].every(field => draft[field] === original?.[field])) return {};
    const { endpoint, errors } = readEndpoint(draft);
    if (errors) return { errors };
    if (original && dequal(endpoint, readEndpoint(original).endpoint)) return {};
    if (formatAddress(endpoint) === original?.address) return { fields: endpoint };

    const key = addressKey(endpoint);
    const twin = others.find(other => addressKey(endpointOf(other, endpoint.protocol)) === key);
    if (twin) return { errors: { address: `${twin.name} already uses this address. Select it in the list instead.` } };
    return { fields: endpoint };
}

/**
 * Reads what the user changed, and checks only that. A resolver that came by sync with another's name or address can
 * therefore still be edited, and a change that another device made while the form was open is not undone.
 *
 * @param {ResolverDraft} draft
 * @param {import('../resolver').Resolver[]} resolvers All that there are, presets included.
 * @param {ResolverDraft} [original] The draft as the form opened. Without it, every field is read, as a new resolver.
 * @returns {{ fields?: object, errors?: DraftErrors }} What to give `saveResolver`, or what to correct.
 */
export function readResolver(draft, resolvers, original) {
    const others = resolvers.filter(({ id }) => id !== original?.id);
    const name = readNameChange(draft, original, others);
    const endpoint = readEndpointChange(draft, original, others);
    if (name.errors || endpoint.errors) return { errors: { ...name.errors, ...endpoint.errors } };

    const fields = { ...(original && { id: original.id }), ...name.fields, ...endpoint.fields };
    if (draft.filtering !== original?.filtering) fields.filtering = draft.filtering;
    if (draft.synced !== original?.synced) fields.synced = draft.synced;
    return { fields };
}
