import { firstToAnswer, queryOnce } from '~/dns/client';

import { HOSTS } from '../hosts';
import { fetchChain, fetchResolverChain } from './chain';
import { addressesIn, randomLabel, realAddressesIn } from './dns';
import { blame } from './failures';
import { askNetwork, locate } from './networkDns';

// Each step resolves with `{ outcome, detail }`, or rejects with a Failure if it could not run.

/** Its address is the same all over the world, so two honest resolvers cannot disagree on it. */
const CANARY = 'a.root-servers.net';
/** Proxy apps answer every lookup from 198.18.0.0/15, and route the connection themselves. */
const PROXY_ADDRESS = /^198\.1[89]\./;

const NETWORK_DNS = 'this network’s DNS';

const pass = detail => ({ outcome: 'pass', detail });
const fail = detail => ({ outcome: 'fail', detail });
export const warn = detail => ({ outcome: 'warn', detail });

const madeUp = (address, detail) =>
    PROXY_ADDRESS.test(address)
        ? warn('A proxy or VPN app seems to answer lookups with addresses of its own.')
        : fail(detail);

export async function compareAnswers(context) {
    const { transport, resolver, endpoint, timeLeft } = context;
    const asked = [
        askNetwork(context, CANARY).then(addressesIn, blame(NETWORK_DNS)),
        queryOnce(transport, endpoint, CANARY, 'A', timeLeft()).then(realAddressesIn, blame(resolver.name)),
    ];
    // Neither query may outlive the step.
    await Promise.allSettled(asked);
    const [plain, encrypted] = await Promise.all(asked);

    if (plain.length === 0) return warn('This network’s DNS gave no address to compare.');
    if (encrypted.length === 0) return warn(`${resolver.name} gave no address to compare.`);
    if (plain.some(address => encrypted.includes(address))) {
        return pass(`This network’s DNS and ${resolver.name} give the same address for a test name.`);
    }
    return madeUp(
        plain[0],
        `Forged answer: this network says that ${CANARY} is at ${plain[0]}, and ${resolver.name} says ${encrypted[0]}.`,
    );
}

export async function askForMissingNames(context) {
    // Some networks rewrite only names that look like web sites, and only under some endings.
    const asked = ['com', 'net'].map(tld => askNetwork(context, `www.${randomLabel(context.random)}.${tld}`));
    const [invented] = (await Promise.allSettled(asked)).flatMap(({ value }) => (value ? realAddressesIn(value) : []));
    if (invented) return madeUp(invented, `This network invented the address ${invented} for a name that does not exist.`);

    const replies = await Promise.all(asked).catch(blame(NETWORK_DNS));
    return replies.every(({ rcode }) => rcode === 'NXDOMAIN')
        ? pass('Made-up names come back as missing (NXDOMAIN).')
        : warn('A made-up name got no address, but did not come back as missing (NXDOMAIN) either.');
}

export async function probeForPortal(context) {
    const { transport, timeLeft } = context;
    const { host } = HOSTS.portalProbe;
    const request = { url: `http://${host}/generate_204`, method: 'GET', headers: {}, maxBytes: 1, overWifi: true };
    const send = (address, limits) => transport.request({ ...request, address, ...limits });
    const { status, body } = await firstToAnswer(await locate(context, host), timeLeft(), send).catch(blame(host));

    if (status === 204) return pass('A plain web request got the expected empty answer (HTTP 204).');
    const diverted = (status >= 300 && status < 400) || status === 511 || (status === 200 && body.length > 0);
    return diverted
        ? fail(`A captive portal answered in place of the test page (HTTP ${status}).`)
        : warn(`The test page gave an unexpected answer (HTTP ${status}).`);
}

export async function checkResolverCertificate(context) {
    const { name, isPreset } = context.resolver;
    const { trusted, flaw } = await fetchResolverChain(context).catch(blame(name));
    if (!flaw) return pass(`The certificate of ${name} is valid and matches its name.`);
    // Someone who runs a resolver may well run its CA too. No preset has such a certificate.
    return trusted && !isPreset ? warn(flaw.detail) : fail(flaw.detail);
}

export async function checkKnownCertificate(context) {
    const { host } = HOSTS.knownSite;
    const { flaw } = await fetchChain(context, { host, port: 443 }, await locate(context, host)).catch(blame(host));
    return flaw
        ? fail(`Someone may be posing as ${host}. ${flaw.detail}`)
        : pass(`The certificate of ${host} comes from a public CA.`);
}
