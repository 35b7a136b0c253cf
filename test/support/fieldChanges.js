/** Undefined removes the field. */
const WRONG_VALUES = [undefined, null, 7, 'x y', true, [], {}];

const pathsIn = value =>
    typeof value === 'object' && value !== null
        ? Object.keys(value).flatMap(key => [[key], ...pathsIn(value[key]).map(path => [key, ...path])])
        : [];

/** Every way to remove one field of a JSON value, at any depth, or to give it one of these values. */
export const fieldChanges = (original, values = WRONG_VALUES) =>
    pathsIn(original).flatMap(path =>
        values.map(value => {
            const changed = JSON.parse(JSON.stringify(original));
            path.slice(0, -1).reduce((parent, key) => parent[key], changed)[path.at(-1)] = value;
            return { path, value, text: JSON.stringify(changed) };
        }),
    );
