import { differenceInHours } from 'date-fns/differenceInHours';

import { fields, labelled } from '../report/result';
import { counted, formatUtc } from '../report/wording';

function timeLeftText({ notAfter }, now) {
    if (notAfter < now) return 'Expired';
    const days = Math.floor(differenceInHours(notAfter, now) / 24);
    return days === 0 ? 'Less than a day left' : `${counted(days, 'day')} left`;
}

/** One section for each certificate. Without `now`, they do not say how long each has left. */
export const certificateSections = (certificates, now) =>
    certificates.map((certificate, index) => {
        const { subject, issuer, names, notBefore, notAfter } = certificate;
        const values = {
            Subject: subject,
            Issuer: issuer,
            ...(index === 0 && { 'Names (SANs)': names }),
            'Valid from': formatUtc(notBefore),
        };
        const note = now === undefined ? undefined : timeLeftText(certificate, now);
        const until = { label: 'Valid until', value: formatUtc(notAfter), note };
        return fields(index === 0 ? 'Server certificate' : `Issuer ${index}`, [...labelled(values, 'None'), until]);
    });

function summarize({ certificates, trusted, error }, now) {
    if (error) return { outcome: trusted ? 'warn' : 'fail', headline: error.headline, detail: error.detail };

    const firstToEnd = certificates.reduce((first, each) => (each.notAfter < first.notAfter ? each : first));
    if (firstToEnd === certificates[0]) {
        return {
            outcome: 'ok',
            headline: `Valid · ${timeLeftText(firstToEnd, now)}`,
            detail: 'The certificate matches the server’s name and leads to a public CA.',
        };
    }
    if (firstToEnd.notAfter < now) {
        return {
            outcome: 'warn',
            headline: 'An issuer has expired',
            detail: 'This phone found another way to a public CA, but other devices may reject the chain.',
        };
    }
    return {
        outcome: 'warn',
        headline: `An issuer has ${timeLeftText(firstToEnd, now).toLowerCase()}`,
        detail: 'The chain is valid today, but it ends before the server’s own certificate does.',
    };
}

/**
 * @param {import('./chain').Chain} chain
 * @returns {import('../report/result').Result}
 */
export const describeChain = (chain, now) => ({
    ...summarize(chain, now),
    sections: certificateSections(chain.certificates, now),
});
