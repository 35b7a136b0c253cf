import { PROTOCOL_NAMES } from '../resolver';
import { isPortBlocked } from './judge';
import { CAUSES } from './wording';

/**
 * @typedef {object} Notice What Home adds beneath a status: the cause in full, and the ways through.
 * @property {string} title
 * @property {string} message
 * @property {string[]} remedies By their names in useRemedies, the main one first. Those that do not apply just now are
 *     left out there.
 * @property {string} [tone] If it differs from the status's.
 *
 * @typedef {object} NoticeContext
 * @property {import('~/services/dnsApplier').DnsStatus} os
 * @property {import('~/services/networkMonitor').Network} network
 * @property {import('./judge').Facts} facts
 * @property {string} name The selected resolver's.
 */

const notice = (title, message, ...remedies) => ({ title, message, remedies });

const WAYS_AROUND = ['otherProtocol', 'previousResolver', 'pause', 'checkNetwork'];

function selectNotice(wasSelected) {
    const steps = 'Open Settings › General › VPN & Device Management › DNS, and choose Sotto.';
    if (wasSelected) return notice('Sotto is no longer selected', steps, 'setUp');
    return notice('Select Sotto in Settings', `iOS needs this once. ${steps}`, 'setUp');
}

function setupNotice({ os }) {
    if (!os.capabilities.needsGrant) return selectNotice(os.desired.wasSelected);
    if (os.inUse) {
        const message = 'If you meant to enter Sotto’s hostname, check the spelling. Otherwise you can keep this one.';
        return notice(`This phone uses ${os.inUse.name}`, message, 'setUp', 'keepInUse');
    }
    const message = 'Set it by hand in Settings, or give Sotto a one-time permission to switch it with one tap.';
    return notice('Set up Private DNS', message, 'setUp');
}

function changedOutside({ os, name }) {
    if (!os.capabilities.needsGrant) return selectNotice(true);
    const title = `Private DNS is no longer ${name}`;
    const message = 'Sotto leaves a change made in Settings alone until you say otherwise.';
    return notice(title, message, os.setupDone ? 'switchBack' : 'setUp', 'keepInUse');
}

const otherRoute = (name, { protocol }) => `${name} can be reached over ${PROTOCOL_NAMES[protocol]} here.`;

function wayAround({ facts: { alternative }, os, name }) {
    if (alternative?.usable) return otherRoute(name, alternative);
    return os.setupDone ? 'You can pause protection meanwhile.' : 'To get online meanwhile, set Private DNS to Automatic.';
}

const unreachable = (title, message) => context => notice(title, `${message} ${wayAround(context)}`, ...WAYS_AROUND);

function portBlocked({ facts: { alternative }, os, name }) {
    if (alternative?.usable) return notice('Another route works', otherRoute(name, alternative), 'otherProtocol', 'pause');
    const title = os.setupDone ? 'Pause to get online' : 'To get online, set Private DNS to Automatic';
    return notice(title, `This phone has no other private route to ${name}.`, 'pause');
}

function certificateError({ os, facts }) {
    const { userRoot, otherHost, outsideDates } = facts.certificate ?? {};
    const addresses = os.capabilities.usesBootstrapIps ? 'address and bootstrap IPs' : 'address';
    if (userRoot) return 'This network inspects connections, and the phone does not accept that for DNS.';
    if (otherHost) return `The certificate was issued for another name. Check the resolver’s ${addresses}.`;
    return outsideDates
        ? 'The certificate has expired, or the phone’s date is wrong.'
        : 'No authority that this phone trusts has issued the certificate.';
}

function untrustedCertificate(context) {
    const usual = unreachable('Its certificate is not trusted', certificateError(context))(context);
    if (!context.facts.certificate?.outsideDates) return usual;
    return { ...usual, remedies: ['previousResolver', 'pause', 'openDateSettings'] };
}

/** For a portal where the Private DNS is not Sotto's to pause. */
export const SIGN_IN_BY_HAND = notice(
    'Sign in to this Wi-Fi',
    'Tap Android’s sign-in notification. If its page will not open, set Private DNS to Automatic until you have signed in.',
    'openDnsSettings',
);

function portal({ os }) {
    if (!os.setupDone) return SIGN_IN_BY_HAND;
    const message = 'The button pauses protection and opens the sign-in page. It resumes when you come back signed in.';
    const otherWays = os.capabilities.flagsPortals ? [] : ['checkNetwork'];
    return notice('Pause to sign in', message, 'signIn', ...otherWays);
}

function outOfReachAfterSignIn({ os, facts, name }) {
    const title = isPortBlocked(facts) ? CAUSES.port_blocked.headline : 'Signing in was not enough';
    if (facts.alternative?.usable) {
        return notice(title, `${otherRoute(name, facts.alternative)} Using it ends the pause.`, 'otherProtocol');
    }
    const ending = os.desired.pause.wifi ? 'Protection comes back when you leave this Wi-Fi.' : 'Resume on another network.';
    return notice(title, ending, 'checkNetwork');
}

const LOCATION_STEPS = {
    undetermined: 'Allow location “all the time”',
    foreground: 'Allow location “all the time”',
    denied: 'Allow precise location “all the time”',
    granted: 'Turn the phone’s location on',
};

/** @type {Partial<Record<import('./wording').Cause, (context: NoticeContext) => Notice | null>>} */
export const NOTICES = {
    off: context => (context.os.setupDone ? null : { ...setupNotice(context), tone: 'warning' }),
    off_other_dns: ({ os, name }) => {
        const replaces = os.inUse.name !== name;
        const effect = replaces ? `replaces it with ${name}, so any filtering that it does stops` : 'takes it over';
        return {
            ...notice(`Keep ${os.inUse.name}?`, `Turning Sotto on ${effect}.`, 'keepInUse'),
            tone: 'warning',
        };
    },
    needs_setup: setupNotice,
    changed_outside: changedOutside,
    finish_in_settings: ({ os, name }) =>
        notice(
            os.desired.enabled ? `Switch Private DNS to ${name}` : 'Set Private DNS to Automatic',
            'Without its one-time permission, Sotto cannot change this setting for you.',
            'setUp',
            'keepInUse',
        ),
    not_applied: () =>
        notice('The change did not take effect', 'The phone still has its earlier DNS setting.', 'applyAgain'),
    still_on: () => notice('The phone has not switched', 'It did not accept the last change.', 'applyAgain'),
    os_silent: () => notice('The system did not answer', 'If this goes on, restart the phone.', 'checkAgain'),
    bug: () =>
        notice(
            'The check did not finish',
            'Your DNS setting is unaffected. “Copy log” in Settings has the details.',
            'checkAgain',
        ),

    portal,
    portal_likely: portal,
    paused_out_of_reach: outOfReachAfterSignIn,
    port_blocked: portBlocked,
    wrong_clock: () =>
        notice(
            'The phone’s clock looks wrong',
            'In Settings, under Date & Time, let the phone set it automatically.',
            'openDateSettings',
            'pause',
        ),
    name_not_found: unreachable('Its name gets no address', 'This network may block the name, or it may be mistyped.'),
    timeout: unreachable('The resolver is out of reach', 'It may be down, or this network may block it.'),
    tls: untrustedCertificate,
    refused: context => unreachable('The resolver gave no answer', context.facts.probe.message)(context),
    unusable: unreachable(
        'The phone cannot use this resolver',
        'If it is your own, check its address and its certificate chain.',
    ),
    slow: () => notice('Sites may open slowly', 'The network or the resolver is slow just now.', 'checkAgain'),
    local_network_denied: () =>
        notice(
            'Allow Local Network',
            'Sotto needs that permission to check a resolver on your own network.',
            'openAppSettings',
        ),
    inspected: ({ facts: { alternative }, name }) =>
        notice(
            'This network seems to inspect connections',
            `The certificate for ${name} comes from a root that was installed on this phone. ${alternative?.usable ? `${PROTOCOL_NAMES[alternative.protocol]} is not inspected here.` : 'Use another network for anything private.'}`,
            'otherProtocol',
            'checkNetwork',
        ),
    needs_location: ({ network }) =>
        notice(
            LOCATION_STEPS[network.location],
            'Sotto needs it to read Wi-Fi names while it is closed. It never reads where you are.',
            'allowLocation',
        ),

    vpn: () => notice('Disconnect the VPN to use Sotto', 'While a VPN is connected, iOS puts its DNS first.', 'checkAgain'),
    taken_over: () =>
        notice(
            'Something else has taken over DNS',
            'Look for a VPN, another DNS profile or iCloud Private Relay in Settings.',
            'checkAgain',
        ),
    unread_name: () => ({
        ...notice(
            'Network name unavailable',
            'Your rules most likely leave this Wi-Fi out. Sotto needs location to read its name and be sure.',
            'allowLocation',
        ),
        tone: 'warning',
    }),
    unconfirmed_vpn: () =>
        notice('Disconnect the VPN to be sure', 'The system did not say how it sent a lookup.', 'checkAgain'),
    unconfirmed_name: () =>
        notice(
            'Network name unavailable',
            'The system did not say how it sent a lookup, and Sotto needs location to read the name.',
            'allowLocation',
        ),
    unconfirmed_cache: () =>
        notice(
            'Every answer came from the phone’s cache',
            'A cached answer does not show how lookups travel. A fresh one is due within minutes.',
            'checkAgain',
        ),
};
