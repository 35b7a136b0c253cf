import { native } from './native';

/**
 * @typedef {object} Wish What the user asked for: the one home of the settings "enabled" and "active resolver".
 *     Before the first change it reads `{ enabled: false, resolverId: null, revision: 0 }`.
 * @property {boolean} enabled
 * @property {string | null} resolverId Null means the first resolver of the plan.
 * @property {number} revision Goes up by one with each change, whoever makes it.
 *
 * @typedef {object} PlannedResolver
 * @property {string} id
 * @property {string} name
 * @property {string} key The name as actions match it: trimmed, in Unicode NFC and in lower case.
 * @property {import('./dnsApplier').Config | null} config Null when this phone cannot apply the resolver.
 * @property {string | null} error Why "Set resolver" refuses this name: it is ambiguous, or cannot be applied.
 *
 * @typedef {object} Plan Every decision that native code needs while the app is closed, made beforehand.
 * @property {1} version
 * @property {import('~/dns/rules').Rule[]} onRules The rules to apply while the wish is on.
 * @property {import('~/dns/rules').Rule[]} offRules The rules to apply while it is off.
 * @property {PlannedResolver[]} resolvers
 * @property {string | null} automationToken What Android's automation receiver demands. Null switches the receiver off.
 *
 * @typedef {object} StatusSnapshot What widgets and "Get status" show. It is never 'checking', since nothing would end that
 *     once the app is closed: a change that the OS took and nobody has checked is 'applied'.
 * @property {'connected' | 'applied' | 'error' | 'off'} state
 * @property {string} resolverName
 * @property {string} networkLabel Empty when whoever wrote the snapshot did not look at the network.
 * @property {string | null} errorCode timeout, tls, refused, disabled_by_os, no_network or unconfirmed.
 * @property {string | null} checkedAt ISO 8601 with milliseconds, or null when no check was made.
 *
 * @typedef {object} SharedContainer
 * @property {() => Promise<Wish>} readWish
 * @property {(change: { enabled?: boolean, resolverId?: string }) => Promise<Wish>} changeWish Merges the change into the
 *     stored wish in one step, so that it cannot undo what the tile or an action did to the other field. Applies nothing.
 * @property {(plan: Plan) => Promise<void>} writePlan
 * @property {(snapshot: StatusSnapshot) => Promise<void>} writeSnapshot Also redraws the widgets.
 */

/** @type {SharedContainer} */
export const sharedContainer = {
    readWish: async () => JSON.parse(await native.readWish()),
    changeWish: async change => JSON.parse(await native.changeWish(JSON.stringify(change))),
    writePlan: plan => native.writePlan(JSON.stringify(plan)),
    writeSnapshot: snapshot => native.writeSnapshot(JSON.stringify(snapshot)),
};
