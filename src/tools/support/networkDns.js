import { queryPlain } from '~/dns/client';

import { realAddressesIn } from './dns';
import { onFailure } from './failures';

/** Half of a tool's time, so that a silent DNS server leaves the rest for the request that was waiting on it. */
const LOCATE_TIMEOUT_MS = 5000;

/** Asks the network's own DNS, unencrypted. */
export const askNetwork = ({ transport, network, random, timeLeft }, name, type, atMostMs) =>
    queryPlain(transport, { addresses: network.dnsServers, random }, name, type, timeLeft(atMostMs));

/** Finds a host while the phone's encrypted DNS is dead, as it is behind a portal. Gives no addresses if that fails too. */
export const locate = (context, host) =>
    askNetwork(context, host, 'A', LOCATE_TIMEOUT_MS).then(
        realAddressesIn,
        onFailure(() => []),
    );
