import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate, id_ce_subjectAltName, SubjectAlternativeName } from '@peculiar/asn1-x509';

import { parseIp } from './input/ip';

/**
 * @typedef {object} ParsedCertificate
 * @property {string} subject As in "CN=example.com, O=Example", the most specific part first.
 * @property {string} issuer
 * @property {string[]} names The hosts and IP addresses among its subject alternative names.
 * @property {Date} notBefore
 * @property {Date} notAfter
 */

const ATTRIBUTES = { '2.5.4.3': 'CN', '2.5.4.6': 'C', '2.5.4.7': 'L', '2.5.4.8': 'ST', '2.5.4.10': 'O', '2.5.4.11': 'OU' };

function formatName(name) {
    const attributes = Array.from(name, part => [...part]).flat();
    return attributes
        .filter(({ type }) => ATTRIBUTES[type])
        .map(({ type, value }) => `${ATTRIBUTES[type]}=${value}`)
        .reverse()
        .join(', ');
}

function alternativeNames(extensions) {
    const extension = extensions?.find(({ extnID }) => extnID === id_ce_subjectAltName);
    if (!extension) return [];
    const entries = AsnConvert.parse(extension.extnValue, SubjectAlternativeName);
    return Array.from(entries, ({ dNSName, iPAddress }) => dNSName ?? (iPAddress && parseIp(iPAddress))).filter(Boolean);
}

/**
 * @param {Uint8Array} der
 * @returns {ParsedCertificate}
 */
export function parseCertificate(der) {
    const { subject, issuer, validity, extensions } = AsnConvert.parse(der, Certificate).tbsCertificate;
    return {
        subject: formatName(subject),
        issuer: formatName(issuer),
        names: alternativeNames(extensions),
        notBefore: validity.notBefore.getTime(),
        notAfter: validity.notAfter.getTime(),
    };
}

/** A wildcard stands for one whole label. The common name does not count, as it does not on either phone. */
export const covers = ({ names }, host) =>
    names.some(name => [host, host.replace(/^[^.]+/, '*')].includes(name.toLowerCase()));
