import { countDown } from '~/dns/client/countDown';
import { withDeadline } from '~/dns/deadline';
import { Failure, failureFrom } from '~/dns/failure';

import { TOOLS } from './table';

/**
 * @typedef {import('~/dns/resolver').Resolver} Resolver
 *
 * @typedef {object} Request
 * @property {string} tool A key of TOOLS.
 * @property {string} [text] As the user typed it.
 * @property {string} [type] A record type, as the user typed or picked it.
 * @property {import('./sources').Source} [source] Whom to ask, if the user chose.
 *
 * @typedef {object} Context All that a diagnostic may ask for. It returns a Result if it learned something about its
 *     subject, and throws a Failure if it did not. Whatever it leaves running is cancelled when it ends.
 * @property {import('~/services/transport').Transport} transport
 * @property {import('~/tools/lookupClient').LookupClient} lookupClient
 * @property {import('~/services/networkMonitor').Network} network
 * @property {{ now(): number }} clock
 * @property {number} builtAt When this app was built.
 * @property {{ bytes(count: number): Uint8Array }} random
 * @property {Resolver} resolver The selected resolver.
 * @property {import('~/dns/resolver').Endpoint} endpoint The way that this phone reaches it.
 * @property {Resolver | null} resolverInUse The resolver that the phone's own lookups go to on this network.
 * @property {string[]} exceptedDomains Those that the phone sends to the network's DNS instead.
 * @property {Resolver[]} resolvers
 * @property {Resolver[]} tickedResolvers Those that Benchmark times.
 * @property {(resolver: Resolver) => import('~/dns/resolver').Endpoint} endpointFor
 * @property {() => Promise<import('~/dns/status/describe').Status>} checkProtection Runs Home's check afresh.
 * @property {(partial: Pick<import('./report/result').Result, 'sections'>) => void} onProgress
 * @property {(atMostMs?: number) => import('~/services/transport').Limits} timeLeft The limits for the next request.
 */

export const TOOL_TIMEOUT_MS = 10_000;

const readNetwork = networkMonitor =>
    withDeadline({ timeoutMs: TOOL_TIMEOUT_MS }, () => networkMonitor.current()).catch(error => {
        // Every error from native code has a code, so one without is a bug.
        throw error.code ? failureFrom(error, 'unconfirmed') : error;
    });

/** A run that loses its network learns nothing: a failure then says nothing about the server that was being asked. */
function requireSameNetwork(before, now) {
    if (now.type === 'none') throw new Failure('no_network', 'No network connection');
    const otherWifi = before.ssid && now.ssid && before.ssid !== now.ssid;
    if (now.type !== before.type || otherWifi) {
        throw new Failure('network_changed', 'The phone moved to another network during the run. Run it again.');
    }
}

/** Hands out the limits for a run's requests, and cancels them all at its end. Each gets a signal of its own. */
function startDeadline() {
    const remaining = countDown({ timeoutMs: TOOL_TIMEOUT_MS });
    const requests = [];
    let ended = false;
    return {
        timeLeft(atMostMs = Infinity) {
            const request = new AbortController();
            if (ended) request.abort();
            else requests.push(request);
            return { timeoutMs: Math.min(atMostMs, remaining().timeoutMs), signal: request.signal };
        },
        hasEnded: () => ended,
        end() {
            ended = true;
            requests.forEach(request => request.abort());
        },
    };
}

/**
 * Runs one tool within its deadline.
 *
 * @param {Request} request
 * @param {Omit<Context, 'network' | 'timeLeft'> & { networkMonitor: object, signal?: AbortSignal }} options
 * @returns {Promise<import('./report/result').Report>}
 * @throws {Failure} `invalid`, `no_network`, `network_changed`, `cancelled`, or the reason why nothing was learned.
 */
export async function runDiagnostic({ tool, text, ...choices }, { networkMonitor, signal, onProgress, ...context }) {
    const { field, load } = TOOLS[tool];
    const input = field?.read(text, choices);
    const network = await readNetwork(networkMonitor);
    requireSameNetwork(network, network);
    if (signal?.aborted) throw new Failure('cancelled');
    const diagnose = load();

    const { timeLeft, hasEnded, end } = startDeadline();
    const showProgress = partial => hasEnded() || onProgress(partial);

    let interrupt;
    const interrupted = new Promise((_, reject) => (interrupt = reject));
    const cancel = () => interrupt(new Failure('cancelled'));
    const checkNetwork = async () => requireSameNetwork(network, await readNetwork(networkMonitor));
    const stopWatching = networkMonitor.onChange(() => checkNetwork().catch(interrupt));
    signal?.addEventListener('abort', cancel);

    try {
        const startedAt = performance.now();
        // Sockets can fail before the OS announces that the network has gone, so it is read once more at the end.
        const finished = diagnose({ ...context, network, timeLeft, onProgress: showProgress }, input).finally(checkNetwork);
        const result = await Promise.race([interrupted, finished]);
        const durationMs = Math.round(performance.now() - startedAt);
        return { tool, input: input?.label ?? '', result, durationMs, at: new Date(context.clock.now()).toISOString() };
    } finally {
        stopWatching();
        signal?.removeEventListener('abort', cancel);
        end();
    }
}
