import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PRESETS } from '~/dns/presets';
import { endpointOf, peerOf } from '~/dns/resolver';

import { createAuthority } from './authority';
import { kdig, optionsFor } from './kdig';
import { listen } from './loopback';
import { createNetwork } from './network';
import { NETWORK_DNS, startSystemResolver } from './stubby';
import { createNodeTransport } from './transport';
import { startUnbound } from './unbound';

export { CLOSED } from './network';
export { NETWORK_DNS };

/** Every name and address at which an endpoint may be dialled. */
export const hostsOf = endpoint => [peerOf(endpoint).host, ...endpoint.bootstrapIps];

const KDIG_NO_REPLY = 1;
const PRESET_ENDPOINTS = PRESETS.flatMap(preset => [endpointOf(preset, 'doh'), endpointOf(preset, 'dot')]);

async function build({ openRelay }, onStop) {
    const folder = await mkdtemp(join(tmpdir(), 'sotto-lab-'));
    onStop(() => rm(folder, { recursive: true }));
    const network = createNetwork(openRelay);
    onStop(network.close);
    const authority = await createAuthority(folder, 'Lab');
    const userAuthority = await createAuthority(folder, 'Office');
    const caFile = authority.root.certFile;

    async function startResolver(options) {
        const unbound = await startUnbound(folder, options);
        onStop(unbound.stop);
        return unbound;
    }

    const identity = await authority.issue([...new Set(PRESET_ENDPOINTS.map(endpoint => peerOf(endpoint).host))]);
    const usual = await startResolver({ identity });
    network.route([NETWORK_DNS], 53, usual.ports.plain);
    for (const endpoint of PRESET_ENDPOINTS) {
        // One unbound serves DoH at one path.
        const path = endpoint.url ? new URL(endpoint.url).pathname : usual.path;
        const { ports } = path === usual.path ? usual : await startResolver({ identity, path });
        network.route(hostsOf(endpoint), peerOf(endpoint).port, ports[endpoint.protocol]);
    }

    const system = await startSystemResolver(folder, { network, caFile });
    onStop(system.stop);

    function createTransport({ dialsHttps }) {
        const roots = { system: authority.root.cert, user: userAuthority.root.cert };
        const transport = createNodeTransport({ network, system, roots, dialsHttps });
        onStop(transport.closeIdle);
        return transport;
    }

    return {
        network,
        system,
        /** The CA that the phone came with. */
        authority,
        /** A CA that the user or an administrator installed. */
        userAuthority,
        transport: createTransport({ dialsHttps: true }),
        createTransport,
        /** Starts one more unbound from `{ identity, path?, zones? }`. Routing to its `ports` is left to the caller. */
        startResolver,

        /** Puts a Node server that is not yet listening on the network. */
        async serve(hosts, port, server) {
            const listening = await listen(server);
            onStop(listening.close);
            network.route(hosts, port, listening.port);
        },

        /** Has kdig ask an endpoint each `[name, type]`, across the network. */
        async kdig(endpoint, ...questions) {
            const port = await network.portFor({ by: 'kdig', ...peerOf(endpoint) });
            return kdig(port, questions, optionsFor(endpoint, caFile));
        },

        /** Looks a name up as any other app on the phone would. Gives its address, or null if none came. */
        async lookUp(name) {
            const [reply] = await kdig(system.port, [[name, 'A']], ['+timeout=3']).catch(error => {
                if (error.code === KDIG_NO_REPLY) return [];
                throw error;
            });
            return reply?.answers[0]?.text ?? null;
        },
    };
}

/**
 * A small internet on loopback, made of software that is not ours. unbound answers for all the presets and for the
 * network's own DNS server, and stubby is the phone's resolver.
 *
 * @param {{ openRelay?: typeof import('./relay').openRelay }} [options] A relay to use in place of the recording one.
 */
export async function startLab(options = {}) {
    const cleanUps = [];
    async function stop() {
        while (cleanUps.length > 0) await cleanUps.pop()();
    }
    try {
        return { ...(await build(options, cleanUp => cleanUps.push(cleanUp))), stop };
    } catch (error) {
        await stop();
        throw error;
    }
}
