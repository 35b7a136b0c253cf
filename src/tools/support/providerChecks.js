import { queryOnce } from '~/dns/client';
import { peerOf } from '~/dns/resolver';

import { HOSTS } from '../hosts';
import { randomLabel, realAddressesIn } from './dns';
import { onFailure } from './failures';

/**
 * @typedef {'encrypted' | 'plain' | 'elsewhere' | 'unknown'} Sighting How a provider saw the system's lookup arrive.
 *     'elsewhere' means that it did not arrive. Nothing else is taken from a reply, since the rest can name the account.
 *
 * @typedef {object} Check
 * @property {RegExp} address Matches the provider's resolvers, written as host, slash and first path segment.
 * @property {(context: object) => Promise<boolean>} control Whether the check name works when the resolver is asked directly.
 * @property {(context: object) => Promise<Sighting>} sight
 */

const resolves = reply => realAddressesIn(reply).length > 0;

const askDirectly = ({ transport, endpoint, timeLeft }, name, type) =>
    queryOnce(transport, endpoint, name, type, timeLeft());
const askSystem = ({ transport, timeLeft }, name, type) => transport.lookup({ name, type, ...timeLeft() });

function sightingOf(protocol) {
    if (/^(doh|dot|doq|dnscrypt)/i.test(protocol)) return 'encrypted';
    return /^(do53|dns$|udp|tcp|legacy)/i.test(protocol) ? 'plain' : 'unknown';
}

/** Each of Cloudflare's names makes a statement, and resolves only if it is true. */
const statement = ({ random }, claim) => `${randomLabel(random)}.is-${claim}.${HOSTS.cloudflareCheck.host}`;

const cloudflare = {
    address: /(^|\.)(cloudflare-dns\.com|one\.one\.one\.one)\//,
    control: context => askDirectly(context, statement(context, context.endpoint.protocol), 'A').then(resolves),
    async sight(context) {
        const holds = claim => askSystem(context, statement(context, claim), 'A').then(resolves);
        const [arrived, doh, dot] = await Promise.all(['cf', 'doh', 'dot'].map(holds));
        // Only a network that invents addresses would affirm both protocols.
        if (!arrived || (doh && dot)) return 'elsewhere';
        return doh || dot ? 'encrypted' : 'plain';
    },
};

/** Quad9 answers with the protocol's name, as a text or as an alias. */
const readQuad9 = ({ answers }) => (answers.length > 0 ? sightingOf(answers[0].text.replace(/"/g, '')) : 'elsewhere');

const quad9 = {
    address: /\.quad9\.net\//,
    control: async context => readQuad9(await askDirectly(context, HOSTS.quad9Check.host, 'TXT')) === 'encrypted',
    sight: context => askSystem(context, HOSTS.quad9Check.host, 'TXT').then(readQuad9),
};

/** A check whose web page, at a fresh name, tells how that name was looked up. */
function pageCheck({ address, suffix, path, read }) {
    const freshHost = ({ random }) => randomLabel(random) + suffix;
    return {
        address,
        control: context => askDirectly(context, freshHost(context), 'A').then(resolves),
        async sight(context) {
            const { lookupClient, timeLeft } = context;
            const host = freshHost(context);
            const page = await lookupClient.fetchJson(`https://${host}${path}`, timeLeft()).catch(onFailure(() => null));
            if (page) return read(page);
            // A page that is down or has moved proves nothing. A name that does not resolve does.
            return resolves(await askSystem(context, host, 'A')) ? 'unknown' : 'elsewhere';
        },
    };
}

/** @type {Check[]} */
const CHECKS = [
    cloudflare,
    quad9,
    pageCheck({
        address: /\.adguard-dns\.com\//,
        suffix: `-${HOSTS.adGuardCheck.host}`,
        path: '/dnscheck/test',
        read: ({ protocol }) => sightingOf(protocol),
    }),
    pageCheck({
        address: /\.controld\.com\//,
        suffix: `.${HOSTS.controlDCheck.host}`,
        path: '/detect',
        read: ({ body }) => sightingOf(body?.protocol),
    }),
    pageCheck({
        // NextDNS tells its own lookups from others only when the address names a profile.
        address: /\.dns\.nextdns\.io\/|^dns\.nextdns\.io\/(?!dns-query$)./,
        suffix: `.${HOSTS.nextDnsCheck.host}`,
        path: '/',
        read: ({ status, protocol }) => (status === 'unconfigured' ? 'elsewhere' : sightingOf(protocol)),
    }),
];

/**
 * Asks the active resolver's provider whether this phone's lookups reach it. The answer counts only if the control works,
 * so that a check name which has been retired raises no false alarm.
 *
 * @returns {Promise<Sighting>}
 * @throws {import('~/dns/failure').Failure} If the resolver itself does not answer.
 */
export async function askProvider(context) {
    const { endpoint } = context;
    const firstSegment = endpoint.url?.split('/')[3] ?? '';
    const check = CHECKS.find(({ address }) => address.test(`${peerOf(endpoint).host}/${firstSegment}`));
    if (!check) return 'unknown';

    const [control, sighting] = await Promise.allSettled([check.control(context), check.sight(context)]);
    if (control.reason) throw control.reason;
    return (control.value && sighting.value) || 'unknown';
}
