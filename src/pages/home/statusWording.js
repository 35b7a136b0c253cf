import { PROTOCOL_NAMES } from '~/dns/resolver';

/**
 * @typedef {object} Wording
 * @property {string} headline
 * @property {keyof typeof import('~/global/theme').tones} tone
 * @property {string} summary
 * @property {{ title: string, message: string, remedies: string[], tone?: string }} [notice] The cause in full, and the
 *     ways out by their names in useRemedies. Those that do not apply just now are left out there.
 */

const off = (summary, notice) => ({ headline: 'Off', tone: 'neutral', summary, notice });
const offHere = (summary, notice) => ({ ...off(summary, notice), headline: 'Off on this network' });
const error = (summary, notice) => ({ headline: 'DNS error', tone: 'bad', summary, notice });
const caution = (headline, summary, notice) => ({ headline, tone: 'warning', summary, notice });

const FAILS_CLOSED = 'Sites won’t load until you switch or turn protection off.';
const ESCAPES = ['otherProtocol', 'previousResolver', 'checkNetwork', 'turnOff'];

const SETUP_NOTICES = {
    select: {
        title: 'Select Sotto in Settings',
        message: 'iOS needs this once. Open Settings › General › VPN & Device Management › DNS, and choose Sotto.',
        remedies: ['setUp'],
    },
    grant: {
        title: 'Set up Private DNS',
        message:
            'Set it by hand in Settings › Network & internet, or give Sotto a one-time permission to switch it with one tap.',
        remedies: ['setUp'],
    },
};

function unreachable({ name, protocol, alternative }, title, message) {
    if (!alternative) return { title, message: `${message} ${FAILS_CLOSED}`, remedies: ESCAPES };
    return {
        title: `This network seems to block ${protocol}`,
        message: `${name} can be reached over ${PROTOCOL_NAMES[alternative]} here. ${FAILS_CLOSED}`,
        remedies: ESCAPES,
    };
}

function whileConnected({ name, inspected }) {
    if (!inspected)
        return {
            headline: 'Connected',
            tone: 'good',
            summary: `Your DNS lookups are encrypted and go straight to ${name}.`,
        };
    return caution('Connected', `Your lookups are encrypted, but may be read on their way to ${name}.`, {
        title: 'This network seems to inspect connections',
        message: `The certificate for ${name} comes from a root that was installed on this phone, not from a public authority.`,
        remedies: ['checkNetwork'],
    });
}

function whileOff({ foreignHost, pendingSetup, name }) {
    if (foreignHost) {
        return off('Sotto is off, and another Private DNS is on.', {
            tone: 'warning',
            title: `This phone uses ${foreignHost}`,
            message: `Turning Sotto on replaces it with ${name}, along with any filtering that it does.`,
            remedies: pendingSetup ? ['setUp'] : [],
        });
    }
    return off('Tap to encrypt this phone’s DNS.', pendingSetup && { ...SETUP_NOTICES[pendingSetup], tone: 'warning' });
}

/**
 * The words for each cause in ~/dns/status/verdict.
 *
 * @type {Record<string, (context: object) => Wording>}
 */
export const WORDING = {
    checking: ({ enabled, name }) => ({
        headline: 'Checking',
        tone: 'neutral',
        summary: enabled ? `Making sure that your lookups reach ${name} encrypted.` : 'Reading the phone’s DNS setting.',
    }),
    connected: whileConnected,
    off: whileOff,
    trusted_network: () => offHere('You trust this Wi-Fi, so protection is not applied here.'),
    outside_mode: () => offHere('Your rules leave this network out, so protection is not applied here.'),
    unread_name: () =>
        offHere('The phone is not applying protection here.', {
            tone: 'warning',
            title: 'Network name unavailable',
            message:
                'Your rules most likely leave this Wi-Fi out. Sotto needs location permission to read its name and be sure.',
            remedies: ['openRules'],
        }),
    no_network: () => ({ ...error('Protection resumes when the phone is back online.'), headline: 'No network' }),
    finish_in_settings: ({ enabled, name, inUse }) =>
        caution('Finish in Settings', `This phone still uses ${inUse}.`, {
            title: enabled ? `Switch Private DNS to ${name}` : 'Turn Private DNS off',
            message: 'Without its one-time permission, Sotto cannot change this setting for you.',
            remedies: ['setUp', 'keepInUse'],
        }),
    still_on: ({ enabled, inUse }) =>
        caution('Still on', `This phone still uses ${inUse}.`, {
            title: enabled ? 'Your rules were not carried out' : 'The phone has not switched off',
            message: enabled
                ? 'They leave this network out. Rules lists what the phone needs to follow them.'
                : 'The last change did not go through, or the setting was changed outside Sotto.',
            remedies: enabled ? ['applyAgain', 'openRules'] : ['turnOff', 'keepInUse'],
        }),
    needs_setup: ({ name, pendingSetup }) => error(`This phone is not using ${name} yet.`, SETUP_NOTICES[pendingSetup]),
    changed_outside: ({ name, inUse }) =>
        error(`This phone is no longer using ${name}.`, {
            title: 'Private DNS was changed outside Sotto',
            message: `It now uses ${inUse ?? 'the network’s own DNS'}. Sotto leaves that alone until you say otherwise.`,
            remedies: ['applyAgain', 'turnOff'],
        }),
    not_applied: ({ name }) =>
        error(`This phone is not using ${name}.`, {
            title: 'The setting did not take effect',
            message: 'The phone has not applied the configuration on this network.',
            remedies: ['applyAgain', 'turnOff'],
        }),
    resolver_missing: () =>
        error('The resolver you chose is no longer available.', {
            title: 'Choose a resolver',
            message: 'Sotto never changes provider unasked, so the phone’s DNS setting stays as it was.',
            remedies: ['openResolvers', 'turnOff'],
        }),
    taken_over: ({ name, vpn }) =>
        error(`Your lookups are not going to ${name}.`, {
            title: vpn ? 'A VPN has taken over DNS' : 'Something else has taken over DNS',
            message: vpn
                ? 'While it is connected, the VPN handles your lookups. Disconnect it to use Sotto.'
                : 'Look for a VPN, another DNS profile or iCloud Private Relay in Settings.',
            remedies: ['checkAgain', 'openSettings'],
        }),
    timeout: context =>
        error(
            `${context.name} did not answer in 3\u00a0seconds.`,
            unreachable(context, 'The resolver is out of reach', 'This network may block it, or want you to sign in first.'),
        ),
    tls: context =>
        error(
            `The connection to ${context.name} could not be verified.`,
            unreachable(
                context,
                'Its certificate is not trusted',
                'It is invalid, or this network intercepts connections, as some do until you sign in.',
            ),
        ),
    refused: context =>
        error(
            `The request to ${context.name} was refused.`,
            unreachable(context, 'The resolver gave no answer', context.probeMessage),
        ),
    unusable: ({ name }) =>
        error(`${name} answers, but this phone cannot use it.`, {
            title: 'The system’s own lookups fail',
            message: `Check the resolver’s bootstrap IPs, port and certificate. ${FAILS_CLOSED}`,
            remedies: ESCAPES,
        }),
    unconfirmed_vpn: ({ name }) =>
        caution('Can’t confirm', `${name} is set and answers, but a VPN is up.`, {
            title: 'The VPN may be handling DNS',
            message: 'The system did not say how it sent the lookup. Disconnect the VPN to be sure.',
            remedies: ['checkAgain'],
        }),
    unconfirmed_name: ({ name }) =>
        caution('Can’t confirm', `${name} is set and answers, but your rules may leave this Wi-Fi out.`, {
            title: 'Network name unavailable',
            message: 'The system did not say how it sent the lookup, and Sotto needs location permission to read the name.',
            remedies: ['checkAgain', 'openRules'],
        }),
    os_silent: () =>
        caution('Can’t confirm', 'The phone did not report its DNS setting.', {
            title: 'The system did not answer',
            message: 'If this goes on, restart the phone.',
            remedies: ['checkAgain', 'openSettings'],
        }),
};
