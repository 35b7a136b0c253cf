import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { freePorts, LOOPBACK } from './loopback';
import { startDaemon } from './programs';

/** The DNS server that the lab's network hands out. */
export const NETWORK_DNS = '192.168.1.1';

const configFor = ({ folder, port, caFile, upstreamPort, serverName }) => `
resolution_type: GETDNS_RESOLUTION_STUB
appdata_dir: "${folder}"
listen_addresses: [${LOOPBACK}@${port}]
dns_transport_list: [${serverName ? 'GETDNS_TRANSPORT_TLS' : 'GETDNS_TRANSPORT_UDP'}]
tls_authentication: ${serverName ? 'GETDNS_AUTHENTICATION_REQUIRED' : 'GETDNS_AUTHENTICATION_NONE'}
tls_ca_file: "${caFile}"
idle_timeout: 10000
upstream_recursive_servers:
  - address_data: ${LOOPBACK}
    port: ${upstreamPort}
    tls_port: ${upstreamPort}
    ${serverName ? `tls_auth_name: "${serverName}"` : ''}
`;

/**
 * The phone's own resolver, which every app asks on `port`. It sends lookups to the network's DNS server in the clear until
 * it is given a DoT configuration, and from then on fails closed.
 */
export async function startSystemResolver(parent, { network, caFile }) {
    const folder = await mkdtemp(join(parent, 'stubby-'));
    const configFile = join(folder, 'stubby.yml');
    const [port] = await freePorts(1);
    let stop;

    const system = {
        port,
        encrypting: false,
        /** @param {import('~/services/dnsApplier').Config | null} config */
        async use(config) {
            const upstream = config
                ? { host: config.bootstrapIps[0] ?? config.serverName, port: 853 }
                : { host: NETWORK_DNS, port: 53, udp: true };
            const upstreamPort = await network.portFor({ by: 'system', ...upstream });
            await writeFile(configFile, configFor({ folder, port, caFile, upstreamPort, serverName: config?.serverName }));
            // stubby reads its configuration only as it starts.
            await stop?.();
            stop = await startDaemon('stubby', ['-C', configFile], port);
            system.encrypting = config !== null;
        },
        stop: () => stop(),
    };
    await system.use(null);
    return system;
}
