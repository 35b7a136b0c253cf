import { covers } from '~/dns/certificate';
import { PRESETS } from '~/dns/presets';
import { PROBE_TIMEOUT_MS } from '~/dns/probe';
import { endpointOf, peerOf } from '~/dns/resolver';

import { formatUtc } from '../report/wording';
import { fetchChain } from './chain';
import { certificateSections } from './chainReport';
import { attempt } from './failures';

const DATE_ERRORS = ['expired', 'not_yet_valid', 'expired_issuer'];

export const isOutsideItsDates = chain => DATE_ERRORS.includes(chain.error?.code);

/** A preset's certificate is always in date, so if the phone finds that it is not, the phone's clock is wrong. */
export async function isClockWrong(context) {
    const { resolver, timeLeft } = context;
    const endpoint = endpointOf(resolver.isPreset ? resolver : PRESETS[0], 'doh');
    const peer = peerOf(endpoint);
    const quickly = { ...context, timeLeft: () => timeLeft(PROBE_TIMEOUT_MS) };
    const { value: chain } = await attempt(fetchChain(quickly, peer, endpoint.bootstrapIps));
    return Boolean(chain) && isOutsideItsDates(chain) && covers(chain.certificates[0], peer.host);
}

/**
 * @param {import('./chain').Chain} [chain] Shown if there is one, without judging its dates.
 * @returns {import('../report/result').Result}
 */
export const describeWrongClock = ({ clock }, chain) => ({
    outcome: 'fail',
    headline: 'Check the date and time',
    detail: `This phone’s clock says ${formatUtc(clock.now())}. Until it is right, no certificate can be verified.`,
    sections: certificateSections(chain?.certificates ?? []),
});
