/**
 * @typedef {object} Result What a tool found, as plain data. The screen, Copy and History all work from it. History stores
 *     it, so a later release may add to this shape but must go on reading it.
 * @property {'ok' | 'warn' | 'fail'} outcome
 * @property {string} headline
 * @property {string} [detail]
 * @property {Section[]} sections
 * @property {import('../sources').Source} [source] Whom a lookup asked, if the user chose.
 * @property {string} [finding] What the Hijack Detector's headline is about.
 * @property {string} [redirect] The URL that HTTP Headers can follow.
 * @property {true} [cut] History had no room for all of it.
 *
 * @typedef {{ kind: 'fields', title: string, rows: Field[] }
 *     | { kind: 'steps', title: string, rows: Step[] }
 *     | { kind: 'ranking', title: string, rows: Ranked[] }
 *     | { kind: 'lines', title: string, rows: string[] }} Section
 *
 * @typedef {object} Field
 * @property {string} label
 * @property {string} value A list has one item a line.
 * @property {string} [note]
 * @property {string} [redacted] Takes the place of the value everywhere but on the tool's own screen.
 *
 * @typedef {object} Step
 * @property {number} index From 1.
 * @property {string} name
 * @property {'pass' | 'warn' | 'fail' | 'skipped' | 'pending'} outcome
 * @property {string} [detail]
 *
 * @typedef {object} Ranked One resolver's place in a benchmark.
 * @property {string} resolverId
 * @property {string} name
 * @property {import('~/dns/resolver').Resolver['filtering']} filtering
 * @property {string} [filterName] Absent from runs that were stored in format 1.
 * @property {number[]} samplesMs
 * @property {number} medianMs
 * @property {number} failures
 * @property {number} timeouts How many of the failures were timeouts.
 * @property {'dot'} [protocol] Present if it was timed over another protocol than the phone would use.
 *
 * @typedef {object} Report A finished run.
 * @property {string} tool A key of TOOLS.
 * @property {string} input What was asked, tidied. Empty for a tool that takes nothing.
 * @property {Result} result
 * @property {number} durationMs
 * @property {string} at ISO 8601.
 */

export const fields = (title, rows) => ({ kind: 'fields', title, rows });

export const steps = (title, rows) => ({ kind: 'steps', title, rows: rows.map((row, at) => ({ index: at + 1, ...row })) });

/** One field for each entry of `values`. One that is missing, or an empty list, reads as `missing`. */
export const labelled = (values, missing) =>
    Object.entries(values).map(([label, value]) => ({ label, value: [value].flat().join('\n') || missing }));
