export const isObject = value => typeof value === 'object' && value !== null && !Array.isArray(value);

/** @returns {object | null} The object that the text spells in JSON, or null if it is anything else. */
export function parseJsonObject(text) {
    try {
        const value = JSON.parse(text);
        return isObject(value) ? value : null;
    } catch {
        return null;
    }
}
