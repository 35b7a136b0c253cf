import * as v from 'valibot';

import { parseHostname } from '../input/hostname';
import { parseIp } from '../input/ip';
import { escapePath, visibleText } from '../input/pasted';
import { PRESETS } from '../presets';

export const MAX_RESOLVERS = 200;
export const MAX_NAME_LENGTH = 40;
export const MAX_BOOTSTRAP_IPS = 8;

export const TOO_MANY_RESOLVERS = `Sotto holds ${MAX_RESOLVERS} custom resolvers at most. Delete one to add another.`;

const isIp = text => parseIp(text) === text;
const isHostname = text => parseHostname(text) === text;

/** ISO 8601 in UTC with milliseconds, so that text order is time order. */
export const Timestamp = v.pipe(
    v.string(),
    v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/),
    v.check(text => !Number.isNaN(Date.parse(text))),
);

export const CustomResolverId = v.pipe(
    v.string(),
    v.regex(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/),
    v.notValues(PRESETS.map(({ id }) => id)),
);

/** Text with half an emoji in it cannot cross to Swift, whose JSON decoder rejects all that comes with it. */
export const WholeText = v.pipe(
    v.string(),
    v.check(text => !/\p{Cs}/u.test(text), 'That has a broken character. Type it again.'),
);

export const ResolverName = v.pipe(
    WholeText,
    v.check(name => name.trim() !== '', 'Give this resolver a name.'),
    v.check(name => [...name].length <= MAX_NAME_LENGTH, `A name can be ${MAX_NAME_LENGTH} characters at most.`),
);

/** A name as it is typed or pasted. Its output is a `ResolverName`. */
export const EnteredResolverName = v.pipe(
    v.string(),
    v.transform(text => visibleText(text).normalize('NFC').replace(/\s+/g, ' ')),
    ResolverName,
);

export const Protocol = v.picklist(['doh', 'dot']);

export const Filtering = v.picklist(['none', 'malware', 'ads', 'family']);

export const Port = v.message(
    v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65535)),
    'The port is out of range. Use 1 to 65535.',
);

const ServerName = v.pipe(v.string(), v.check(isHostname, 'That is not a valid hostname.'));

function isDohUrl(url) {
    const match = /^https:\/\/(?:\[([^\]]+)\]|([^:/]+))(?::(\d+))?(\/.*)$/.exec(url);
    if (!match) return false;
    const [, ipv6, host, port = 443, path] = match;
    const validHost = ipv6 ? isIp(ipv6) : isIp(host) || isHostname(host);
    return validHost && v.is(Port, Number(port)) && /^[!-~]+$/.test(path) && escapePath(path) === path;
}

/**
 * Checks the URL's form only. `parseResolverAddress` is stricter, and may become more so, which must never cost a user a
 * resolver that is already saved.
 */
export const DohUrl = v.pipe(
    v.string(),
    v.maxLength(2048, 'An address can be 2,048 characters at most.'),
    v.check(isDohUrl, 'A DoH URL must use https, and have a host and a path.'),
);

export const BootstrapIp = v.pipe(v.string(), v.check(isIp, 'That is not an IPv4 or IPv6 address.'));

export const BootstrapIps = v.pipe(
    v.array(BootstrapIp),
    v.maxLength(MAX_BOOTSTRAP_IPS, `Enter ${MAX_BOOTSTRAP_IPS} bootstrap IPs at most.`),
);

/** An object that has these entries and an endpoint. Its output has no other keys. */
const withEndpoint = entries =>
    v.variant('protocol', [
        v.object({ protocol: v.literal('doh'), url: DohUrl, bootstrapIps: BootstrapIps, ...entries }),
        v.object({ protocol: v.literal('dot'), serverName: ServerName, port: Port, bootstrapIps: BootstrapIps, ...entries }),
    ]);

const description = { name: ResolverName, filtering: Filtering };

export const Endpoint = withEndpoint({});

/** What a shared set-up says about a resolver. */
export const SharedResolver = withEndpoint(description);

/** What the resolver form saves. */
export const ResolverFields = withEndpoint({ ...description, synced: v.boolean() });

/** What a cloud record says about a resolver. */
export const Profile = withEndpoint({ ...description, createdAt: Timestamp });

/** What another device did to a resolver. */
export const Elsewhere = v.picklist(['deleted', 'withdrawn', 'readdressed', 'unusable']);

/** A custom resolver in the store and in storage. */
export const StoredResolver = withEndpoint({
    ...description,
    id: CustomResolverId,
    isPreset: v.literal(false),
    synced: v.boolean(),
    /** The id of its sync record, where that is not its own id. */
    cloudId: v.exactOptional(CustomResolverId),
    elsewhere: v.exactOptional(Elsewhere),
    /** Its name before sync merged it with the same resolver from another device, until the user has seen the new one. */
    formerName: v.exactOptional(ResolverName),
    createdAt: Timestamp,
    updatedAt: Timestamp,
});
