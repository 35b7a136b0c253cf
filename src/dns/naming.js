import { nameKey } from './resolver';
import { MAX_NAME_LENGTH } from './schema';

/** Returns a function that gives each name a form that no resolver has: "Kids", then "Kids 2". */
export function createNamer(resolvers) {
    const taken = new Set(resolvers.map(({ name }) => nameKey(name)));
    const lastNumber = new Map();
    return wanted => {
        let name = wanted;
        while (taken.has(nameKey(name))) {
            lastNumber.set(wanted, (lastNumber.get(wanted) ?? 1) + 1);
            const suffix = ` ${lastNumber.get(wanted)}`;
            name =
                [...wanted]
                    .slice(0, MAX_NAME_LENGTH - suffix.length)
                    .join('')
                    .trimEnd() + suffix;
        }
        taken.add(nameKey(name));
        return name;
    };
}
