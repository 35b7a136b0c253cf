import { MESSAGES as ERROR_MESSAGES } from '../failure';
import { NATIVE_CAUSES, OTHER_DNS } from './wording';

/**
 * @typedef {object} NativeWording Every sentence that an action, tile, widget or notification may show.
 * @property {typeof NATIVE_CAUSES} statuses
 * @property {typeof MESSAGES} messages An error's message has the error's code as its key.
 */

const MESSAGES = {
    not_set_up: 'Open Sotto once to set it up.',
    resolver_not_found: 'Resolver not found',
    needs_grant: `${ERROR_MESSAGES.needs_grant} Open Sotto to set it up.`,
    nothing_to_pause: ERROR_MESSAGES.nothing_to_pause,
    wrong_token: 'Automation is off in Sotto, or the token is wrong.',
    disabled_by_os: ERROR_MESSAGES.disabled_by_os,
    storage: ERROR_MESSAGES.storage,
    state_unreadable: ERROR_MESSAGES.state_unreadable,
    watcher_unavailable: ERROR_MESSAGES.watcher_unavailable,

    selected: '{resolver} is selected.',
    other_dns: OTHER_DNS,
    unlisted_resolver: 'Your earlier resolver',
    checked: 'Checked at {time}',
    footnote_paused_timed: 'Until {time}',
    footnote_paused_network: 'Until you leave this Wi-Fi',
    footnote_paused_until_resumed: 'Until you resume',
    footnote_paused_on_one_wifi: 'Until you leave it',
    turn_on: 'Turn on',
    turn_off: 'Turn off',
    resume: 'Resume',
    pause: 'Pause 15 minutes',
    use_resolver: 'Use {resolver}',

    reminder_title: 'Resume protection?',
    reminder_timed: 'Sotto is still paused, so networks can read your lookups.',
    reminder_network: 'Sotto is still paused on the Wi-Fi where you paused it.',
    watcher_stopped_title: 'Your network rules are not being followed',
    watcher_stopped_body: 'Android stopped Sotto, so protection stays on everywhere. Open Sotto to start the rules again.',
    stood_down_title: 'Private DNS was changed in Settings',
    stood_down_body: 'Sotto leaves it alone, and does not protect this phone until you turn it on again.',
};

/**
 * What native code says until the app has sent its own wording. `npm run wording` copies it into the Swift and Kotlin.
 *
 * @type {NativeWording}
 */
export const DEFAULT_WORDING = { statuses: NATIVE_CAUSES, messages: MESSAGES };

/** @returns {NativeWording} */
export const nativeWording = ruleHeadline => ({
    statuses: { ...NATIVE_CAUSES, on_by_rules: { ...NATIVE_CAUSES.on_by_rules, headline: ruleHeadline } },
    messages: MESSAGES,
});
