import * as v from 'valibot';

/** Repairs that could leave the phone with less protection than the user chose. The OS gets none until the user has seen it. */
const NEEDS_CONSENT = ['all_settings', 'all_resolvers', 'protected_wifi'];

const ONE_ITEM = ['resolver', 'resolver_detail', 'rule_mode', 'rule', 'setting', 'sync', 'history'];

/** One thing that was mended or set aside. It is stored in its document until the user acknowledges it. */
export const Damage = v.object({
    kind: v.picklist([...NEEDS_CONSENT, ...ONE_ITEM]),
    /** A resolver's name, if that could be read. */
    name: v.optional(v.string()),
});

export const needsConsent = damage => damage.some(({ kind }) => NEEDS_CONSENT.includes(kind));

/** Whether the store holds the user's own version of a document, which may be applied, synced and saved over. */
export const isUsable = ({ status, damage }) => status === 'ready' && !needsConsent(damage);

/**
 * @callback ReportDamage
 * @param {string} kind
 * @param {unknown} original The damaged value, which is set aside.
 * @param {string} [name]
 */
