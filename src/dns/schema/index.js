import * as v from 'valibot';

// The one definition of a valid resolver and of valid settings, whether they are entered, stored, synced or imported.

export * from './resolver';
export * from './settings';

/** @returns {{ value: any } | { error: string }} The schema's output, or the message of the first check that fails. */
export function validate(schema, input) {
    const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
    return success ? { value: output } : { error: issues[0].message };
}
