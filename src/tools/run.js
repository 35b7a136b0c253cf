import { countDown } from '~/dns/client/countDown';
import { Failure } from '~/dns/failure';

import { TOOLS } from './table';

/**
 * @typedef {object} Context All that a diagnostic may ask for. It returns a Result if it learned something about its
 *     subject, and throws a Failure if it did not.
 * @property {import('~/services/transport').Transport} transport
 * @property {import('~/tools/lookupClient').LookupClient} lookupClient
 * @property {import('~/services/networkMonitor').Network} network
 * @property {{ bytes(count: number): Uint8Array }} random
 * @property {import('~/dns/resolver').Resolver} resolver The active resolver.
 * @property {import('~/dns/resolver').Endpoint} endpoint The way that this phone reaches it.
 * @property {{ resolver: object, endpoint: object }[]} contenders The resolvers that are ticked for Benchmark.
 * @property {() => Promise<import('~/dns/status/verdict').Verdict>} checkProtection Runs Home's check afresh.
 * @property {(partial: Pick<import('./report/result').Result, 'sections'>) => void} onProgress
 * @property {(atMostMs?: number) => import('~/services/transport').Limits} timeLeft The limits for the next request.
 */

export const TOOL_TIMEOUT_MS = 10_000;

/**
 * Runs one tool within its deadline.
 *
 * @param {{ tool: string, text?: string, type?: string }} request The text is as the user typed it.
 * @param {Omit<Context, 'timeLeft'> & { signal?: AbortSignal }} surroundings
 * @returns {Promise<import('./report/result').Report>}
 * @throws {Failure} `invalid`, `no_network`, `cancelled`, or the reason why nothing was learned.
 */
export async function runDiagnostic({ tool, text, type }, { signal, ...context }) {
    const { field, load } = TOOLS[tool];
    const input = field?.read(text, type);
    if (context.network.type === 'none') throw new Failure('no_network', 'No network connection');

    const diagnose = load();
    const startedAt = performance.now();
    const remaining = countDown({ timeoutMs: TOOL_TIMEOUT_MS });
    const timeLeft = (atMostMs = Infinity) => ({ timeoutMs: Math.min(atMostMs, remaining().timeoutMs), signal });
    const result = await diagnose({ ...context, timeLeft }, input);
    if (signal?.aborted) throw new Failure('cancelled');

    const durationMs = Math.round(performance.now() - startedAt);
    return { tool, input: input?.label ?? '', result, durationMs, at: new Date().toISOString() };
}
