import { tryReading } from '../input';
import { TOOLS } from '../table';

/**
 * @typedef {object} ToolRun A History entry.
 * @property {string} id
 * @property {string} tool A key of TOOLS.
 * @property {string} input
 * @property {string} resultJson A Result. It stays text until it is shown, so a full History costs a launch little.
 * @property {string} headline The result's, so that listing a run needs no parsing. It is not stored a second time.
 * @property {'ok' | 'warn' | 'fail'} outcome
 * @property {number} durationMs
 * @property {string} at ISO 8601.
 */

/** All of History is one stored row, and Android cannot read a row of 2 MB. Fifty of these make about half of that. */
export const MAX_RESULT_BYTES = 20_000;
const MAX_TEXT_LENGTH = 2048;

/** A result is encoded twice: into its entry, and with the entry into the row. */
const storedBytes = value => new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;

const clip = value =>
    typeof value === 'string' && value.length > MAX_TEXT_LENGTH ? `${value.slice(0, MAX_TEXT_LENGTH)}…` : value;

/** Clips long values first, so that one of them cannot crowd out the rest, and then drops rows from the end. */
function cutToFit(result) {
    const { sections, ...summary } = JSON.parse(JSON.stringify({ ...result, cut: true }), (key, value) => clip(value));
    let room = MAX_RESULT_BYTES - storedBytes({ ...summary, sections: [] });
    const fits = part => room > 0 && (room -= storedBytes(part)) >= 0;
    const kept = sections.map(section => ({
        ...section,
        rows: fits({ ...section, rows: [] }) ? section.rows.filter(fits) : [],
    }));
    return { ...summary, sections: kept.filter(({ rows }) => rows.length > 0) };
}

/**
 * @param {import('./result').Report} report Already concealed.
 * @returns {ToolRun}
 */
export function toToolRun({ tool, input, result, durationMs, at }, id) {
    const kept = storedBytes(result) <= MAX_RESULT_BYTES ? result : cutToFit(result);
    const { headline, outcome } = kept;
    return { id, tool, input: clip(input), resultJson: JSON.stringify(kept), headline, outcome, durationMs, at };
}

/** @returns {import('./result').Report} */
export function fromToolRun({ tool, input, resultJson, durationMs, at }) {
    return { tool, input, result: JSON.parse(resultJson), durationMs, at };
}

/**
 * The request that would repeat a run, or null if History holds its input only in part.
 *
 * @param {import('./result').Report} report
 * @returns {import('../run').Request | null}
 */
export function requestToRepeat({ tool, input, result: { source } }) {
    const { field } = TOOLS[tool];
    if (!field) return { tool };
    const [text, type] = field.takesType ? input.split(' ') : [input];
    const whole = tryReading(field.read, text, { type }).value?.label === input;
    return whole ? { tool, text, type, source } : null;
}
