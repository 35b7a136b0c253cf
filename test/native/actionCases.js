import { buildPlan } from '~/dns/plan';
import { PRESETS } from '~/dns/presets';

import cases from '../fixtures/actionCases.json';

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
 *     `applied` is the `{ config, rules }` that the OS took from this action. The table leaves out what does not change.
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

/**
 * The table of actions for one kind of phone, each case with the plan that the app itself would write there.
 *
 * @param {'iphone' | 'android'} kind
 * @returns {ActionCase[]}
 */
export function actionCases(kind) {
    const { protocols, never } = PHONES[kind];
    const plan = buildPlan({ resolvers, settings, protocols, presetProtocol: protocols[0], locationDenied: false });
    const fromPlan = ({ resolverId, rules }) => ({
        config: plan.resolvers.find(({ id }) => id === resolverId).config,
        rules: plan[rules],
    });
    return cases
        .filter(({ phone }) => phone !== never)
        .map(({ expected: { applied, ...expected }, ...given }) => ({
            ...given,
            plan: given.phone === 'unplanned' ? null : plan,
            expected: {
                wish: given.wish,
                snapshot: given.snapshot,
                applied: applied ? fromPlan(applied) : null,
                ...expected,
            },
        }));
}
