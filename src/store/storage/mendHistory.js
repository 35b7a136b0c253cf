import * as v from 'valibot';

import { Filtering, Timestamp, validate } from '~/dns/schema';
import { TOOLS } from '~/tools/table';

// These follow the typedefs in tools/report, and check all that History's screens and Copy rely on.

const OptionalText = v.nullish(v.string());
const Outcome = v.picklist(['ok', 'warn', 'fail']);

const ROWS = {
    fields: v.object({ label: v.string(), value: v.string(), note: OptionalText }),
    steps: v.object({
        index: v.number(),
        name: v.string(),
        outcome: v.picklist(['pass', 'warn', 'fail', 'skipped', 'pending']),
        detail: OptionalText,
    }),
    ranking: v.object({
        resolverId: v.string(),
        name: v.string(),
        filtering: Filtering,
        samplesMs: v.array(v.number()),
        medianMs: v.number(),
        failures: v.number(),
        timeouts: v.number(),
    }),
    lines: v.string(),
};

const Section = v.variant(
    'kind',
    Object.entries(ROWS).map(([kind, row]) => v.object({ kind: v.literal(kind), title: v.string(), rows: v.array(row) })),
);

const Result = v.object({
    outcome: Outcome,
    headline: v.string(),
    detail: OptionalText,
    sections: v.array(Section),
    cut: v.optional(v.boolean()),
});

const ToolRun = v.object({
    id: v.string(),
    tool: v.picklist(Object.keys(TOOLS)),
    input: v.string(),
    resultJson: v.pipe(v.string(), v.parseJson(), Result),
    outcome: Outcome,
    durationMs: v.number(),
    at: Timestamp,
});

/**
 * The stored runs that can be shown.
 *
 * @param {import('./damage').ReportDamage} report
 */
export function mendHistory(list, report) {
    const runs = [];
    for (const run of Array.isArray(list) ? list : [list]) {
        const result = validate(ToolRun, run).value?.resultJson;
        if (result) runs.push({ ...run, headline: result.headline });
        else report('history', run);
    }
    return runs;
}
