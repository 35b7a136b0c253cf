import { decodeMessage, encodeQuery } from '~/dns/codec';
import { Failure } from '~/dns/failure';

import { chainOf } from './certificates';
import { createCheckNames } from './checkNames';
import { isAddress } from './names';
import { traitsOf } from './networks';
import { whoisServer } from './registries';
import { encryptedResolver, plainResolver } from './resolvers';
import { judge, parseUrl, route } from './route';
import { createSockets } from './sockets';
import { addressesIn, createSystemResolver } from './systemResolver';
import { serve } from './web';
import { framedServer, replyTo } from './wire';

const WHOIS_PORT = 43;
const HOUR_MS = 3_600_000;

const chains = new Map();

/** Encoding a chain is slow, and its dates need only be right to the hour. */
function cachedChainOf(identity) {
    const key = JSON.stringify([identity, Math.floor(Date.now() / HOUR_MS)]);
    if (!chains.has(key)) chains.set(key, chainOf(identity));
    return chains.get(key);
}

/**
 * A `Transport` whose far end is simulated. It opens no real socket.
 *
 * @param {object} options
 * @param {'iphone' | 'android'} options.kind
 * @param {() => string | Partial<import('./networks').Traits>} options.network
 * @param {(name: string) => import('~/services/dnsApplier').Server | null} options.systemResolver Where the OS would send
 *     this lookup now. Null means the network's plain DNS.
 * @param {(contact: { by: 'app' | 'system', host: string, port: number, readable: string | null }) => void}
 *     [options.onTraffic] `readable` is the name, URL or query that went in the clear, and null if nothing did.
 * @param {number} [options.latency] Scales every simulated delay, but not the caller's timeouts. With 0 there is none.
 * @param {() => number} [options.clockOffsetMs] How far the phone's clock is ahead.
 * @param {() => boolean} [options.allowsLocalNetwork] iOS's Local Network permission.
 * @returns {import('~/services/transport').Transport & { openSockets(): number }}
 */
export function createTransport({
    kind,
    network,
    systemResolver,
    onTraffic = () => {},
    latency = 1,
    clockOffsetMs = () => 0,
    allowsLocalNetwork = () => true,
}) {
    const phone = { kind, clockOffsetMs };
    const dialsHttps = kind === 'android';
    const traits = () => traitsOf(network());
    const checkNames = createCheckNames();
    const askSystem = createSystemResolver({ phone, traits, serverFor: systemResolver, checkNames, onTraffic });
    const sockets = createSockets(latency);
    const keptAlive = new Set();

    const report = ({ host, port }, readable = null) => onTraffic({ by: 'app', host, port, readable });

    async function lookUp(name, type, travel, roundTrips) {
        const lookup = askSystem(name.toLowerCase().replace(/\.$/, ''), type);
        await travel(lookup, roundTrips);
        if (!['NOERROR', 'NXDOMAIN'].includes(lookup.answer.rcode)) throw new Failure('refused');
        return lookup;
    }

    async function locate({ host, port, address: given }, travel, roundTrips) {
        const known = given ?? (isAddress(host) ? host : null);
        const address = known ?? addressesIn((await lookUp(host, 'A', travel, roundTrips)).answer)[0];
        if (!address) throw new Failure('refused');
        if (address.startsWith('192.168.') && !allowsLocalNetwork()) throw new Failure('local_network_denied');
        return route({ host, address, port }, traits());
    }

    function demandTrust(link) {
        if (!judge(link, phone, traits()).trusted) throw new Failure('tls');
    }

    const overheardResolver = link => (name, type) => {
        report(link, name);
        return plainResolver(checkNames, traits())(name, type);
    };

    function serverAt(link, tls) {
        if (tls) return framedServer(encryptedResolver(checkNames, link, 'dot'));
        if (link.port !== WHOIS_PORT) return framedServer(overheardResolver(link));
        const server = whoisServer(link.host);
        return bytes => {
            report(link, new TextDecoder().decode(bytes).trim());
            return server(bytes);
        };
    }

    async function request(options, travel) {
        const target = parseUrl(options.url);
        const address = target.secure && !dialsHttps ? undefined : options.address;
        // A second request to a server saves the time of the lookup and the handshakes, but fails wherever they would.
        // No connection outlives a change to the network.
        const connection = JSON.stringify([target.host, target.port, address, traits()]);
        const cold = !keptAlive.has(connection);

        const link = await locate({ ...target, address }, travel, cold ? 1 : 0);
        report(link, target.secure ? null : options.url);
        await travel(link, cold ? 3 : 1);
        if (target.secure) demandTrust(link);
        keptAlive.add(connection);

        const { status, headers, body } = serve({ ...options, ...target }, link, { traits: traits(), checkNames });
        const { maxBytes } = options;
        return { status, headers, body: body.slice(0, maxBytes), truncated: maxBytes > 0 && body.length > maxBytes };
    }

    async function connect({ tls, ...peer }, travel) {
        const link = await locate(peer, travel);
        report(link);
        await travel(link, tls ? 2 : 1);
        if (tls) demandTrust(link);
        return link;
    }

    async function exchange({ address, port, body }, travel) {
        const link = route({ host: address, address, port }, traits());
        const reply = replyTo(body, overheardResolver(link));
        await travel(link);
        return reply;
    }

    async function inspect(peer, travel) {
        const link = await locate(peer, travel);
        report(link);
        await travel(link, 2);
        return { chain: cachedChainOf(link.identity), ...judge(link, phone, traits()) };
    }

    async function systemLookup({ name, type }, travel) {
        const lookup = await lookUp(name, type, travel).catch(error => {
            // iOS reports a resolver that it cannot use as "no such record".
            if (kind === 'iphone' && (error.code === 'refused' || traits().failsAsEmpty)) return { answer: { answers: [] } };
            throw error;
        });
        const { answers } = decodeMessage(
            replyTo(encodeQuery({ id: 0, name, type }), () => ({ rcode: 'NOERROR', ...lookup.answer })),
        );
        const named = traits().namesTransport && (kind === 'android' || (type === 'A' && answers.length > 0));
        const used = lookup.encrypted ? 'encrypted' : 'plain';
        return { answers, transport: (lookup.cached && 'cached') || (named ? used : 'unknown') };
    }

    const limited = work => options => sockets.call(options, travel => work(options, travel));

    return {
        dialsHttps,
        request: limited(request),
        async connect(options) {
            const link = await limited(connect)(options);
            return sockets.openStream(() => route(link, traits()), serverAt(link, options.tls));
        },
        exchange: limited(exchange),
        inspect: limited(inspect),
        lookup: limited(systemLookup),
        openSockets: sockets.count,

        /** What would become of another app's lookup of an uncached name. It takes no time and leaves no trace. */
        lookupPath(name = 'my-bank.com') {
            const unseen = createSystemResolver({
                phone,
                traits,
                serverFor: systemResolver,
                checkNames,
                onTraffic: () => {},
            });
            const { errorCode, answer, encrypted } = unseen(name, 'A');
            if (errorCode || !['NOERROR', 'NXDOMAIN'].includes(answer.rcode)) return 'failed';
            return encrypted ? 'encrypted' : 'plain';
        },
    };
}
