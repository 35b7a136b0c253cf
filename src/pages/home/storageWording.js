import { needsConsent } from '~/store/storage/damage';

export const DOCUMENT_WORDING = {
    data: {
        unreadableTitle: 'Your saved resolvers and rules could not be read',
        untouched: 'Nothing is saved over them, and this phone keeps the resolver and rules that it has.',
        startAfresh: 'Your custom resolvers, rules and settings are erased from this phone. This cannot be undone.',
    },
    history: {
        unreadableTitle: 'Your History could not be read',
        untouched: 'Tools still work, but their results are not kept.',
        startAfresh: 'The results of earlier tool runs are erased from this phone.',
    },
};

function resolversCalled(names) {
    if (names.length > 1) return `${names.length} resolvers`;
    return names[0] ? `“${names[0]}”` : 'a resolver';
}

/** By the kind of damage, in the order shown. Each gets the resolver names in the entries of that kind. */
const SENTENCES = {
    all_resolvers: () => 'Your custom resolvers are damaged, and need adding again.',
    all_settings: () => 'Your rules and settings are back to their defaults.',
    resolver: names => `The address of ${resolversCalled(names)} is damaged, and needs adding again in Resolvers.`,
    resolver_detail: names => `A detail of ${resolversCalled(names)} was reset. Check it in Resolvers.`,
    protected_wifi: () => 'An included Wi-Fi was lost. Tap OK, then add it again in Rules.',
    rule_mode: () => 'The mode in Rules was reset to “Always on”.',
    rule: () => 'A Wi-Fi name or an exception was lost. Check Rules.',
    setting: () => 'A setting was reset. Check Settings.',
    sync: () => 'A sync record was damaged. The next sync replaces it.',
    history: () => 'Damaged results were set aside. “Clear History” in Settings erases them too.',
};

function titleFor(kinds) {
    if (kinds.includes('history')) return 'Part of your History could not be read';
    if (kinds.includes('all_resolvers') && kinds.includes('all_settings')) return DOCUMENT_WORDING.data.unreadableTitle;
    return 'Part of your saved data could not be read';
}

/** @returns {{ title: string, message: string }} */
export function describeDamage(damage) {
    const namesOf = kind => damage.filter(entry => entry.kind === kind).map(({ name }) => name);
    const found = Object.keys(SENTENCES).filter(kind => namesOf(kind).length > 0);
    // Sync records mend themselves, so they are mentioned only if nothing else was damaged.
    const kinds = found.length > 1 ? found.filter(kind => kind !== 'sync') : found;

    const sentences = kinds.map(kind => SENTENCES[kind](namesOf(kind)));
    if (needsConsent(damage)) sentences.push('Until you tap OK, this phone keeps the rules that it had.');
    return { title: titleFor(kinds), message: sentences.join(' ') };
}
