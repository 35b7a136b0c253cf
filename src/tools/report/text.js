import { TOOLS } from '../table';
import { describeFailures, describeRanked, formatMs, formatUtc } from './wording';

export const CUT_NOTICE = 'This result was too long for History, so part of it was cut.';

const join = (separator, ...parts) => parts.filter(Boolean).join(separator);

const ROW_TEXT = {
    fields: ({ label, value, note }) => join(' ', `${label}:`, value.replace(/\n/g, ', '), note && `(${note})`),
    steps: ({ index, name, outcome, detail }) => join(' ', `${index}. ${name}: ${outcome}.`, detail),
    ranking: (row, at) =>
        `${at + 1}. ${row.name}: ${formatMs(row.medianMs)} (${join(', ', ...describeRanked(row), describeFailures(row))})`,
    lines: line => line,
};

/**
 * What Copy puts on the clipboard.
 *
 * @param {import('./result').Report} report
 */
export function formatReport({ tool, input, result, durationMs, at }) {
    return join(
        '\n\n',
        join('\n', join(': ', TOOLS[tool].name, input), result.headline, result.detail),
        ...result.sections.map(({ kind, title, rows }) => join('\n', title, rows.map(ROW_TEXT[kind]).join('\n'))),
        result.cut && CUT_NOTICE,
        `${formatUtc(at)} · ${formatMs(durationMs)}`,
    );
}
