/** What a benchmark query counts as however it fails, so that an instant refusal cannot win. */
export const FAILED_QUERY_MS = 2000;

/** Whether a ranked resolver's median is a time that was really measured. */
export const answeredMost = ({ medianMs }) => medianMs < FAILED_QUERY_MS;

/**
 * The rows that are worth using, best first. A missed query costs seconds, which no lower median makes up for.
 *
 * @param {import('./result').Ranked[]} rows
 */
export const bestFirst = rows =>
    rows.filter(answeredMost).sort((a, b) => a.failures - b.failures || a.medianMs - b.medianMs);
