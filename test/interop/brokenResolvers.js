import { createServer } from 'node:net';

import { peerOf } from '~/dns/resolver';

import { CLOSED, hostsOf } from './lab';

const servingCertificate = issue => async (lab, endpoint) => {
    const { host, port } = peerOf(endpoint);
    const { ports } = await lab.startResolver({ identity: await issue(lab.authority, host) });
    lab.network.route(hostsOf(endpoint), port, ports[endpoint.protocol]);
};

/** Ways for a resolver to be broken. `inflict(lab, endpoint)` breaks it at its name and at each of its addresses. */
export const BROKEN_RESOLVERS = [
    {
        problem: 'a certificate for another name',
        code: 'tls',
        inflict: servingCertificate(ca => ca.issue(['other.lab.test'])),
    },
    {
        problem: 'an expired certificate',
        code: 'tls',
        inflict: servingCertificate((ca, host) => ca.issue([host], { daysLeft: -1 })),
    },
    {
        problem: 'a self-signed certificate',
        code: 'tls',
        inflict: servingCertificate((ca, host) => ca.issue([host], { selfSigned: true })),
    },
    {
        problem: 'a closed port',
        code: 'refused',
        inflict: (lab, endpoint) => lab.network.route(hostsOf(endpoint), peerOf(endpoint).port, CLOSED),
    },
    {
        problem: 'a silent port',
        code: 'timeout',
        inflict: (lab, endpoint) => lab.serve(hostsOf(endpoint), peerOf(endpoint).port, silentServer()),
    },
];

export const silentServer = () => createServer(socket => socket.on('error', () => socket.destroy()).resume());
