import { NOTICES, SIGN_IN_BY_HAND } from './notices';
import { CAUSES, fillIn, OTHER_DNS } from './wording';

/**
 * @typedef {object} StatusWords
 * @property {import('./wording').StatusWording['tone']} tone
 * @property {string} headline
 * @property {string} summary
 * @property {import('./notices').Notice | null} notice
 * @property {boolean} outage A lookup through the system has failed.
 * @property {string | null} resolverInUse The name of the resolver that lookups go to, if that is known.
 *
 * @typedef {import('./judge').CheckResult & StatusWords} Status
 */

const OUTAGE = 'Sites won’t load.';

/** The causes under which lookups go, or may go, somewhere other than the resolver that iOS is set to use. */
const BYPASSED = [
    'vpn',
    'taken_over',
    'unconfirmed_vpn',
    'unconfirmed_name',
    'unconfirmed_cache',
    'not_applied',
    'still_on',
    'os_silent',
    'bug',
];

export const timeOf = ms => new Date(ms).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

function adviceForOtherResolver({ os, network }, notice) {
    const title = `${os.inUse.name} does not answer`;
    // A change in Settings would stop the watcher for good, and leave the next network unprotected. A pause does not.
    if (os.cause === 'trusted_network' || os.cause === 'outside_mode') {
        return { title, message: 'A pause sets Private DNS to Automatic for a while.', remedies: ['pause'] };
    }
    if (network.portal) return SIGN_IN_BY_HAND;
    const remedies = (notice?.remedies ?? []).filter(remedy => remedy !== 'keepInUse');
    const message = 'Check Private DNS in Settings, or set it to Automatic.';
    return { title, message, remedies: [...remedies, 'openDnsSettings'] };
}

/** Whatever else is going on, a Private DNS that is not Sotto's choice and does not answer is the first thing to put right. */
function otherResolverDown(inputs, notice) {
    return {
        state: 'error',
        errorCode: 'timeout',
        summary: `This phone uses ${inputs.os.inUse.name}, which cannot be reached.`,
        notice: adviceForOtherResolver(inputs, notice),
    };
}

/**
 * Puts a check's result into the words that every surface shows.
 *
 * @param {import('./judge').CheckResult} result
 * @param {import('./judge').StatusInputs} inputs
 * @returns {Status}
 */
export function describeStatus(result, { os, network }, { name }) {
    const { cause, state, facts } = result;
    const { tone, headline, summary } = CAUSES[cause];
    const values = {
        resolver: name,
        inUse: os.inUse?.name ?? OTHER_DNS,
        time: os.desired.pause && timeOf(os.desired.pause.until),
    };
    const notice = NOTICES[cause]?.({ os, network, facts, name }) ?? null;
    const bypassed = os.capabilities.followsRules && (state === 'off' || BYPASSED.includes(cause));
    const outage = facts.lookup === 'failed';
    const status = {
        ...result,
        tone,
        headline,
        summary: fillIn(summary, values),
        notice,
        outage,
        resolverInUse: bypassed ? null : (os.inUse?.name ?? null),
    };

    if (!outage) return status;
    const failing = facts.rulesApply ? status : { ...status, ...otherResolverDown({ os, network }, notice) };
    return { ...failing, tone: 'bad', notice: { ...failing.notice, message: `${OUTAGE} ${failing.notice.message}` } };
}
