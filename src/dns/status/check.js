import { countDown } from '../client/countDown';
import { resultWithin } from '../deadline';
import { PROBE_TIMEOUT_MS } from '../probe';
import { hasKnownProvider } from '../resolver';
import { diagnose, diagnoseIfNeeded } from './diagnose';
import { gatherFacts, mayBeInspected } from './gather';
import { judgeSignIn, judgeTraffic, judgeWithoutTraffic, otherResolverMayBeDown } from './judge';
import { tryResolver } from './signIn';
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
    const context = contextOf(subject);
    const timeLeft = countDown({ timeoutMs: PROBE_TIMEOUT_MS, signal });
    const systemLookup = lookUpThroughSystem(subject);
    const lookupWithin = async ms => (await resultWithin(ms, systemLookup)) ?? { lookup: 'pending' };

    async function startDiagnosis() {
        const { lookup } = await lookupWithin(0);
        return diagnose(subject, { lookupWorks: !isUnanswered(lookup), timeLeft });
    }

    function judge(facts, flags) {
        if (!signal.aborted) report({ ...judgeTraffic(context, facts), ...flags });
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
    const hasChanged = judgeTraffic(context, factsWith(lookupFact)).cause !== subject.lastCause;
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
