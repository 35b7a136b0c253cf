/**
 * @typedef {object} StatusWording How every surface tells one cause. In the text, {resolver} stands for the selected
 *     resolver, {inUse} for the one that the phone is set to, and {time} for the end of the pause.
 * @property {'checking' | 'connected' | 'applied' | 'error' | 'off'} state
 * @property {string | null} errorCode
 * @property {'good' | 'warning' | 'bad' | 'neutral'} tone
 * @property {string} headline
 * @property {string} summary
 *
 * @typedef {keyof typeof NATIVE_CAUSES} NativeCause
 * @typedef {keyof typeof CAUSES} Cause
 */

const wording = (state, tone, errorCode, headline, summary) => ({ state, errorCode, tone, headline, summary });
const applied = (...words) => wording('applied', 'good', null, ...words);
const off = (...words) => wording('off', 'neutral', null, ...words);
const paused = (...words) => wording('off', 'warning', null, ...words);
const warning = (...words) => wording('error', 'warning', ...words);
const error = (...words) => wording('error', 'bad', ...words);

/** The causes that native code can tell by itself, with no traffic and with the app closed. */
export const NATIVE_CAUSES = {
    on: applied('On', 'This phone is set to use {resolver}.'),
    on_by_rules: applied('On, where your rules allow', 'The phone follows your rules, with {resolver}.'),
    off: off('Off', 'Sotto is not encrypting this phone’s DNS.'),
    off_other_dns: off('Off', 'This phone uses its own Private DNS, {inUse}.'),
    trusted_network: off('Off on this network', 'You trust this Wi-Fi, so protection is not applied here.'),
    outside_mode: off('Off on this network', 'Your rules leave this network out, so protection is not applied here.'),
    paused_timed: paused('Paused', 'Protection comes back at {time}.'),
    paused_network: paused('Paused', 'Protection comes back when you leave this Wi-Fi, or at {time}.'),
    paused_until_resumed: paused('Paused', 'Protection comes back when you resume, or open Sotto after {time}.'),
    paused_on_one_wifi: paused('Paused on one Wi-Fi', 'On every other network, the phone follows your rules.'),
    needs_setup: error('disabled_by_os', 'Set-up needed', 'This phone is not using {resolver} yet.'),
    finish_in_settings: warning('disabled_by_os', 'Finish in Settings', 'This phone still uses {inUse}.'),
    changed_outside: error('disabled_by_os', 'Was changed in Settings', 'This phone now uses {inUse}.'),
    not_applied: error('disabled_by_os', 'DNS error', 'The phone has not taken your latest change.'),
    still_on: warning('disabled_by_os', 'Still on', 'This phone is still set to use {inUse}.'),
    os_silent: warning('unconfirmed', 'Can’t confirm', 'The phone did not report its DNS setting or its network.'),
};

/** Every cause. Those added here are known only to the open app. */
export const CAUSES = {
    ...NATIVE_CAUSES,
    checking: wording('checking', 'neutral', null, 'Checking', 'Finding out where this phone’s lookups go.'),
    connected: wording(
        'connected',
        'good',
        null,
        'Connected',
        'Your DNS lookups are encrypted and go straight to {resolver}.',
    ),
    paused_here: paused('Paused', 'Protection comes back when you leave this Wi-Fi.'),
    paused_for_sign_in: paused('Paused', 'Sign in, then return here. Protection comes back once {resolver} answers.'),
    paused_out_of_reach: paused('Paused', '{resolver} is still out of reach, so the pause goes on.'),
    unread_name: off('Off on this network', 'The phone is not applying protection here.'),
    no_network: error('no_network', 'No network', 'Protection resumes when the phone is back online.'),
    portal: error('timeout', 'This Wi-Fi needs a sign-in', '{resolver} is out of reach until you sign in.'),
    portal_likely: error('timeout', 'This Wi-Fi may need a sign-in', '{resolver} cannot be reached from here.'),
    port_blocked: error('timeout', 'This network blocks port 853', 'Encrypted DNS to {resolver} cannot get through.'),
    wrong_clock: error('tls', 'Check the date and time', 'With a wrong clock, this phone cannot verify {resolver}.'),
    name_not_found: error('refused', 'DNS error', 'This network’s DNS will not find {resolver}.'),
    local_network_denied: warning('refused', 'Can’t confirm', 'Sotto is not allowed to reach {resolver} on your network.'),
    timeout: error('timeout', 'DNS error', '{resolver} did not answer in 3\u00a0seconds.'),
    tls: error('tls', 'DNS error', 'The connection to {resolver} could not be verified.'),
    refused: error('refused', 'DNS error', 'The request to {resolver} was refused.'),
    unusable: error('refused', 'DNS error', '{resolver} can be reached, but the phone’s own lookup got no answer.'),
    taken_over: error('disabled_by_os', 'DNS error', 'Your lookups are not going to {resolver}.'),
    slow: warning('timeout', 'Slow connection', 'Lookups work, but {resolver} took over 3\u00a0seconds to answer.'),
    inspected: warning('tls', 'Lookups may be read', 'This network may open them on their way to {resolver}.'),
    vpn: warning('disabled_by_os', 'A VPN is handling DNS', 'Your lookups go to the VPN, and not to {resolver}.'),
    needs_location: warning(
        'disabled_by_os',
        'Rules need location',
        'Until they have it, {resolver} is used on every Wi-Fi.',
    ),
    unconfirmed_vpn: warning('unconfirmed', 'Can’t confirm', '{resolver} is set, but a VPN may be handling DNS.'),
    unconfirmed_name: warning('unconfirmed', 'Can’t confirm', '{resolver} is set, but your rules may leave this Wi-Fi out.'),
    unconfirmed_cache: warning('unconfirmed', 'Can’t confirm', '{resolver} answers, but the phone made no fresh lookup.'),
    bug: warning('unconfirmed', 'Can’t confirm', 'Sotto ran into a bug while checking.'),
};

/** What {inUse} becomes when the phone is set to no resolver that Sotto can see. */
export const OTHER_DNS = 'the network’s DNS, or another app’s';

/** Replaces each {name} in one pass, so that braces in a resolver's name stay as they are. */
export const fillIn = (text, values) => text.replace(/\{(\w+)\}/g, (_, name) => values[name]);
