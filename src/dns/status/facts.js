import { PROTOCOL_NAMES } from '../resolver';

const SKIPPED = ['skipped', null];

const PROBE_ERRORS = {
    timeout: 'It gave no answer in 3 seconds.',
    tls: 'Its certificate could not be verified.',
    refused: 'It refused the connection or the query.',
    local_network_denied: 'Sotto is not allowed to reach your local network.',
};

const LOOKUPS = {
    encrypted: ['pass', 'A fresh lookup through the system was answered, and the system reports that it was encrypted.'],
    unknown: [
        'warn',
        'A fresh lookup through the system was answered, but the system did not say whether it was encrypted.',
    ],
    cached: ['warn', 'Every answer came from the phone’s cache, which does not show how lookups travel.'],
    plain: ['fail', 'The system reports that it sent a lookup unencrypted.'],
    pending: ['fail', 'A lookup through the system got no answer in 3 seconds.'],
    failed: ['fail', 'A lookup through the system got no answer.'],
};

const REMEMBERED = 'That was at an earlier check of this configuration and network. The answers since have been cached.';

function either(holds, pass, fail) {
    if (holds === undefined) return SKIPPED;
    return holds ? ['pass', pass] : ['fail', fail];
}

function probeFact({ cause, facts: { probe, nameFound } }, name) {
    if (nameFound === false) return ['fail', 'This network’s DNS gives no address for it.'];
    if (cause === 'inspected')
        return [
            'warn',
            'Its certificate comes from a root installed on this phone, so the network may be answering in its name.',
        ];
    return either(probe?.ok, `${name} answered Sotto directly in ${probe?.ms} ms.`, PROBE_ERRORS[probe?.code]);
}

function lookupFact({ cause, facts: { lookup, remembered } }) {
    if (!lookup) return SKIPPED;
    if (cause === 'inspected') return ['warn', 'They are encrypted only as far as the network’s own equipment.'];
    const [outcome, detail] = LOOKUPS[lookup];
    return [outcome, remembered ? `${detail} ${REMEMBERED}` : detail];
}

/**
 * The four facts behind "Connected" in words, as `{ label, outcome, detail }`.
 *
 * @param {import('./judge').CheckResult} result
 */
export function describeFacts(result, { resolver: { name }, endpoint }) {
    const { applied, rulesApply } = result.facts;
    const protocol = PROTOCOL_NAMES[endpoint.protocol];
    const fact = (label, [outcome, detail]) => ({ label, outcome, detail });
    return [
        fact(
            'The setting is applied',
            either(
                applied,
                `The phone has ${name} over ${protocol}, with your rules.`,
                `The phone does not have ${name} selected with your latest settings.`,
            ),
        ),
        fact(
            'Your rules apply here',
            either(rulesApply, 'They call for protection on this network.', 'They leave this network out.'),
        ),
        fact('The resolver answers', probeFact(result, name)),
        fact('Lookups are encrypted', lookupFact(result)),
    ];
}
