import { Failure } from '~/dns/failure';

import { HOSTS } from '../hosts';
import { fields, labelled } from '../report/result';
import { addressesIn, leadsNowhere } from '../support/dns';
import { blame, onFailure } from '../support/failures';

const FAMILIES = ['IPv4', 'IPv6'];

function describe({ family, place, failure }) {
    if (place) {
        const { ip, country, city, operator } = place;
        return fields(
            family,
            labelled({ Address: ip, Country: country, City: city, 'Network operator': operator }, 'Unknown'),
        );
    }
    // With no route for a family, the connection fails at once. Any other failure leaves the question open.
    const absent = !failure || failure.code === 'refused';
    return fields(family, labelled({ Address: absent ? 'None on this network' : 'Could not be checked' }));
}

/** Some filter lists block GeoJS, which to a request looks like any other refusal. */
async function explain(failure, { transport, timeLeft }) {
    if (failure.code !== 'refused') throw failure;
    const answer = await transport.lookup({ name: HOSTS.geoIpv4.host, type: 'A', ...timeLeft() });
    throw addressesIn(answer).some(leadsNowhere) ? new Failure('refused', 'It is blocked by your resolver.') : failure;
}

export async function myIp(context) {
    const { lookupClient, timeLeft } = context;
    const locate = family =>
        lookupClient.locate(family, timeLeft()).then(
            place => ({ family, place }),
            onFailure(failure => ({ family, failure })),
        );
    const findings = await Promise.all(FAMILIES.map(locate));
    const found = findings.find(({ place }) => place);
    if (!found) return explain(findings[0].failure ?? new Failure('refused'), context).catch(blame('GeoJS'));
    return {
        outcome: 'ok',
        headline: found.place.ip,
        detail: 'Encrypted DNS does not hide this address. The location is GeoJS’s estimate.',
        sections: findings.map(describe),
    };
}
