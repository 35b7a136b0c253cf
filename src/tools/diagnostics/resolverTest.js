import { withDeadline } from '~/dns/deadline';
import { Failure } from '~/dns/failure';
import { PROTOCOL_NAMES } from '~/dns/resolver';
import { describeFacts } from '~/dns/status/facts';

import { fields, labelled, steps } from '../report/result';
import { didNotAnswer } from '../support/failures';
import { askProvider } from '../support/providerChecks';

const SIGHTINGS = {
    encrypted: 'A test lookup arrived encrypted',
    plain: 'A test lookup arrived unencrypted',
    none: 'A test lookup did not arrive',
    unknown: 'None available',
};

/** The causes under which the OS may be sending lookups to the configuration that it holds. */
const MAYBE_IN_USE = ['connected', 'timeout', 'unconfirmed_vpn', 'unconfirmed_name', 'still_on', 'finish_in_settings'];

const ON_FACTS = 'The provider has no usable check, so this rests on the four facts below.';

const mayBeInUse = ({ cause, facts }) => facts.held && MAYBE_IN_USE.includes(cause);

const inUse = (name, detail) => ({ outcome: 'ok', headline: `This phone is using ${name}`, detail });
const notInUse = (name, detail) => ({ outcome: 'fail', headline: `This phone is not using ${name}`, detail });

function whyNot({ cause, state, facts }) {
    if (cause === 'off') return 'Protection is off.';
    if (state === 'off') return 'Your rules leave this network out.';
    if (!facts.held) return 'It is not selected in the phone’s settings.';
    if (facts.lookup === 'failed') return 'The phone’s own lookups get no answer.';
    return 'A VPN, iCloud Private Relay or another DNS profile may have taken over.';
}

/**
 * A provider cannot tell its resolvers apart, nor this phone from a router that forwards to it, so its word passes the
 * test only if the phone's own facts do not contradict it.
 */
function judgeBySighting(sighting, verdict, { name }) {
    if (sighting === 'plain')
        return { outcome: 'fail', headline: `Lookups reach ${name} unencrypted`, detail: whyNot(verdict) };
    return sighting === 'encrypted' && mayBeInUse(verdict)
        ? inUse(name, 'Its provider confirms that lookups arrive encrypted.')
        : notInUse(name, `The resolver is up. ${whyNot(verdict)}`);
}

function judgeByFacts(verdict, { name }) {
    if (verdict.state === 'connected') return inUse(name, ON_FACTS);
    if (verdict.facts.probe?.ok === false) return { outcome: 'fail', headline: `${name} did not answer`, detail: ON_FACTS };
    if (mayBeInUse(verdict)) return { outcome: 'warn', headline: `Can’t confirm that ${name} is in use`, detail: ON_FACTS };
    return notInUse(name, `${whyNot(verdict)} ${ON_FACTS}`);
}

function describe(sighting, verdict, { resolver, endpoint }) {
    const values = {
        Resolver: resolver.name,
        Protocol: PROTOCOL_NAMES[endpoint.protocol],
        'Provider’s check': SIGHTINGS[sighting],
    };
    const identity = fields('Tested', labelled(values));
    if (sighting !== 'unknown') return { ...judgeBySighting(sighting, verdict, resolver), sections: [identity] };

    const facts = describeFacts(verdict, { resolver, endpoint }).map(({ label, ...fact }) => ({ name: label, ...fact }));
    return { ...judgeByFacts(verdict, resolver), sections: [steps('What the phone shows', facts), identity] };
}

export async function resolverTest(context) {
    const { resolver, checkProtection, timeLeft } = context;
    const [sighting, verdict] = await Promise.allSettled([askProvider(context), withDeadline(timeLeft(), checkProtection)]);
    if (sighting.reason) return didNotAnswer(resolver.name)(sighting.reason);
    if (verdict.reason) throw verdict.reason;
    if (verdict.value.cause === 'os_silent') throw new Failure('unconfirmed');
    const { arrival, hasProfile } = sighting.value;
    return describe(arrival === 'unknown' && hasProfile === false ? 'none' : arrival, verdict.value, context);
}
