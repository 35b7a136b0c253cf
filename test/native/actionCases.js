import { buildPlan } from '~/dns/plan';
import { PRESETS } from '~/dns/presets';

import table from '../fixtures/actionCases.json';

/**
 * @typedef {object} ActionCase
 * @property {string} name
 * @property {'ready' | 'unplanned' | 'refusing' | 'unselected' | 'ungranted'} phone In order: all is well; the app has
 *     never run; the OS rejects every write; iOS has not selected Sotto; Android lacks the grant.
 * @property {import('~/services/sharedContainer').Plan | null} plan
 * @property {import('~/services/sharedContainer').Wish} wish
 * @property {import('~/services/sharedContainer').StatusSnapshot | null} snapshot
 * @property {{ type: 'setResolver' | 'turnOn' | 'turnOff' | 'getStatus', name?: string }} action
 * @property {{ ok: boolean, message: string, wish: object, applied: object | null, snapshot: object | null }} expected
 *     `applied` is the `{ config, rules }` that the OS took from this action.
 */

const PHONES = {
    iphone: { protocols: ['doh', 'dot'], never: 'ungranted' },
    android: { protocols: ['dot'], never: 'unselected' },
};

const custom = (id, name, port = 853) => ({
    id,
    name,
    protocol: 'dot',
    serverName: `${id}.example.net`,
    port,
    bootstrapIps: ['192.0.2.53'],
    isPreset: false,
});

const resolvers = [
    ...PRESETS,
    custom('home-lab', 'Home lab'),
    custom('cafe', 'Café'),
    custom('twin-1', 'Twin'),
    custom('twin-2', 'twin'),
    custom('odd-port', 'Odd port', 8853),
];

const settings = { ruleMode: 'always', includeSsids: [], excludeSsids: ['Up, Stairs'], automationToken: null };

/** An action that applies nothing changes nothing. One that does adds one to the revision, and claims no check. */
function inFull({ applied, wish, snapshot, ...outcome }, start, plan) {
    if (!applied) return { ...outcome, ...start, applied: null };
    return {
        ...outcome,
        wish: { ...wish, revision: start.wish.revision + 1 },
        applied: { config: plan.resolvers.find(({ id }) => id === applied.resolverId).config, rules: plan[applied.rules] },
        snapshot: { networkLabel: '', errorCode: null, checkedAt: null, ...snapshot },
    };
}

/**
 * The table of actions for one kind of phone, each case with the plan that the app itself would write there.
 *
 * @param {'iphone' | 'android'} kind
 * @returns {ActionCase[]}
 */
export function actionCases(kind) {
    const { protocols, never } = PHONES[kind];
    const plan = buildPlan({ resolvers, settings, protocols, locationDenied: false });
    return table.cases
        .filter(({ given }) => given.phone !== never)
        .map(({ name, given: { phone, start, action }, expected }) => ({
            name,
            phone,
            plan: phone === 'unplanned' ? null : plan,
            ...table.starts[start],
            action,
            expected: inFull(expected, table.starts[start], plan),
        }));
}
