import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';

import { run } from './programs';

/** @typedef {{ key: string, cert: string, keyFile: string, certFile: string }} Identity PEM, as Node's servers take it. */

const DAY_MS = 24 * 60 * 60 * 1000;

// `openssl ca` is the one command that takes a start date in every OpenSSL 3.
const configWith = extensions => `
[ca]
default_ca = lab
[lab]
database = index
new_certs_dir = .
serial = serial
default_md = sha256
policy = subject
x509_extensions = extensions
[subject]
organizationName = optional
commonName = supplied
[extensions]
${extensions.join('\n')}
`;

const inDays = days => new Date(Date.now() + days * DAY_MS).toISOString().replace(/[-:T]|\.\d+/g, '');

/** Makes a key and a certificate for it, which signs itself if it has no issuer. `chain` is appended to it. */
async function certify(parent, { subject, extensions, issuer, daysLeft, chain = '' }) {
    const folder = await mkdtemp(join(parent, 'certificate-'));
    const [keyFile, certFile] = [join(folder, 'key'), join(folder, 'cert')];
    const openssl = (words, ...rest) => run('openssl', [...words.split(' '), ...rest], folder);
    await writeFile(join(folder, 'config'), configWith(extensions));
    await writeFile(join(folder, 'index'), '');

    await openssl(
        'req -new -utf8 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key -out request -subj',
        subject,
    );
    const signer = issuer ? ['-cert', issuer.certFile, '-keyfile', issuer.keyFile] : ['-selfsign', '-keyfile', keyFile];
    const dates = ['-startdate', inDays(Math.min(daysLeft, 0) - 30), '-enddate', inDays(daysLeft)];
    const cert =
        (await openssl('ca -batch -notext -preserveDN -rand_serial -config config -in request', ...signer, ...dates)) +
        chain;

    await writeFile(certFile, cert);
    return { key: await readFile(keyFile, 'utf8'), cert, keyFile, certFile };
}

/** A throw-away CA, whose root is "NAME Root" and whose certificates are signed by "NAME Intermediate". */
export async function createAuthority(folder, name) {
    const asCa = { extensions: ['basicConstraints = critical, CA:true', 'keyUsage = critical, keyCertSign'], daysLeft: 365 };
    const root = await certify(folder, { ...asCa, subject: `/O=${name}/CN=${name} Root` });
    const intermediate = await certify(folder, { ...asCa, subject: `/O=${name}/CN=${name} Intermediate`, issuer: root });

    return {
        root,
        /**
         * @param {string[]} hosts Names and IP addresses. The first is the subject.
         * @param {{ daysLeft?: number, selfSigned?: boolean, issuer?: { subject: string, daysLeft: number } }} [options]
         *     With `daysLeft` below zero, it has expired. With `issuer`, it gets an intermediate of its own.
         * @returns {Promise<Identity>} Unless self-signed, `cert` is the leaf followed by the intermediate.
         */
        async issue(hosts, { daysLeft = 90, selfSigned = false, issuer } = {}) {
            const signer = issuer ? await certify(folder, { ...asCa, ...issuer, issuer: root }) : intermediate;
            return certify(folder, {
                subject: `/CN=${hosts[0]}`,
                extensions: [`subjectAltName = ${hosts.map(host => `${isIP(host) ? 'IP' : 'DNS'}:${host}`)}`],
                daysLeft,
                ...(!selfSigned && { issuer: signer, chain: signer.cert }),
            });
        },
    };
}
