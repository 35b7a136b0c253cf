import fc from 'fast-check';

import { HISTORY_LENGTH } from '~/store/reducers/history';

import { fields } from '../report/result';
import { CUT_NOTICE, formatReport } from '../report/text';
import { fromToolRun, MAX_RESULT_BYTES, toToolRun } from '../report/toolRun';

const RUN = {
    id: 'a',
    tool: 'whois',
    input: 'example.org',
    outcome: 'ok',
    durationMs: 1234,
    at: '2030-03-01T09:05:00.000Z',
};

const reportWith = sections => ({ ...RUN, result: { outcome: 'ok', headline: 'Found', sections } });
const reopened = sections => fromToolRun(toToolRun(reportWith(sections), 'a'));

test('an entry in the stored format opens, and is copied as labelled text', () => {
    // Written out, and never to be regenerated: phones hold entries like it.
    const resultJson = `{"outcome":"ok","headline":"Found","detail":"In full.","sections":[
        {"kind":"fields","title":"A","rows":[{"label":"Names","value":"a\\nb","note":"TTL 5 s"}]},
        {"kind":"steps","title":"B","rows":[{"index":1,"name":"Web access","outcome":"fail","detail":"A portal."}]},
        {"kind":"ranking","title":"C","rows":[{"resolverId":"r","name":"Lab","filtering":"ads",
            "samplesMs":[9,9,9,9,2000],"medianMs":9,"failures":1,"timeouts":1}]},
        {"kind":"lines","title":"D","rows":["one","","two"]}]}`;

    expect(formatReport(fromToolRun({ ...RUN, resultJson }))).toBe(
        [
            'WHOIS/RDAP: example.org\nFound\nIn full.',
            'A\nNames: a, b (TTL 5 s)',
            'B\n1. Web access: fail. A portal.',
            'C\n1. Lab: 9 ms (Blocks ads, 1 timeout)',
            'D\none\n\ntwo',
            '1 Mar 2030, 09:05 UTC · 1,234 ms',
        ].join('\n\n'),
    );
});

test('a result that fits is stored whole', () => {
    const report = reportWith([fields('Headers', [{ label: 'policy', value: 'x'.repeat(9000) }])]);
    expect(toToolRun(report, 'a')).toEqual({
        ...RUN,
        resultJson: JSON.stringify(report.result),
        headline: report.result.headline,
    });
});

test('a long list loses its end, and says so', () => {
    const rows = Array.from({ length: 5000 }, (_, index) => `line ${index}`);
    const report = reopened([{ kind: 'lines', title: 'Reply', rows }]);
    const kept = report.result.sections[0].rows;
    expect(kept.length).toBeGreaterThan(1000);
    expect(kept).toEqual(rows.slice(0, kept.length));
    expect(formatReport(report)).toContain(CUT_NOTICE);
});

test('one huge value does not crowd out the rows after it', () => {
    const rows = [
        { label: 'Names', value: 'x'.repeat(100_000) },
        { label: 'Valid until', value: 'June' },
    ];
    const { result } = reopened([fields('Certificate', rows)]);
    expect(result).toMatchObject({ cut: true, sections: [{ rows: [{ value: expect.stringMatching(/^x+…$/) }, rows[1]] }] });
});

test('whatever servers send, a full History stays well under the 2 MB that Android can read', () => {
    const text = fc
        .tuple(fc.constantFrom('x', '"', '\\', '\u0001', '語', '🔒'), fc.nat(3000))
        .map(([char, count]) => char.repeat(count));
    const section = fc.array(fc.record({ label: text, value: text }), { maxLength: 20 }).map(rows => fields('Title', rows));
    const isBounded = sections => {
        const run = toToolRun({ ...reportWith(sections), input: '%E8'.repeat(6000) }, crypto.randomUUID());
        expect(Buffer.byteLength(JSON.stringify(run.resultJson))).toBeLessThanOrEqual(MAX_RESULT_BYTES);
        expect(Buffer.byteLength(JSON.stringify(run)) * HISTORY_LENGTH).toBeLessThan(1_200_000);
    };
    fc.assert(fc.property(fc.array(section, { maxLength: 4 }), isBounded), { seed: 1, numRuns: 60 });
});
