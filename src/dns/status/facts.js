import { PROTOCOL_NAMES } from '../resolver';

const SKIPPED = ['skipped', null];

const PROBE_FAILURES = {
    timeout: 'It gave no answer in 3 seconds.',
    tls: 'Its certificate could not be verified.',
    refused: 'It refused the connection or the query.',
};

const LOOKUPS = {
    encrypted: ['pass', 'A fresh lookup through the system was answered, and the system reports that it was encrypted.'],
    unknown: ['warn', 'A lookup through the system was answered, but the system did not say whether it was encrypted.'],
    plain: ['fail', 'The system reports that it sent a lookup unencrypted.'],
    failed: ['fail', 'A lookup through the system got no answer.'],
};

function either(holds, pass, fail) {
    if (holds === undefined) return SKIPPED;
    return holds ? ['pass', pass] : ['fail', fail];
}

/** A verdict's four facts in words, as `{ label, outcome, detail }`. */
export function describeFacts({ facts: { held, rulesApply, probe, lookup } }, { resolver: { name }, endpoint }) {
    const protocol = PROTOCOL_NAMES[endpoint.protocol];
    const fact = (label, [outcome, detail]) => ({ label, outcome, detail });
    return [
        fact(
            'The phone has the setting',
            either(held, `The system has ${name} selected, over ${protocol}.`, `The system does not have ${name} selected.`),
        ),
        fact(
            'Your rules apply here',
            either(rulesApply, 'They call for protection on this network.', 'They leave this network out.'),
        ),
        fact(
            'The resolver answers',
            either(
                probe?.ok,
                `${name} answered a direct query in ${Math.round(probe?.ms)} ms.`,
                PROBE_FAILURES[probe?.code],
            ),
        ),
        fact('Lookups are encrypted', LOOKUPS[lookup] ?? SKIPPED),
    ];
}
