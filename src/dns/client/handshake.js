import { peerOf } from '../resolver';
import { firstToAnswer } from './race';

/** A TLS stream to whichever of the endpoint's addresses first proves to hold a certificate for its name. */
export function connectTls(transport, endpoint, limits) {
    const dial = (address, shared) => transport.connect({ ...peerOf(endpoint), address, tls: true, ...shared });
    return firstToAnswer(endpoint.bootstrapIps, limits, dial, stream => stream.close());
}

/** The chain that a peer shows at whichever of its addresses answers first, and whether the OS trusts it. */
export const inspectPeer = (transport, { host, port }, addresses, limits) =>
    firstToAnswer(addresses, limits, (address, shared) => transport.inspect({ host, port, address, ...shared }));
