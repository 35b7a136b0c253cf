import { GEO_HOSTS } from '../hosts';
import { fields, labelled } from '../report/result';
import { attempt, couldNotAsk, unusable } from '../support/failures';
import { BlockedHost, withHostLookup } from '../support/hostLookup';

const PRIVACY_NOTE = 'Encrypted DNS does not hide this address. The location is GeoJS’s estimate.';

/** A network without IPv6 refuses the connection at once, which cannot be told from GeoJS refusing it. */
const looksLikeNoIpv6 = ({ family, failure }) =>
    family === 'IPv6' && failure.code === 'refused' && !(failure instanceof BlockedHost);

function describe(finding) {
    const { family, value: place, failure } = finding;
    const noAddress = (value, note) => fields(family, [{ label: 'Address', value, note }]);
    if (failure && looksLikeNoIpv6(finding)) return noAddress('None found', 'Many networks have no IPv6.');
    if (failure) return noAddress('Sotto could not ask GeoJS', failure.message);
    if (!place) return noAddress('None found', `The request did not arrive over ${family}.`);

    const { ip, country, city, operator } = place;
    return fields(family, labelled({ Address: ip, Country: country, City: city, 'Network operator': operator }, 'Unknown'));
}

export async function myIp(context) {
    const { lookupClient, timeLeft } = context;
    const locate = async ([family, host]) => ({
        family,
        ...(await attempt(withHostLookup(context, host, lookupClient.locate(family, timeLeft())))),
    });
    const findings = await Promise.all(Object.entries(GEO_HOSTS).map(locate));
    const found = findings.find(({ value }) => value);
    if (!found) {
        const failure = findings.find(each => each.failure)?.failure ?? unusable('Its reply could not be read.');
        return couldNotAsk('GeoJS', 'Hijack Detector')(failure);
    }
    const incomplete = findings.some(finding => finding.failure && !looksLikeNoIpv6(finding));
    return {
        outcome: incomplete ? 'warn' : 'ok',
        headline: found.value.ip,
        detail: PRIVACY_NOTE,
        sections: findings.map(describe),
    };
}
