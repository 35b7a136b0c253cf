/**
 * @typedef {object} Registration A value that the registry does not publish is null, or an empty list.
 * @property {string | null} registrar
 * @property {string | null} createdAt ISO 8601, with a time zone if it has a time.
 * @property {string | null} expiresAt
 * @property {string[]} status
 * @property {string[]} nameservers In lower case, without the final dot.
 */

// The registry's own date comes first, since the registrar's can differ from it.
const EXPIRY_EVENTS = ['expiration', 'record expires', 'registrar expiration'];

const listOf = value => (Array.isArray(value) ? value.filter(Boolean) : []);
const textsIn = values => values.filter(value => typeof value === 'string' && value.trim()).map(value => value.trim());

function findRegistrar(entities) {
    if (entities.length === 0) return undefined;
    return (
        entities.find(({ roles }) => listOf(roles).includes('registrar')) ??
        findRegistrar(entities.flatMap(entity => listOf(entity.entities)))
    );
}

function nameOf({ vcardArray, handle } = {}) {
    const property = key => listOf(vcardArray?.[1]).find(item => item[0] === key)?.[3];
    return textsIn([property('fn'), property('org'), handle].flat())[0] ?? null;
}

/** Registries keep UTC. A time that names no zone would otherwise be read in the phone's. */
const withTimeZone = date => date.replace(/^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)$/i, '$1T$2Z');

function dateOf(events, actions) {
    const matching = actions.flatMap(action =>
        events.filter(({ eventAction }) => String(eventAction).toLowerCase() === action),
    );
    const dates = textsIn(matching.map(({ eventDate }) => eventDate)).map(withTimeZone);
    return dates.find(date => !Number.isNaN(Date.parse(date))) ?? null;
}

/**
 * Reads an RDAP domain object (RFC 9083), in which any field can be missing.
 *
 * @returns {Registration}
 */
export function parseRdapDomain({ entities, events, status, nameservers }) {
    const hosts = textsIn(listOf(nameservers).map(({ ldhName }) => ldhName));
    return {
        registrar: nameOf(findRegistrar(listOf(entities))),
        createdAt: dateOf(listOf(events), ['registration']),
        expiresAt: dateOf(listOf(events), EXPIRY_EVENTS),
        status: textsIn(listOf(status)),
        nameservers: hosts.map(host => host.toLowerCase().replace(/\.$/, '')),
    };
}

/**
 * Reads IANA's bootstrap file (RFC 9224), and leaves out any entry that is malformed.
 *
 * @returns {Map<string, string[]>} From a domain's ending to the base URLs of its RDAP services.
 */
export function parseRdapDirectory(file) {
    const services = listOf(file?.services).map(service => listOf(service).map(list => textsIn(listOf(list))));
    const usable = services.filter(([, urls]) => urls?.length > 0);
    return new Map(usable.flatMap(([endings, urls]) => endings.map(ending => [ending, urls])));
}
