import { createClient } from '~/dns/client';
import { isAnswer } from '~/dns/client/reply';
import { Failure } from '~/dns/failure';
import { PROBE_TIMEOUT_MS } from '~/dns/probe';

import { FAILED_QUERY_MS } from '../report/ranking';
import { onFailure } from './failures';
import { requireFound, ResolverNotFound } from './reachResolver';

/** @typedef {{ ms: number, cold?: boolean, failure?: string }} Sample A `cold` query had to open the connection. */

const QUERIES = 5;
// In every resolver's cache and on no filter's list, so that only the way to the resolver is timed.
const TEST_NAME = 'example.com';

export const medianOf = samples => [...samples].sort((a, b) => a.ms - b.ms)[(QUERIES - 1) / 2];

/** Returns a function that times one query. The first is cold, and so is any after a failure. */
function createSampler(context, endpoint, client) {
    let sent = 0;
    let connected = false;

    async function time() {
        const cold = !connected;
        connected = false;
        const startedAt = performance.now();
        const query = client.query(TEST_NAME, 'A', context.timeLeft(cold ? PROBE_TIMEOUT_MS : FAILED_QUERY_MS));
        const reply = await (sent++ === 0 ? requireFound(context, endpoint, query) : query);
        const ms = Math.round(performance.now() - startedAt);
        connected = true;
        if (!isAnswer(reply)) throw new Failure('refused');
        return { ms: Math.min(ms, FAILED_QUERY_MS), cold };
    }

    function countAsFailed(failure) {
        if (failure instanceof ResolverNotFound) throw failure;
        return { ms: FAILED_QUERY_MS, failure: failure.code };
    }

    return () => time().catch(onFailure(countAsFailed));
}

/**
 * Times five queries on one connection.
 *
 * @returns {Promise<Sample[]>}
 * @throws {ResolverNotFound}
 */
export async function takeSamples(context, endpoint) {
    const client = createClient(context.transport, endpoint);
    const takeSample = createSampler(context, endpoint, client);
    const samples = [];
    try {
        while (samples.length < QUERIES) samples.push(await takeSample());
        // The median passes over one handshake. Failures can push one into the middle, and that query is then made again.
        while (samples.some(({ failure }) => failure) && medianOf(samples).cold) {
            samples[samples.indexOf(medianOf(samples))] = await takeSample();
        }
        return samples;
    } finally {
        client.close();
    }
}
