import assert from 'node:assert/strict';

import { GEO_HOSTS, HOSTS } from '~/tools/hosts';
import { createLookupClient } from '~/tools/lookupClient';
import { fetchChain } from '~/tools/support/chain';
import { randomLabel } from '~/tools/support/dns';
import { PORTAL_PROBE } from '~/tools/support/hijackSteps';
import { askWhoisServer, findWhoisServer } from '~/tools/support/port43';
import { classifyWhoisReply } from '~/tools/support/whoisReply';

import { assumption, LIMITS, random } from './shared';

const contextOf = transport => ({ transport, clock: Date, timeLeft: () => LIMITS });

async function findRegistry(transport) {
    const registry = await createLookupClient(transport).findRegistry('example.com', LIMITS);
    assert(registry, 'IANA lists no https service for .com.');
    return registry;
}

const askRdap = async (transport, name) =>
    createLookupClient(transport).fetchRegistration(await findRegistry(transport), name, LIMITS);

async function assertWhoisReply(transport, name, kind) {
    const server = await findWhoisServer(contextOf(transport), name);
    assert(server, 'IANA names no WHOIS server.');
    const reply = await askWhoisServer(contextOf(transport), server, name);
    assert(classifyWhoisReply(reply) === kind, `Sotto reads this as "${classifyWhoisReply(reply)}":\n${reply}`);
}

export const LOOKUP_ASSUMPTIONS = [
    ...Object.entries(GEO_HOSTS).map(([family, host]) =>
        assumption(`${host} gives the ${family} address, its country and its operator`, async transport => {
            const place = await createLookupClient(transport).locate(family, LIMITS);
            assert(place, 'It gave an address of the other family.');
            assert(place.country && place.operator, 'The country or the operator is missing.');
        }),
    ),
    assumption('IANA’s list names an RDAP service for .com', findRegistry),
    assumption('RDAP gives the registrar, dates, status and name servers of example.com', async transport => {
        const reply = await askRdap(transport, 'example.com');
        const whole = reply.registration && Object.values(reply.registration).every(value => value?.length > 0);
        assert(whole, `Sotto read ${JSON.stringify(reply)}.`);
    }),
    assumption('RDAP answers 404 for a .com name that nobody has registered', async transport => {
        assert.equal((await askRdap(transport, `${randomLabel(random)}.com`)).registration, null);
    }),
    assumption('WHOIS on port 43 gives a record for denic.de', transport =>
        assertWhoisReply(transport, 'denic.de', 'record'),
    ),
    assumption('WHOIS on port 43 gives none for a .de name that nobody has registered', transport =>
        assertWhoisReply(transport, `${randomLabel(random)}.de`, 'no_record'),
    ),
    assumption(`${PORTAL_PROBE.url} answers 204`, async transport => {
        assert.equal((await transport.request({ ...PORTAL_PROBE, ...LIMITS })).status, 204);
    }),
    assumption(`The certificate of ${HOSTS.knownSite.host} comes from a public CA`, async transport => {
        const { error } = await fetchChain(contextOf(transport), { host: HOSTS.knownSite.host, port: 443 });
        assert(!error, error?.detail);
    }),
];
