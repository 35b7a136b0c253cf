import { withDeadline } from '~/dns/deadline';
import { Failure } from '~/dns/failure';
import { probe } from '~/dns/probe';
import { hostedFilterOf } from '~/dns/providers';
import { addressOf, PROTOCOL_NAMES } from '~/dns/resolver';
import { describeFacts } from '~/dns/status/facts';

import { fields, labelled, steps } from '../report/result';
import { joinSentences } from '../report/wording';
import { attempt } from '../support/failures';
import { checkFilter, filterTestName } from '../support/filterCheck';
import { askProvider } from '../support/providerChecks';

const ARRIVALS = {
    encrypted: { outcome: 'pass', detail: 'A test lookup arrived encrypted.' },
    plain: { outcome: 'fail', detail: 'A test lookup arrived unencrypted.' },
    none: { outcome: 'fail', detail: 'A test lookup did not arrive.' },
    unknown: { outcome: 'skipped', detail: 'The provider has no check, or it gave no fresh answer.' },
    excepted: { outcome: 'skipped', detail: 'An exception in Rules covers the provider’s check name.' },
};

/** Home's facts. While protection is off or paused Home looks at none, so the switch itself is the fact that fails. */
function factSteps(status, context) {
    const facts = describeFacts(status, context).map(({ label, ...fact }) => ({ name: label, ...fact }));
    const switchedOff = { name: 'Sotto is on and not paused', outcome: 'fail', detail: status.summary };
    return [...('applied' in status.facts ? [] : [switchedOff]), ...facts.filter(({ outcome }) => outcome !== 'skipped')];
}

/** Home's status, with a probe of the resolver even where Home has no need of one. */
async function checkStatus({ transport, endpoint, checkProtection, timeLeft }) {
    const status = await withDeadline(timeLeft(), checkProtection);
    if (status.cause === 'os_silent' || status.cause === 'bug') throw new Failure('unconfirmed', status.summary);
    // While the phone's DNS is down, a probe could fail without having reached the resolver.
    if (status.facts.probe || status.outage) return status;
    return { ...status, facts: { ...status.facts, probe: await probe(transport, endpoint, timeLeft().signal) } };
}

/** For a hosted filter, whether lookups come with a profile. Without one it answers, but filters nothing. */
function checkProfile({ endpoint }, report) {
    const hosted = hostedFilterOf(addressOf(endpoint));
    if (!hosted) return null;
    const { name } = hosted.service;
    if (!hosted.profileId) return { outcome: 'warn', detail: `The address has no profile id, so ${name} filters nothing.` };
    if (report.hasProfile === undefined) return null;
    return report.hasProfile
        ? { outcome: 'pass', detail: `${name} confirms that a profile is in use.` }
        : { outcome: 'warn', detail: `${name} saw no profile with a test lookup, so it filters nothing.` };
}

/** Home says Connected. What the provider and the filter show can only add to that. */
function summarizeConnected(status, { arrival }, { filter, profile }, { name }) {
    const bypassed = 'A VPN, iCloud Private Relay or another DNS profile may be taking some lookups elsewhere.';
    if (arrival === 'plain') return { outcome: 'fail', headline: `A lookup reached ${name} unencrypted`, detail: bypassed };
    if (filter?.outcome === 'fail') return { outcome: 'fail', headline: 'A blocked name got through', detail: bypassed };
    if (arrival === 'none') return { outcome: 'warn', headline: `${name} did not see a test lookup`, detail: bypassed };
    if (profile?.outcome === 'warn') {
        const detail = `Lookups are encrypted, but not filtered. Edit ${name}, and paste the address from your provider’s set-up page.`;
        return { outcome: 'warn', headline: 'No profile is in use', detail };
    }
    const detail = joinSentences(
        status.summary,
        arrival === 'encrypted' ? 'Its provider confirms that.' : 'That rests on the phone’s four facts alone.',
        filter?.outcome === 'pass' && 'Its filter works.',
    );
    return { outcome: 'ok', headline: `This phone is using ${name}`, detail };
}

export async function resolverTest(context) {
    const { resolver, endpoint, resolverInUse } = context;
    // Started early, to save a round trip, unless it is plain already that the phone uses no resolver.
    const askedProvider = resolverInUse && attempt(askProvider(context));
    const status = await checkStatus(context);

    const sections = rows => [
        steps('Checks', [...factSteps(status, context), ...rows.filter(Boolean)]),
        fields('Tested', labelled({ Resolver: resolver.name, Protocol: PROTOCOL_NAMES[endpoint.protocol] })),
    ];
    // A provider cannot tell this phone from a router or a proxy that forwards to it, so its word never overrules Home's.
    if (status.state !== 'connected') {
        const { tone, headline, summary } = status;
        return { outcome: tone === 'warning' ? 'warn' : 'fail', headline, detail: summary, sections: sections([]) };
    }

    // The filter's test name is looked up only now, so that it never travels unencrypted.
    const [{ value: report }, filter] = await Promise.all([
        askedProvider ?? attempt(askProvider(context)),
        filterTestName(resolver) && checkFilter(context),
    ]);
    const profile = checkProfile(context, report);
    return {
        ...summarizeConnected(status, report, { filter, profile }, resolver),
        sections: sections([
            { name: 'The provider sees this phone', ...ARRIVALS[report.arrival] },
            filter && { name: 'The filter blocks', ...filter },
            profile && { name: 'Your profile is in use', ...profile },
        ]),
    };
}
