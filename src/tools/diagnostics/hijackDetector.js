import { steps } from '../report/result';
import { onFailure } from '../support/failures';
import {
    askForMissingNames,
    checkKnownCertificate,
    checkResolverCertificate,
    compareAnswers,
    probeForPortal,
    warn,
} from '../support/hijackSteps';

const STEPS = {
    canary: { name: 'Plain DNS answer', run: compareAnswers },
    missing: { name: 'Nonexistent names', run: askForMissingNames },
    portal: { name: 'Web access', run: probeForPortal },
    resolver: { name: 'Resolver certificate', run: checkResolverCertificate },
    site: { name: 'Website certificate', run: checkKnownCertificate },
};

/** The first of these with a failed step gives the headline. */
const FINDINGS = [
    {
        keys: ['portal'],
        headline: 'This network wants you to sign in',
        detail: 'Sign in, then run the checks again. If the sign-in page does not load, turn protection off until you have.',
    },
    {
        keys: ['site'],
        headline: 'Secure connections are being intercepted',
        detail: 'Someone between this phone and the web may be reading them. Avoid anything private on this network.',
    },
    {
        keys: ['canary', 'missing'],
        headline: 'This network tampers with DNS',
        detail: 'Its own DNS gives false answers. Use protection here.',
    },
    {
        keys: ['resolver'],
        headline: 'Your resolver’s certificate is not valid',
        detail: 'Cert Inspector shows what was sent.',
    },
];

const BEHIND_PORTAL = warn('This cannot be judged until you have signed in to the network.');

function summarize(found) {
    const finding = FINDINGS.find(({ keys }) => keys.some(key => found[key].outcome === 'fail'));
    if (finding) return { outcome: 'fail', headline: finding.headline, detail: finding.detail };
    return Object.values(found).every(({ outcome }) => outcome === 'pass')
        ? { outcome: 'ok', headline: 'No tampering found', detail: 'All five checks passed.' }
        : { outcome: 'warn', headline: 'Some checks were inconclusive', detail: 'None of them found tampering.' };
}

export async function hijackDetector(context) {
    const keys = Object.keys(STEPS);
    const found = {};
    const sections = () => [
        steps(
            'Checks',
            keys.map(key => ({ name: STEPS[key].name, outcome: 'pending', ...found[key] })),
        ),
    ];
    const start = key => STEPS[key].run(context).catch(onFailure(({ message }) => warn(message)));
    const running = Object.fromEntries(keys.map(key => [key, start(key)]));

    async function finish(key) {
        const step = await running[key];
        // A portal forges answers and certificates to lead to its sign-in page, which is no attack.
        const excused = step.outcome === 'fail' && key !== 'portal' && (await running.portal).outcome === 'fail';
        found[key] = excused ? BEHIND_PORTAL : step;
        context.onProgress({ sections: sections() });
    }

    context.onProgress({ sections: sections() });
    await Promise.all(keys.map(finish));
    return { ...summarize(found), sections: sections() };
}
