import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { LOOPBACK } from './loopback';
import { startDaemon } from './programs';

// Every name falls in a forward zone, and the only way out is loopback.
const serverConfig = (folder, port) => `
server:
    directory: "${folder}"
    username: ""
    chroot: ""
    pidfile: ""
    use-syslog: no
    interface: ${LOOPBACK}@${port}
    so-reuseport: no
    module-config: "iterator"
    do-ip6: no
    outgoing-interface: ${LOOPBACK}
    do-not-query-localhost: no
    qname-minimisation: no
    cache-max-ttl: 0
    cache-max-negative-ttl: 0
    outbound-msg-retry: 1
    local-zone: "test." nodefault
    local-zone: "home.arpa." nodefault
`;

const forwardZone = (name, port) => `
forward-zone:
    name: "${name}"
    forward-addr: ${LOOPBACK}@${port}
`;

/**
 * Starts an unbound on `port` that sends names under the excepted domains to `plainPort`, and all others to
 * `encryptedPort`. Its forward zones match by whole labels from the right, as iOS's exceptions do.
 */
export async function startSplitter(folder, { port, exceptions, plainPort, encryptedPort }) {
    const configFile = join(folder, 'splitter.conf');
    const zones = [forwardZone('.', encryptedPort), ...exceptions.map(domain => forwardZone(domain, plainPort))];
    await writeFile(configFile, serverConfig(folder, port) + zones.join(''));
    return startDaemon('unbound', ['-d', '-c', configFile], port);
}
