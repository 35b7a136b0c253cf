import { countDown } from '../client/countDown';
import { resultWithin } from '../deadline';
import { PROBE_TIMEOUT_MS, probeByAddress } from '../probe';
import { hasKnownProvider } from '../resolver';
import { diagnose } from './diagnose';
import { gatherFacts, mayBeInspected, TOO_SLOW } from './gather';
import { judgeSignIn, judgeTraffic, judgeWithoutTraffic, otherResolverMayBeDown } from './judge';
import { isProtected, isUnanswered, lookUpFresh, lookUpThroughSystem, renewLookup } from './systemLookup';

/**
 * @typedef {object} Subject What a check looks at, and what it may use.
 * @property {import('./judge').StatusInputs} inputs
 * @property {import('../resolver').Resolver} resolver
 * @property {import('../resolver').Endpoint} endpoint From `asOsReachesIt`.
 * @property {boolean} justChanged The OS or the network has changed since the last check, or that check was cut short.
 * @property {import('./wording').Cause | null} lastCause What the last check found, unless something has changed since.
 * @property {boolean} unprompted The last status is still in view, as it is when Home checks again by itself.
 * @property {boolean} anotherWorked Another resolver was Connected on this network, which rules a portal out.
 * @property {import('./gather').DirectChecks} [started] Those that were started while the OS was being changed.
 * @property {import('./systemLookup').Evidence} evidence
 * @property {import('~/services/transport').Transport} transport
 * @property {import('~/services/device').Services['random']} random
 * @property {import('~/services/device').Services['clock']} clock
 * @property {number} builtAt When this app was built.
 * @property {AbortSignal} signal
 */

/** A check that is going well has nearly always ended by then, and so sends nothing more. */
const HEAD_START_MS = 1000;
/** A slow answer ends a pause for a sign-in too, since protection works on a slow link. */
const SIGN_IN_TIMEOUT_MS = 10_000;

const needsDiagnosis = ({ lookup, probe, certificate }) =>
    lookup !== 'plain' && (isUnanswered(lookup) || !probe.ok || Boolean(certificate?.userRoot));

/**
 * Resolves with the facts, and with a diagnosis if they call for one. So that both fit in the probe's time, the diagnosis
 * starts as soon as the facts are late.
 */
async function diagnoseIfNeeded(gathering, startDiagnosis) {
    const isLate = !(await resultWithin(HEAD_START_MS, gathering));
    const startedEarly = isLate ? startDiagnosis() : null;
    const facts = await gathering;
    if (!needsDiagnosis(facts)) return { facts };
    return { facts, diagnosis: await (startedEarly ?? startDiagnosis()) };
}

/** While the phone's lookups fail, the first probe may have failed for that reason alone. The later one is by address. */
function withDiagnosis(facts, diagnosis) {
    const firstProbeStands = facts.probe && (isProtected(facts.lookup) || facts.probe.reached);
    return {
        ...facts,
        ...diagnosis,
        probe: firstProbeStands ? facts.probe : (diagnosis.probe ?? facts.probe),
        certificate: facts.certificate ?? diagnosis.certificate,
    };
}

const contextOf = ({ inputs, resolver, clock, builtAt, anotherWorked, lastCause }) => ({
    ...inputs,
    anotherWorked,
    wasSlow: lastCause === 'slow',
    hasKnownProvider: hasKnownProvider(resolver),
    mayBeInspected: mayBeInspected({ inputs, resolver }),
    beforeBuild: clock.now() < builtAt,
});

async function checkWithTraffic(subject, report) {
    const { signal } = subject;
    const timeLeft = countDown({ timeoutMs: PROBE_TIMEOUT_MS, signal });
    const systemLookup = lookUpThroughSystem(subject);
    const lookupWithin = async ms => (await resultWithin(ms, systemLookup)) ?? { lookup: 'pending' };

    async function startDiagnosis() {
        const { lookup } = await lookupWithin(0);
        return diagnose(subject, { lookupWorks: !isUnanswered(lookup), timeLeft });
    }

    function judge(facts, flags) {
        if (!signal.aborted) report({ ...judgeTraffic(contextOf(subject), facts), ...flags });
    }

    const { inTime, probing } = gatherFacts(subject, lookupWithin(PROBE_TIMEOUT_MS), timeLeft);
    const { facts, diagnosis } = await diagnoseIfNeeded(inTime, startDiagnosis);
    if (!diagnosis) return judge(facts);

    const mayChange = facts.lookup === 'pending' || facts.probe?.pending || facts.remembered;
    if (mayChange) judge(withDiagnosis(facts, diagnosis), { provisional: true });
    const [lookupFact, probe] = await Promise.all([systemLookup, probing]);
    if (signal.aborted) return;
    // A remembered result says nothing about a resolver that has stopped answering since. It is renewed only when the status
    // changes, because a probe that fails at every check would soon use up the names.
    const factsWith = lookup => withDiagnosis({ ...facts, ...lookup, probe }, diagnosis);
    const hasChanged = judgeTraffic(contextOf(subject), factsWith(lookupFact)).cause !== subject.lastCause;
    const needsRenewal = lookupFact.remembered && !probe.ok && hasChanged;
    judge(factsWith(needsRenewal ? await renewLookup(subject, lookupFact) : lookupFact));
}

async function checkStatus(subject, report) {
    const result = judgeWithoutTraffic(subject.inputs);
    if (!result) return checkWithTraffic(subject, report);
    if (!otherResolverMayBeDown(subject.inputs)) return report(result);

    report({ ...result, provisional: true });
    const lookup = await lookUpFresh(subject);
    report(lookup === 'failed' ? { ...result, facts: { ...result.facts, lookup } } : result);
}

/** Resolves with the facts on whether the resolver can be reached, which the status of a paused phone does not show. */
async function tryResolver(subject) {
    const { transport, endpoint, signal } = subject;
    const timeLeft = countDown({ timeoutMs: PROBE_TIMEOUT_MS, signal });
    const probing = probeByAddress(transport, endpoint, { timeoutMs: SIGN_IN_TIMEOUT_MS, signal });
    const inTime = resultWithin(PROBE_TIMEOUT_MS, probing).then(probe => ({ probe: probe ?? TOO_SLOW }));
    const { facts, diagnosis } = await diagnoseIfNeeded(inTime, () => diagnose(subject, { lookupWorks: false, timeLeft }));
    const found = { ...facts, ...diagnosis };
    // If neither protocol has answered yet, the link may only be slow.
    return found.probe.ok || found.alternative ? found : { ...found, probe: await probing };
}

async function checkDuringSignIn(subject, report) {
    let latest;
    function reportMeanwhile(result) {
        latest = result;
        report({ ...result, provisional: true });
    }
    const [facts] = await Promise.all([tryResolver(subject), checkStatus(subject, reportMeanwhile)]);
    if (!subject.signal.aborted) report(judgeSignIn(subject.inputs, latest, facts));
}

/**
 * Finds out what the phone's DNS is doing, and reports it within 3 seconds. If a lookup or the probe is still under way by
 * then, it reports again when that ends. What it reports after the signal has aborted means nothing.
 *
 * @param {Subject} subject
 * @param {(result: import('./judge').CheckResult) => void} report
 */
export function checkProtection(subject, report) {
    const { os, network } = subject.inputs;
    const mayBeSignedIn = os.desired.pause?.forSignIn && !network.portal;
    return mayBeSignedIn ? checkDuringSignIn(subject, report) : checkStatus(subject, report);
}
