import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate, id_ce_subjectAltName, SubjectAlternativeName } from '@peculiar/asn1-x509';

import { parseIp } from './input/ip';

/**
 * @typedef {object} ParsedCertificate
 * @property {string} subject In RFC 4514's form, as in "CN=example.com,O=Example": the most specific part first.
 * @property {string} issuer
 * @property {string[]} names The hosts and IP addresses among its subject alternative names.
 * @property {Date} notBefore
 * @property {Date} notAfter
 */

/** By object identifier, with the names that openssl gives them. */
const ATTRIBUTES = {
    '2.5.4.3': 'CN',
    '2.5.4.4': 'SN',
    '2.5.4.5': 'serialNumber',
    '2.5.4.6': 'C',
    '2.5.4.7': 'L',
    '2.5.4.8': 'ST',
    '2.5.4.9': 'street',
    '2.5.4.10': 'O',
    '2.5.4.11': 'OU',
    '2.5.4.12': 'title',
    '2.5.4.13': 'description',
    '2.5.4.15': 'businessCategory',
    '2.5.4.17': 'postalCode',
    '2.5.4.41': 'name',
    '2.5.4.42': 'GN',
    '2.5.4.46': 'dnQualifier',
    '2.5.4.97': 'organizationIdentifier',
    '0.9.2342.19200300.100.1.1': 'UID',
    '0.9.2342.19200300.100.1.25': 'DC',
    '1.2.840.113549.1.9.1': 'emailAddress',
    '1.2.840.113549.1.9.2': 'unstructuredName',
    '1.3.6.1.4.1.311.60.2.1.1': 'jurisdictionL',
    '1.3.6.1.4.1.311.60.2.1.2': 'jurisdictionST',
    '1.3.6.1.4.1.311.60.2.1.3': 'jurisdictionC',
};

const toHex = byte => byte.toString(16).toUpperCase().padStart(2, '0');

/** Escapes what could pass for a separator, so that one value cannot pose as two attributes or as a line of its own. */
const escapeValue = text =>
    text.replace(/[,+"\\<>;]|^[ #]| $/g, '\\$&').replace(/\p{Cc}/gu, char => `\\${toHex(char.charCodeAt(0))}`);

function formatAttribute({ type, value }) {
    if (ATTRIBUTES[type]) return `${ATTRIBUTES[type]}=${escapeValue(String(value))}`;
    return `${type}=#${Array.from(new Uint8Array(AsnConvert.serialize(value)), toHex).join('')}`;
}

function formatName(name) {
    const parts = Array.from(name, part => Array.from(part, formatAttribute).reverse().join('+'));
    return parts.reverse().join(',');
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
