import assert from 'node:assert/strict';

import { queryOnce } from '~/dns/client';
import { PRESETS } from '~/dns/presets';
import { providerOf, PROVIDERS } from '~/dns/providers';
import { endpointOf, peerOf, PROTOCOL_NAMES } from '~/dns/resolver';
import { CHECK_NAMES } from '~/dns/status/systemLookup';
import { isBlocked } from '~/tools/blocking';
import { createLookupClient } from '~/tools/lookupClient';
import { realAddressesIn } from '~/tools/support/dns';
import { filterTestName } from '~/tools/support/filterCheck';
import { CANARY, madeUpNames } from '~/tools/support/hijackSteps';
import { runProviderCheck } from '~/tools/support/providerChecks';

import { assumption, LIMITS, random } from './shared';

const [UNFILTERED] = PRESETS;

const ask = (transport, preset, name) => queryOnce(transport, endpointOf(preset, 'dot'), name, 'A', LIMITS);

function assertAddress(reply) {
    assert(realAddressesIn(reply).length > 0, `${reply.questions[0]?.name} got ${reply.rcode} and no address.`);
}

/** Makes a provider's check as a phone that uses this endpoint would. */
function checkThrough(transport, endpoint, check) {
    const lookUp = (name, type) => queryOnce(transport, endpoint, name, type, LIMITS);
    async function fetchJson(url, host) {
        const [address] = realAddressesIn(await lookUp(host, 'A'));
        if (!address) return null;
        return createLookupClient({ request: options => transport.request({ ...options, address }) }).fetchJson(url, LIMITS);
    }
    return runProviderCheck(check, { lookUp, fetchJson }, random);
}

function endpointAssumptions(preset, protocol) {
    const endpoint = endpointOf(preset, protocol);
    const subject = `${preset.name} over ${PROTOCOL_NAMES[protocol]}`;
    const answersAt = bootstrapIps => async transport =>
        assertAddress(await queryOnce(transport, { ...endpoint, bootstrapIps }, CHECK_NAMES[0], 'A', LIMITS));
    const { check } = providerOf(preset.serverName);
    return [
        assumption(`${subject} answers at ${peerOf(endpoint).host}`, answersAt([])),
        ...endpoint.bootstrapIps.map(ip =>
            assumption(`${subject} answers at the ${ip.includes(':') ? 'IPv6' : 'IPv4'} address ${ip}`, answersAt([ip])),
        ),
        assumption(`${subject} is confirmed as encrypted by ${check.name}`, async transport => {
            assert.equal((await checkThrough(transport, endpoint, check)).arrival, 'encrypted');
        }),
    ];
}

function otherResolverAssumption(provider) {
    const other = PRESETS.find(preset => preset.filtering === 'none' && providerOf(preset.serverName) !== provider);
    return assumption(`${provider.check.name} does not confirm a lookup through ${other.name}`, async transport => {
        const report = await checkThrough(transport, endpointOf(other, 'dot'), provider.check);
        assert(report.arrival === 'none' || report.hasProfile === false, `It reported ${JSON.stringify(report)}.`);
        assert.notEqual(report.arrival, 'encrypted');
    });
}

function filterAssumption(preset) {
    const name = filterTestName(preset);
    return assumption(`${preset.name} blocks ${name}, which ${UNFILTERED.name} finds`, async transport => {
        for (const [protocol, protocolName] of Object.entries(PROTOCOL_NAMES)) {
            const reply = await queryOnce(transport, endpointOf(preset, protocol), name, 'A', LIMITS);
            assert(isBlocked(reply, preset), `Over ${protocolName}, Sotto reads no block in ${JSON.stringify(reply)}`);
        }
        assertAddress(await ask(transport, UNFILTERED, name));
    });
}

const checkNamesAssumption = preset =>
    assumption(`${preset.name} has an address for every name that Home’s check looks up`, async transport => {
        for (const name of CHECK_NAMES) assertAddress(await ask(transport, preset, name));
    });

export const RESOLVER_ASSUMPTIONS = [
    ...PRESETS.flatMap(preset => ['doh', 'dot'].flatMap(protocol => endpointAssumptions(preset, protocol))),
    ...PROVIDERS.filter(({ check }) => check).map(otherResolverAssumption),
    ...PRESETS.filter(filterTestName).map(filterAssumption),
    ...PRESETS.map(checkNamesAssumption),

    assumption(`${CANARY.name} is at ${CANARY.address}`, async transport => {
        assert.equal(realAddressesIn(await ask(transport, UNFILTERED, CANARY.name)).join(), CANARY.address);
    }),
    assumption('A made-up name under .com or .net gets NXDOMAIN', async transport => {
        for (const name of madeUpNames(random)) assert.equal((await ask(transport, UNFILTERED, name)).rcode, 'NXDOMAIN');
    }),
];
