import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dequal } from 'dequal';

import { freePorts, LOOPBACK } from './loopback';
import { startDaemon } from './programs';
import { startSplitter } from './splitter';

/** The DNS server that the lab's network hands out. */
export const NETWORK_DNS = '192.168.1.1';

// The key exchange is kdig's, so that their times compare. stubby's own choice, P-384, takes several milliseconds more.
const configFor = ({ folder, port, caFile, upstreamPort, serverName }) => `
resolution_type: GETDNS_RESOLUTION_STUB
appdata_dir: "${folder}"
listen_addresses: [${LOOPBACK}@${port}]
dns_transport_list: [${serverName ? 'GETDNS_TRANSPORT_TLS' : 'GETDNS_TRANSPORT_UDP'}]
tls_authentication: ${serverName ? 'GETDNS_AUTHENTICATION_REQUIRED' : 'GETDNS_AUTHENTICATION_NONE'}
tls_ca_file: "${caFile}"
tls_curves_list: "P-256"
idle_timeout: 10000
upstream_recursive_servers:
  - address_data: ${LOOPBACK}
    port: ${upstreamPort}
    tls_port: ${upstreamPort}
    ${serverName ? `tls_auth_name: "${serverName}"` : ''}
`;

const PLAIN_UPSTREAM = { by: 'system', host: NETWORK_DNS, port: 53, udp: true };

/**
 * The phone's own resolver, which every app asks on `port`. It sends lookups to the network's DNS server in the clear until
 * it is given a DoT server, and from then on fails closed.
 */
export async function startSystemResolver(parent, { network, caFile }) {
    const folder = await mkdtemp(join(parent, 'stubby-'));
    const [port] = await freePorts(1);
    const stops = [];
    let inUse;

    async function startStubby(listenPort, server) {
        const configFile = join(folder, 'stubby.yml');
        const serverName = server?.serverName;
        const upstreamPort = await network.portFor(
            server ? { by: 'system', host: server.bootstrapIps[0] ?? serverName, port: 853 } : PLAIN_UPSTREAM,
        );
        await writeFile(configFile, configFor({ folder, port: listenPort, caFile, upstreamPort, serverName }));
        stops.push(await startDaemon('stubby', ['-C', configFile], listenPort));
    }

    /** stubby cannot route by domain, so exceptions put a splitter in front of it. */
    async function startWithExceptions(server, exceptions) {
        const plainPort = await network.portFor(PLAIN_UPSTREAM);
        const [encryptedPort] = await freePorts(1);
        await startStubby(encryptedPort, server);
        stops.push(await startSplitter(folder, { port, exceptions, plainPort, encryptedPort }));
    }

    const system = {
        port,
        encrypting: false,
        /**
         * @param {import('~/services/dnsApplier').Server | null} server
         * @param {string[]} [exceptions] Domains that still go to the network's DNS server.
         */
        async use(server, exceptions) {
            if (dequal(inUse, { server, exceptions })) return;
            inUse = { server, exceptions };
            // Both programs read their configuration only as they start.
            await system.stop();
            await (server && exceptions ? startWithExceptions(server, exceptions) : startStubby(port, server));
            system.encrypting = server !== null;
        },
        stop: () => Promise.all(stops.splice(0).map(stop => stop())),
    };
    await system.use(null);
    return system;
}
