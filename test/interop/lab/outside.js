import { createServer as createHttpServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { connect, createServer as createTcpServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createServer as createTlsServer } from 'node:tls';

import { PRESETS } from '~/dns/presets';
import { DEFAULT_PORTS, endpointOf } from '~/dns/resolver';

import { bareNxdomain } from '../../standIns/internet/filters';
import { serveRdap, whoisServer } from '../../standIns/internet/registries';
import { json, notFound } from '../../standIns/internet/responses';
import { framedServer, replyTo } from '../../standIns/internet/wire';
import { hostsOf } from './index';
import { LOOPBACK } from './loopback';
import { createSockets } from './transport/sockets';
import { APEX } from './zones';

const WEB = '192.0.2.80';
const PLACE = { country: 'Portugal', organization_name: 'Lab' };

/** By the name on the certificate. */
const PAGES = {
    'ipv4.geojs.io': { ip: '192.0.2.7', ...PLACE },
    'ipv6.geojs.io': { ip: '2001:db8::7', ...PLACE },
    '*.adguard-dns.com': { protocol: 'dot' },
    '*.verify.controld.com': { body: { protocol: 'dot' } },
    '*.test.nextdns.io': { status: 'unconfigured' },
};
const WEB_HOSTS = [...Object.keys(PAGES), 'www.iana.org', 'data.iana.org', 'rdap.verisign.com'];

/** From each name to its record, as every resolver gives it. */
const PUBLIC_RECORDS = {
    'example.com': `A ${WEB}`,
    'www.example.com': `A ${WEB}`,
    '*.root-servers.net': 'A 198.41.0.4',
    '*.test.nextdns.io': `A ${WEB}`,
    'nudity.testcategory.com': `A ${WEB}`,
    'doubleclick.net': `A ${WEB}`,
    'isitblocked.org': `A ${WEB}`,
};

/** The records in which one preset differs from the others. */
function ownRecords({ name }, protocol) {
    const cloudflare = { '*.is-cf.help.every1dns.net': `A ${WEB}`, [`*.is-${protocol}.help.every1dns.net`]: `A ${WEB}` };
    const adGuard = { '*.adguard-dns.com': `A ${WEB}`, 'doubleclick.net': 'A 0.0.0.0' };
    return {
        Cloudflare: cloudflare,
        'Cloudflare for Families': { ...cloudflare, 'nudity.testcategory.com': 'A 0.0.0.0' },
        'AdGuard DNS': adGuard,
        'AdGuard Family': adGuard,
        'Control D': { '*.verify.controld.com': `A ${WEB}` },
        Quad9: { 'proto.on.quad9.net': `TXT "${protocol}"` },
    }[name];
}

/** Gives one of a preset's endpoints an unbound of its own. `changes` replaces records, by name. */
export async function servePreset(lab, preset, protocol, changes = {}) {
    const endpoint = endpointOf(preset, protocol);
    const records = Object.entries({ ...PUBLIC_RECORDS, ...ownRecords(preset, protocol), ...changes });
    const zones = { '.': `${APEX}\n${records.map(([name, record]) => `${name}. 300 ${record}\n`).join('')}` };
    const identity = await lab.authority.issue(hostsOf(endpoint));
    const { ports } = await lab.startResolver({ identity, zones, path: endpoint.url && new URL(endpoint.url).pathname });
    lab.network.route(hostsOf(endpoint), DEFAULT_PORTS[protocol], ports[protocol]);
    if (preset.name === 'Quad9') {
        const createFilter = protocol === 'dot' ? quad9Filter : quad9FilterOverDoh;
        await lab.serve(hostsOf(endpoint), DEFAULT_PORTS[protocol], createFilter(identity, ports.plain));
    }
}

const answering = createResponder => socket => {
    const respond = createResponder(socket);
    socket.on('error', () => socket.destroy());
    socket.on('data', bytes => respond(bytes).forEach(piece => (piece ? socket.write(piece) : socket.end())));
};

/** unbound cannot send Quad9's NXDOMAIN, which has neither AA nor RA. This does, and passes every other query on. */
function quad9Filter(identity, unboundPort) {
    function createResponder(socket) {
        const block = framedServer(bareNxdomain('malware'));
        const unbound = connect(unboundPort, LOOPBACK).on('error', () => socket.destroy());
        unbound.pipe(socket).on('close', () => unbound.destroy());
        return bytes => {
            if (bytes.includes('isitblocked')) return block(bytes);
            unbound.write(bytes);
            return [];
        };
    }
    return createTlsServer(identity, answering(createResponder));
}

function quad9FilterOverDoh(identity, unboundPort) {
    const { exchange } = createSockets();
    return createSecureServer(identity, async (request, response) => {
        const query = await buffer(request);
        const reply = query.includes('isitblocked')
            ? replyTo(query, bareNxdomain('malware'))
            : await exchange(unboundPort, query);
        response.writeHead(200, { 'content-type': 'application/dns-message' }).end(reply);
    });
}

function servePage({ authority, url }, response) {
    const page = PAGES[authority] ?? PAGES[authority.replace(/^[^.]+/, '*')];
    const { status, body } = page ? json(page) : (serveRdap({ url: `https://${authority}${url}` }) ?? notFound());
    response.writeHead(status).end(body);
}

export const servePortalProbe = (lab, status) =>
    lab.serve(
        ['cp.cloudflare.com'],
        80,
        createHttpServer((_, response) => response.writeHead(status).end()),
    );

/** Puts into the lab everything that the contract suite asks about, behaving as its operator documents. */
export async function serveOutside(lab) {
    for (const preset of PRESETS) for (const protocol of ['doh', 'dot']) await servePreset(lab, preset, protocol);
    await lab.serve([WEB, ...WEB_HOSTS], 443, createSecureServer(await lab.authority.issue(WEB_HOSTS), servePage));
    await servePortalProbe(lab, 204);
    for (const host of ['whois.iana.org', 'whois.denic.de']) {
        await lab.serve([host], 43, createTcpServer(answering(() => whoisServer(host))));
    }
}
