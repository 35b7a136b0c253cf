import * as v from 'valibot';

import { everConnects, FIRST_STATE, unlistedResolver } from './desiredState';
import { Rules, Server, Setting } from './formats';

/** The files of format 1, under the names that it gave them. */
export const FORMAT_1 = { wish: 'wish.json', plan: 'plan.json', lastApplied: 'lastApplied.json', ledger: 'ledger.json' };

const text = v.string();
const Wish = v.object({ enabled: v.boolean(), resolverId: v.nullable(text) });
const Profile = v.nullable(v.object({ config: Server, rules: Rules }));
const Ledger = v.object({ lastApplied: Profile, earlier: Setting, left: v.array(Setting) });
const Plan = v.object({
    onRules: Rules,
    resolvers: v.array(v.object({ id: text, name: text, key: text, config: v.nullish(Server), error: v.nullish(text) })),
    automationToken: v.nullish(text),
});

/**
 * Reads format 1 as format 2.
 *
 * @param {(name: string, schema: object) => any} read Gives null for a file that is absent or damaged.
 */
export const createFormat1Reader = read => ({
    config() {
        const plan = read(FORMAT_1.plan, Plan);
        if (!plan) return null;
        const resolvers = plan.resolvers.map(({ config, error, ...names }) => ({
            ...names,
            server: config ?? null,
            error: error ?? null,
        }));
        return { version: 2, resolvers, automationToken: plan.automationToken ?? null, wording: null };
    },

    /** If the plan has lost the selected resolver, the phone stays on the last one that was applied. */
    desired(wishFile) {
        const wish = read(wishFile, Wish);
        if (!wish) return null;
        const plan = read(FORMAT_1.plan, Plan);
        const applied = read(FORMAT_1.lastApplied, Profile) ?? read(FORMAT_1.ledger, Ledger)?.lastApplied;
        const listed = plan?.resolvers.find(({ id, config }) => config && [null, id].includes(wish.resolverId));

        let resolver = applied ? unlistedResolver(applied.config, wish.resolverId) : null;
        if (listed) resolver = { id: listed.id, name: listed.name, server: listed.config };
        const rules = plan?.onRules ?? (applied && everConnects(applied.rules) ? applied.rules : null);
        const saysEnough = !wish.enabled || (resolver !== null && rules !== null);
        return saysEnough ? { ...FIRST_STATE, enabled: wish.enabled, resolver, rules } : null;
    },

    rules: () => read(FORMAT_1.plan, Plan)?.onRules ?? null,

    ownership() {
        const ledger = read(FORMAT_1.ledger, Ledger);
        if (!ledger?.lastApplied || !everConnects(ledger.lastApplied.rules)) return null;
        const { lastApplied, left } = ledger;
        // Where the rules had protection off, format 1 had given the earlier setting back, and kept it only in `left`.
        const givenBack =
            left.length === 1 && !(left[0].mode === 'hostname' && left[0].specifier === lastApplied.config.serverName);
        return {
            version: 2,
            earlier: givenBack ? left[0] : ledger.earlier,
            written: left,
            resolver: unlistedResolver(lastApplied.config),
        };
    },
});
