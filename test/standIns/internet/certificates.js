import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';

import { hashOf, isAddress } from './names';

const DAY_MS = 24 * 60 * 60 * 1000;
const ED25519 = new x509.AlgorithmIdentifier({ algorithm: '1.3.101.112' });
const ATTRIBUTES = { organization: '2.5.4.10', commonName: '2.5.4.3' };
const ORGANIZATIONS = { public: 'Example Trust Services', inspector: 'Office Gateway' };

const daysFromNow = days => new Date(Math.floor((Date.now() + days * DAY_MS) / 1000) * 1000);

/** Stands in for a key, a signature or a serial number. Its first byte keeps a serial number positive. */
const filler = (seed, length) =>
    Uint8Array.from({ length }, (_, index) => (index === 0 ? 0x42 : hashOf(`${index}${seed}`) % 251)).buffer;

function nameOf(attributes) {
    const parts = Object.entries(attributes).map(([attribute, utf8String]) => {
        const value = new x509.AttributeValue({ utf8String });
        return new x509.RelativeDistinguishedName([new x509.AttributeTypeAndValue({ type: ATTRIBUTES[attribute], value })]);
    });
    return new x509.Name(parts);
}

const extension = (extnID, value) => new x509.Extension({ extnID, extnValue: new OctetString(AsnConvert.serialize(value)) });

function alternativeNames(names) {
    const entries = names.map(name => new x509.GeneralName(isAddress(name) ? { iPAddress: name } : { dNSName: name }));
    return extension(x509.id_ce_subjectAltName, new x509.SubjectAlternativeName(entries));
}

function certificate({ subject, issuer, validDays: [from, to], extensions }) {
    const seed = subject.commonName;
    const tbsCertificate = new x509.TBSCertificate({
        version: x509.Version.v3,
        serialNumber: filler(seed, 16),
        signature: ED25519,
        issuer: nameOf(issuer),
        validity: new x509.Validity({ notBefore: daysFromNow(from), notAfter: daysFromNow(to) }),
        subject: nameOf(subject),
        subjectPublicKeyInfo: new x509.SubjectPublicKeyInfo({ algorithm: ED25519, subjectPublicKey: filler(seed, 32) }),
        extensions: new x509.Extensions(extensions),
    });
    const whole = new x509.Certificate({ tbsCertificate, signatureAlgorithm: ED25519, signatureValue: filler(seed, 64) });
    return new Uint8Array(AsnConvert.serialize(whole));
}

/**
 * The chain that a server sends: DER, leaf first, without the root. The signatures are filler, since checking them is the
 * OS's job and `judge` plays the OS.
 *
 * @param {import('./route').Identity} identity
 */
export function chainOf({ names, issuer, expired }) {
    const subject = { commonName: names[0] };
    const leaf = { subject, validDays: expired ? [-90, -3 / 24] : [-29.5, 60.5], extensions: [alternativeNames(names)] };
    if (issuer === 'self') return [certificate({ ...leaf, issuer: subject })];

    const organization = ORGANIZATIONS[issuer];
    const intermediate = {
        subject: { organization, commonName: `${organization} CA 1` },
        issuer: { organization, commonName: `${organization} Root` },
        validDays: [-700, 1100.5],
        extensions: [extension(x509.id_ce_basicConstraints, new x509.BasicConstraints({ cA: true }))],
    };
    return [certificate({ ...leaf, issuer: intermediate.subject }), certificate(intermediate)];
}
