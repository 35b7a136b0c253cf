import { formatReport } from '~/tools/report/text';
import { fromToolRun } from '~/tools/report/toolRun';

import stored from '../../../test/fixtures/storedFormat1.json';
import { createCloud } from '../../../test/standIns/cloud';
import { NETWORKS } from '../../../test/standIns/internet';
import { play } from '../../../test/support/clock';
import { fieldChanges } from '../../../test/support/fieldChanges';
import { startApp } from '../../../test/support/startApp';
import { add, resolverNamed, startDevice } from '../../../test/support/syncedDevice';
import { TOOL_REQUESTS } from '../../../test/support/workout';
import { clearHistory, hasUnlistedRuns, recordRun } from '../actions/history';
import { saveResolver } from '../actions/resolvers';
import { runTool } from '../actions/tools';
import { parseDocument } from '../storage/documents';

const HISTORY = 'sotto/history';
const RUNS = stored.storage[HISTORY].history;

const asLoaded = run => ({ ...run, headline: fromToolRun(run).result.headline });
const documentOf = history => JSON.stringify({ version: 1, history });

let device, storage;

beforeEach(async () => {
    jest.useFakeTimers();
    device = await startDevice(createCloud(), { sync: false });
    storage = device.phone.memory.storage;
});

test('a run with any one field changed, in its result too, can be shown or is set aside alone', () => {
    for (const run of RUNS) {
        const changedRuns = [
            ...fieldChanges(run).map(({ text }) => JSON.parse(text)),
            ...fieldChanges(JSON.parse(run.resultJson)).map(({ text }) => ({ ...run, resultJson: text })),
        ];
        const { content, damage } = parseDocument('history', documentOf([run, ...changedRuns]));
        expect([content.history[0], content.history.length + damage.length]).toEqual([
            asLoaded(run),
            changedRuns.length + 1,
        ]);
        const shown = content.history.map(kept => formatReport(fromToolRun(kept))).join();
        expect(shown).not.toMatch(/undefined|NaN|Invalid Date|\[object/);
    }
});

test.each(Object.keys(NETWORKS).filter(name => name !== 'offline'))(
    'every result on the %s network is read back',
    async name => {
        device.phone.setNetwork(name);
        await Promise.allSettled(TOOL_REQUESTS.map(request => device.act(runTool(request))));
        const { history } = device.state();
        await device.restart();
        expect(history.length).toBeGreaterThan(0);
        expect(device.state().history).toEqual(history);
    },
);

test.each([
    ['one damaged run', documentOf([{ ...RUNS[0], resultJson: '{"headline":"example.de' }, RUNS[3]])],
    ['a History that is cut short', documentOf(RUNS).slice(0, -9)],
])('%s costs nothing else, and Clear History leaves no looked-up name', async (_, damaged) => {
    await add(device, 'kids');
    Object.assign(storage, { [HISTORY]: damaged, [`${HISTORY}/set-aside/1799362041283`]: damaged });
    for (let launch = 0; launch < 6; launch++) await device.restart();
    expect([device.state().app.documents.history.damage, device.names()]).toEqual([[{ kind: 'history' }], ['kids']]);
    expect(Object.keys(storage).filter(key => key.includes('set-aside'))).toHaveLength(2);
    expect(await device.act(hasUnlistedRuns())).toBe(true);

    await device.act(clearHistory());
    await device.restart();
    expect(Object.keys(storage)).toEqual(['sotto/data']);
    expect([device.state().history, await device.act(hasUnlistedRuns())]).toEqual([[], false]);
});

test('Clear History works on a full disk, and what could not be set aside stays erased', async () => {
    storage[HISTORY] = documentOf(RUNS).slice(0, -9);
    const setItem = jest.spyOn(device.phone.services.storage, 'setItem').mockRejectedValue(new Error('No space left'));
    await device.restart();
    await device.act(clearHistory());
    setItem.mockRestore();
    await device.act(recordRun(RUNS[1]));
    expect(JSON.stringify(storage)).not.toContain('example.de');
});

test('a History that could not be read at launch is read again before a run is added', async () => {
    storage[HISTORY] = documentOf([RUNS[1]]);
    const { getItem } = device.phone.services.storage;
    const failing = jest
        .spyOn(device.phone.services.storage, 'getItem')
        .mockImplementation(key => (key === HISTORY ? Promise.reject(new Error('Database is locked')) : getItem(key)));
    await device.restart();
    await expect(device.act(recordRun(asLoaded(RUNS[0])))).rejects.toMatchObject({ code: 'storage' });
    failing.mockRestore();
    await device.act(recordRun(asLoaded(RUNS[0])));
    expect(device.state().history).toEqual(RUNS.slice(0, 2).map(asLoaded));
    expect(JSON.parse(storage[HISTORY]).history).toEqual(RUNS.slice(0, 2));
});

test.each(['getItem', 'setItem'])('a History whose %s hangs holds up no launch, result or other save', async method => {
    const { services } = device.phone;
    const call = services.storage[method];
    services.storage[method] = (key, text) => (key === HISTORY ? new Promise(() => {}) : call(key, text));

    async function use() {
        const app = await startApp(device.phone);
        const { report } = await app.dispatch(runTool({ tool: 'myIp' }));
        await app.dispatch(saveResolver(resolverNamed('kids')));
        return report.result.outcome;
    }
    const done = jest.fn();
    use().then(done);
    await play(2000);
    expect(done).toHaveBeenCalledWith('ok');
});
