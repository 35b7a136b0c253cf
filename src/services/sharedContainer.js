import { native } from './native';

/**
 * @typedef {object} CheckedStatus The result of a check, in Home's words.
 * @property {string} basis Of the `DnsStatus` that was checked. The result is dropped once that changes.
 * @property {string} cause
 * @property {'connected' | 'applied' | 'error' | 'off'} state 'applied' is on, with no recent check.
 * @property {string | null} errorCode timeout, tls, refused, disabled_by_os, no_network or unconfirmed.
 * @property {'good' | 'warning' | 'bad' | 'neutral'} tone
 * @property {string} headline
 * @property {string} summary
 * @property {string | null} resolverInUse The name of the resolver that lookups really go to, if that is known.
 * @property {string} networkLabel Empty when no check was made.
 * @property {string | null} checkedAt ISO 8601 with milliseconds, or null when no check was made.
 *
 * @typedef {object} SnapshotDetails
 * @property {2} version
 * @property {string} resolverName The selected resolver.
 * @property {string} footnote When the check was made or the pause ends, in words. Otherwise empty.
 * @property {boolean} switchOn Where the tile and the control stand. A tap turns off if it is true, and on if not.
 * @property {string | null} buttonLabel The widget's button for that tap. Null until set-up is done.
 * @property {{ title: string, body: string } | null} alert What Android must tell the user in a notification.
 * @property {number | null} expiresAt An hour after the check, or five minutes if its tone is 'bad', in milliseconds since 1970.
 * @property {StatusSnapshot | null} afterExpiry What to show from then on.
 *
 * @typedef {CheckedStatus & SnapshotDetails} StatusSnapshot What widgets, the tile, notifications and actions show. Native
 *     code builds it from the latest check, or without one from its own cause. It is never 'checking', since nothing
 *     would end that once the app is closed.
 *
 * @typedef {object} SharedContainer
 * @property {(checked: CheckedStatus | null) => Promise<void>} writeSnapshot Also redraws the widgets. Null drops the
 *     last check.
 */

/** @type {SharedContainer} */
export const sharedContainer = {
    writeSnapshot: checked => native.writeSnapshot(JSON.stringify(checked)),
};
