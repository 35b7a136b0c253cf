import { PRESETS } from '~/dns/presets';
import { PROBE_TIMEOUT_MS } from '~/dns/probe';
import { endpointOf } from '~/dns/resolver';
import { readCertificate } from '~/dns/status/diagnose';
import { CAUSES } from '~/dns/status/wording';

import { formatUtc } from '../report/wording';
import { certificateSections } from './chainReport';

const DATE_ERRORS = ['expired', 'not_yet_valid', 'expired_issuer'];

export const isOutsideItsDates = chain => DATE_ERRORS.includes(chain.error?.code);

/** Whether the phone's date is before this build, or outside the dates of a preset's certificate, which is always in date. */
export async function isClockWrong(context) {
    const { resolver, clock, builtAt, timeLeft } = context;
    if (clock.now() < builtAt) return true;
    const endpoint = endpointOf(resolver.isPreset ? resolver : PRESETS[0], 'doh');
    const certificate = await readCertificate(context, endpoint, timeLeft(PROBE_TIMEOUT_MS));
    return Boolean(certificate?.outsideDates) && !certificate.otherHost;
}

/**
 * @param {import('./chain').Chain} [chain] Shown if there is one, without judging its dates.
 * @returns {import('../report/result').Result}
 */
export const describeWrongClock = ({ clock }, chain) => ({
    outcome: 'fail',
    headline: CAUSES.wrong_clock.headline,
    detail: `This phone’s clock says ${formatUtc(clock.now())}. Until it is right, no certificate can be verified.`,
    sections: certificateSections(chain?.certificates ?? []),
});
