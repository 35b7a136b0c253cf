import { withDeadline } from '~/dns/deadline';
import { failureFrom, isNativeFailure } from '~/dns/failure';

/** Longer than native code waits for the OS, so that its own error arrives first. */
const CALL_TIMEOUT_MS = 10_000;
const NETWORK_TIMEOUT_MS = 2000;

const NATIVE_CODES = ['storage', 'state_unreadable', 'not_set_up', 'nothing_to_pause', 'needs_grant', 'watcher_unavailable'];

const UNREADABLE_NETWORK = {
    type: 'other',
    ssid: null,
    location: 'undetermined',
    dnsServers: [],
    vpn: false,
    portal: false,
    limited: false,
    unreadable: true,
};

/** Makes a call to native code. One that fails or hangs becomes a Failure, with this code unless it has a better one. */
export const callPhone = (code, call, timeoutMs = CALL_TIMEOUT_MS) =>
    withDeadline({ timeoutMs }, call).catch(error => {
        if (!isNativeFailure(error)) throw error;
        throw failureFrom(error, NATIVE_CODES.includes(error.code) ? error.code : code);
    });

/** Never rejects, since the switch has to work without it. The location permission is taken to be as it was. */
export const readNetwork =
    () =>
    (dispatch, getState, { networkMonitor, log }) =>
        callPhone('unconfirmed', () => networkMonitor.current(), NETWORK_TIMEOUT_MS).catch(error => {
            log.error('Could not read the network', error);
            const { location } = getState().protection.network ?? UNREADABLE_NETWORK;
            return { ...UNREADABLE_NETWORK, location };
        });

export const readOs = dnsApplier => callPhone('unconfirmed', () => dnsApplier.status());
