import { queryOnce } from '~/dns/client';
import { providerOf } from '~/dns/providers';
import { peerOf } from '~/dns/resolver';

import { isExcepted } from '../sources';
import { randomLabel, realAddressesIn } from './dns';
import { attempt } from './failures';

/**
 * @typedef {object} ProviderReport What a provider saw of a lookup. Nothing else is taken from its reply, since the rest can
 *     name the account.
 * @property {'encrypted' | 'plain' | 'none' | 'unknown' | 'excepted'} arrival 'none' means that the lookup did not arrive,
 *     and 'excepted' that none was made, because the phone would not have sent it to the resolver.
 * @property {boolean} [hasProfile] Whether it came with a hosted profile, if the provider says.
 *
 * @typedef {object} Route One way of looking names up.
 * @property {(name: string, type: string) => Promise<{ answers: object[] }>} lookUp
 * @property {(url: string, host: string) => Promise<object | null>} fetchJson Finds the URL's host in the same way.
 */

const resolves = reply => realAddressesIn(reply).length > 0;

function arrivalOver(protocol) {
    if (/^(doh|dot|doq|dnscrypt)/i.test(protocol)) return 'encrypted';
    return /^(do53|dns$|udp|tcp|legacy)/i.test(protocol) ? 'plain' : 'unknown';
}

const statement = ({ name }, claim, random) => `${randomLabel(random)}.is-${claim}.${name}`;
const freshHost = ({ name, separator }, random) => randomLabel(random) + separator + name;

/** The protocol's name comes as a text or as an alias. The name is fixed, so a cached answer may be from another resolver. */
function readRecord({ answers, transport }) {
    if (transport === 'cached') return 'unknown';
    return answers.length > 0 ? arrivalOver(answers[0].text.replace(/"/g, '')) : 'none';
}

/** By the kind of check. `control` asks the resolver directly whether the check name works, and `run` makes the check. */
const CHECKS = {
    statements: {
        control: (check, lookUp, random, protocol) => lookUp(statement(check, protocol, random), 'A').then(resolves),
        async run(check, { lookUp }, random) {
            const holds = claim => lookUp(statement(check, claim, random), 'A').then(resolves);
            const [arrived, doh, dot] = await Promise.all(['cf', 'doh', 'dot'].map(holds));
            // Only a network that invents addresses would affirm both protocols.
            if (!arrived || (doh && dot)) return { arrival: 'none' };
            return { arrival: doh || dot ? 'encrypted' : 'plain' };
        },
    },
    record: {
        control: async (check, lookUp) => readRecord(await lookUp(check.name, 'TXT')) === 'encrypted',
        run: async (check, { lookUp }) => ({ arrival: readRecord(await lookUp(check.name, 'TXT')) }),
    },
    page: {
        control: (check, lookUp, random) => lookUp(freshHost(check, random), 'A').then(resolves),
        async run(check, { lookUp, fetchJson }, random) {
            const host = freshHost(check, random);
            const { value: page } = await attempt(fetchJson(`https://${host}${check.path}`, host));
            // A page that is down or has moved proves nothing. A name that does not resolve does.
            if (!page) return { arrival: resolves(await lookUp(host, 'A')) ? 'unknown' : 'none' };
            const { protocol, hasProfile } = check.read(page);
            return { arrival: arrivalOver(protocol), hasProfile };
        },
    },
};

/**
 * @param {import('~/dns/providers').ProviderCheck} check
 * @param {Route} route
 * @returns {Promise<ProviderReport>}
 */
export const runProviderCheck = (check, route, random) => CHECKS[check.kind].run(check, route, random);

/**
 * Asks the selected resolver's provider whether this phone's lookups reach it. The answer counts only if the check name
 * works when the resolver is asked directly, so that one which has been retired raises no false alarm.
 *
 * @returns {Promise<ProviderReport>}
 */
export async function askProvider(context) {
    const { transport, lookupClient, endpoint, random, timeLeft } = context;
    const check = providerOf(peerOf(endpoint).host)?.check;
    if (!check) return { arrival: 'unknown' };
    if (isExcepted(context, check.name)) return { arrival: 'excepted' };

    const askDirectly = (name, type) => queryOnce(transport, endpoint, name, type, timeLeft());
    const throughSystem = {
        lookUp: (name, type) => transport.lookup({ name, type, ...timeLeft() }),
        fetchJson: url => lookupClient.fetchJson(url, timeLeft()),
    };
    const [control, report] = await Promise.all([
        attempt(CHECKS[check.kind].control(check, askDirectly, random, endpoint.protocol)),
        attempt(runProviderCheck(check, throughSystem, random)),
    ]);
    return control.value && report.value ? report.value : { arrival: 'unknown' };
}
