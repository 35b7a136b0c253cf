import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { freePorts, LOOPBACK } from './loopback';
import { startDaemon } from './programs';
import { ZONES } from './zones';

// Its iterator reads the zones from files and may query no address, so it resolves like any other and stays on loopback.
const serverConfig = ({ folder, ports, identity, path, zones }) => `
server:
    directory: "${folder}"
    username: ""
    chroot: ""
    pidfile: ""
    use-syslog: no
    interface: ${LOOPBACK}@${ports.plain}
    interface: ${LOOPBACK}@${ports.dot}
    interface: ${LOOPBACK}@${ports.doh}
    so-reuseport: no
    tls-port: ${ports.dot}
    https-port: ${ports.doh}
    http-endpoint: "${path}"
    tls-service-key: "${identity.keyFile}"
    tls-service-pem: "${identity.certFile}"
    incoming-num-tcp: 100
    module-config: "iterator"
    do-ip6: no
    outgoing-interface: ${LOOPBACK}
    do-not-query-address: 0.0.0.0/0
    rrset-roundrobin: no
    ${zones['.'] ? '' : 'local-zone: "." refuse'}
`;

const zoneConfig = name => `
server:
    local-zone: "${name}" transparent
auth-zone:
    name: "${name}"
    zonefile: "${name}.zone"
    for-upstream: yes
    for-downstream: no
`;

/** Starts unbound on three loopback ports: `plain` (UDP and TCP), `dot`, and `doh` (HTTP/2 only, at `path`). */
export async function startUnbound(parent, { identity, path = '/dns-query', zones = ZONES }) {
    const folder = await mkdtemp(join(parent, 'unbound-'));
    const [plain, dot, doh] = await freePorts(3);
    const ports = { plain, dot, doh };
    const configFile = join(folder, 'unbound.conf');
    await writeFile(
        configFile,
        serverConfig({ folder, ports, identity, path, zones }) + Object.keys(zones).map(zoneConfig).join(''),
    );
    for (const [name, records] of Object.entries(zones)) await writeFile(join(folder, `${name}.zone`), records);

    return { ports, path, stop: await startDaemon('unbound', ['-d', '-c', configFile], doh) };
}
