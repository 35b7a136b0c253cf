import { countDown } from '../client/countDown';
import { sleep } from '../deadline';
import { dialsByAddress, probe, PROBE_TIMEOUT_MS, probeByAddress } from '../probe';
import { hasKnownProvider, isPublicResolver, serverOf } from '../resolver';
import { diagnose, readCertificate } from './diagnose';
import { judgeTraffic, judgeWithoutTraffic, mayGoElsewhere, otherResolverMayBeDown } from './judge';
import { isProtected, lookUpFresh, lookUpThroughSystem, renewLookup } from './systemLookup';

/**
 * @typedef {object} Subject What a check looks at, and what it may use.
 * @property {import('./judge').StatusInputs} inputs
 * @property {import('../resolver').Resolver} resolver
 * @property {import('../resolver').Endpoint} endpoint From `asOsReachesIt`.
 * @property {boolean} justChanged The OS or the network has changed since the last check, or that check was cut short.
 * @property {boolean} anotherWorked Another resolver was Connected on this network, which rules a portal out.
 * @property {DirectChecks} [started] Those that were started while the OS was being changed.
 * @property {import('./systemLookup').Evidence} evidence
 * @property {import('~/services/transport').Transport} transport
 * @property {import('~/services/device').Services['random']} random
 * @property {import('~/services/device').Services['clock']} clock
 * @property {number} builtAt When this app was built.
 * @property {AbortSignal} signal
 *
 * @typedef {{ probe: Promise<object> | null, certificate: Promise<object | null> | null }} DirectChecks
 */

/** A check that is going well has nearly always ended by then, and so sends nothing more. */
const HEAD_START_MS = 1000;

const NO_TIME_LEFT = { ok: false, code: 'timeout' };

/** Leaves out bootstrap IPs that the OS does not use. A preset's are known to be right, and save a lookup. */
export function asOsReachesIt(endpoint, { isPreset }, { usesBootstrapIps }) {
    return { ...endpoint, bootstrapIps: usesBootstrapIps || isPreset ? serverOf(endpoint).bootstrapIps : [] };
}

/**
 * Starts the checks that need no lookup, and so need not wait for the OS to switch.
 *
 * @returns {DirectChecks}
 */
export function startDirectChecks(subject) {
    const { transport, endpoint, signal } = subject;
    const readsCertificate = mayBeInspected(subject) && endpoint.bootstrapIps.length > 0;
    return {
        probe: dialsByAddress(transport, endpoint) ? probe(transport, endpoint, signal) : null,
        certificate: readsCertificate ? readCertificate(subject, endpoint, { timeoutMs: PROBE_TIMEOUT_MS, signal }) : null,
    };
}

const mayBeInspected = ({ inputs, resolver }) => inputs.os.capabilities.trustsInstalledRoots && isPublicResolver(resolver);

/** Resolves with undefined if there is no way to find the resolver's host. */
async function probeByName({ inputs, transport, endpoint, signal }, systemLookup, timeLeft) {
    // The OS never looks this host up, so the app does so only once its lookups are known not to be plain.
    if (endpoint.bootstrapIps.length > 0) {
        const { lookup } = await systemLookup;
        if (lookup === 'plain' || lookup === 'failed') return undefined;
        if (lookup === 'pending') return NO_TIME_LEFT;
        const mayBePlain = lookup === 'cached' || (lookup === 'unknown' && mayGoElsewhere(inputs));
        if (mayBePlain) return probeByAddress(transport, endpoint, timeLeft());
    }
    return probe(transport, endpoint, signal, timeLeft().timeoutMs);
}

async function gatherFacts(subject, systemLookup, timeLeft) {
    const { endpoint, started = startDirectChecks(subject) } = subject;
    const [lookupFact, probed, certificate] = await Promise.all([
        systemLookup,
        started.probe ?? probeByName(subject, systemLookup, timeLeft),
        started.certificate ?? (mayBeInspected(subject) ? readCertificate(subject, endpoint, timeLeft()) : null),
    ]);
    return { ...lookupFact, probe: probed, certificate };
}

const needsDiagnosis = ({ lookup, probe: probed, certificate }) =>
    lookup !== 'plain' && (lookup === 'failed' || lookup === 'pending' || !probed.ok || Boolean(certificate?.userRoot));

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

async function checkWithTraffic(subject, report) {
    const { inputs, resolver, clock, builtAt, anotherWorked, signal } = subject;
    const timeLeft = countDown({ timeoutMs: PROBE_TIMEOUT_MS, signal });
    const within = (ms, promise, otherwise) => Promise.race([promise, sleep(ms, signal).then(() => otherwise)]);
    const context = {
        ...inputs,
        anotherWorked,
        hasKnownProvider: hasKnownProvider(resolver),
        isPublic: isPublicResolver(resolver),
        beforeBuild: clock.now() < builtAt,
    };

    function judge(facts, flags) {
        if (!signal.aborted) report({ ...judgeTraffic(context, facts), ...flags });
    }

    const systemLookup = lookUpThroughSystem(subject);
    const gathering = gatherFacts(subject, within(PROBE_TIMEOUT_MS, systemLookup, { lookup: 'pending' }), timeLeft);
    const quickFacts = await within(HEAD_START_MS, gathering, null);
    if (quickFacts && !needsDiagnosis(quickFacts)) return judge(quickFacts);

    const soFar = await within(0, systemLookup, { lookup: 'pending' });
    const diagnosing = diagnose(subject, { lookupWorks: !['failed', 'pending'].includes(soFar.lookup), timeLeft });
    const facts = await gathering;
    if (!needsDiagnosis(facts)) return judge(facts);

    const diagnosis = await diagnosing;
    if (facts.lookup === 'pending' || facts.remembered) judge(withDiagnosis(facts, diagnosis), { provisional: true });
    const lookupFact = await systemLookup;
    // A remembered result says nothing about a resolver that has stopped answering since.
    const latest = lookupFact.remembered && !facts.probe.ok ? await renewLookup(subject, lookupFact) : lookupFact;
    judge(withDiagnosis({ ...facts, ...latest }, diagnosis));
}

/**
 * Finds out what the phone's DNS is doing, and reports it within 3 seconds. If a system lookup is still under way by then,
 * it reports again when that ends. What it reports after the signal has aborted means nothing.
 *
 * @param {Subject} subject
 * @param {(result: import('./judge').CheckResult) => void} report
 */
export async function checkProtection(subject, report) {
    const result = judgeWithoutTraffic(subject.inputs);
    if (!result) return checkWithTraffic(subject, report);
    if (!otherResolverMayBeDown(subject.inputs)) return report(result);

    report({ ...result, provisional: true });
    const lookup = await lookUpFresh(subject);
    report(lookup === 'failed' ? { ...result, facts: { ...result.facts, lookup } } : result);
}
