import { sleep } from '~/dns/deadline';
import { Failure } from '~/dns/failure';
import { PROBE_TIMEOUT_MS } from '~/dns/probe';
import { CAUSES } from '~/dns/status/wording';

import { steps } from '../report/result';
import { describeWrongClock } from '../support/clock';
import { onFailure } from '../support/failures';
import {
    askForMissingNames,
    checkKnownCertificate,
    checkResolverCertificate,
    compareAnswers,
    probeForPortal,
    warn,
} from '../support/hijackSteps';

const STEPS = [
    { name: 'Plain DNS answer', run: compareAnswers },
    { name: 'Nonexistent names', run: askForMissingNames },
    { name: 'Web access', run: probeForPortal },
    { name: 'Resolver certificate', run: checkResolverCertificate },
    { name: 'Website certificate', run: checkKnownCertificate },
];
const PORTAL_STEP = STEPS.findIndex(({ run }) => run === probeForPortal);

/** The longest step needs about four times the round trips of the shortest. This leaves it some to spare. */
const SLOWEST_TO_FASTEST = 6;

const summary = (outcome, headline, detail) => () => ({ outcome, headline, detail });

/** The first of these that a step has found gives the headline. */
const FINDINGS = {
    portal: summary('fail', CAUSES.portal.headline, 'Once you sign in, run the checks again.'),
    wrong_clock: describeWrongClock,
    interception: summary(
        'fail',
        'Secure connections are being intercepted',
        'Someone between this phone and the web may be reading them. Avoid anything private on this network.',
    ),
    tampering: summary('fail', 'This network tampers with DNS', 'Its own DNS gives false answers. Use protection here.'),
    bad_resolver: summary('fail', 'Your resolver’s certificate is not valid', 'Cert Inspector shows what was sent.'),
    port_blocked: summary('warn', CAUSES.port_blocked.headline, 'Your resolver is up, but DoT cannot get through.'),
};

const BEHIND_PORTAL = warn('This cannot be judged until you have signed in to the network.');

function summarize(results, context) {
    const finding = Object.keys(FINDINGS).find(key => results.some(result => result.finding === key));
    if (finding) return { ...FINDINGS[finding](context), finding };
    return results.every(({ outcome }) => outcome === 'pass')
        ? { outcome: 'ok', headline: 'No tampering found', detail: 'All five checks passed.' }
        : { outcome: 'warn', headline: 'Some checks were inconclusive', detail: 'Sotto cannot vouch for this network.' };
}

/**
 * Once one step has shown how fast the network answers, the others get time in proportion, and at least 3 seconds. So
 * dropped packets do not cost the tool's whole 10 seconds, and a slow link still has them.
 */
function createStepDeadline({ timeLeft }) {
    const startedAt = performance.now();
    let expire;
    const expired = new Promise(resolve => (expire = resolve));
    return {
        inTime: request => Promise.race([request, expired.then(() => Promise.reject(new Failure('timeout')))]),
        noteAnswer() {
            const elapsedMs = performance.now() - startedAt;
            const allowedMs = Math.max(PROBE_TIMEOUT_MS, elapsedMs * SLOWEST_TO_FASTEST);
            sleep(allowedMs - elapsedMs, timeLeft().signal).then(expire);
        },
    };
}

export async function hijackDetector(context) {
    const { inTime, noteAnswer } = createStepDeadline(context);
    const results = STEPS.map(() => ({ outcome: 'pending' }));
    const toRow = ({ outcome, detail }, index) => ({ name: STEPS[index].name, outcome, detail });
    const sections = () => [steps('Checks', results.map(toRow))];
    const running = STEPS.map(({ run }) => run({ ...context, inTime }).catch(onFailure(({ message }) => warn(message))));

    async function finish(step, index) {
        const result = await step;
        if (result.outcome !== 'warn') noteAnswer();
        // A portal forges answers and certificates to lead to its sign-in page, which is no attack.
        const excused = result.finding && index !== PORTAL_STEP && (await running[PORTAL_STEP]).finding;
        results[index] = excused ? BEHIND_PORTAL : result;
        context.onProgress({ sections: sections() });
    }

    context.onProgress({ sections: sections() });
    await Promise.all(running.map(finish));
    return { ...summarize(results, context), sections: sections() };
}
