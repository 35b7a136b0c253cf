import { runTool } from '~/store/actions/tools';

import { openToolbox } from '../../../test/support/toolbox';
import { formatReport } from '../report/text';
import { fromToolRun, requestToRepeat } from '../report/toolRun';
import { TOOL_TIMEOUT_MS } from '../run';
import { TOOLS } from '../table';

jest.useFakeTimers();

const requestFor = tool => ({ tool, text: TOOLS[tool].field?.example, type: 'A' });

describe.each(Object.keys(TOOLS))('%s', tool => {
    test.each(['iphone', 'android'])('passes on a clean network on %s, and History reopens and repeats it', async kind => {
        const { dispatch, history, transport } = await openToolbox({ kind });
        const { concealed } = await dispatch(runTool(requestFor(tool)));

        expect(history()).toMatchObject([{ tool, outcome: 'ok' }]);
        expect(fromToolRun(history()[0])).toEqual(concealed);
        expect(formatReport(concealed)).not.toMatch(/undefined|null|\[object/);
        expect([transport.openSockets(), jest.getTimerCount()]).toEqual([0, 0]);

        const { report } = await dispatch(runTool(requestToRepeat(concealed)));
        expect([report.input, report.result.headline]).toEqual([concealed.input, concealed.result.headline]);
    });

    test('sends and records nothing offline', async () => {
        const { dispatch, history, traffic } = await openToolbox({ network: 'offline' });
        await expect(dispatch(runTool(requestFor(tool)))).rejects.toThrow('No network connection');
        expect([history(), traffic]).toEqual([[], []]);
    });

    test.each([
        ['offline', 'No network connection'],
        ['cellular', 'moved to another network'],
    ])('blames nobody and records nothing if the phone goes %s midway', async (network, words) => {
        const { dispatch, history, phone } = await openToolbox();
        setTimeout(() => phone.setNetwork(network), 5);
        await expect(dispatch(runTool(requestFor(tool)))).rejects.toThrow(words);
        expect(history()).toEqual([]);
    });

    test('stops when cancelled, and leaves nothing behind', async () => {
        const { dispatch, history, transport } = await openToolbox({ on: false });
        const leaving = new AbortController();
        setTimeout(() => leaving.abort(), 5);

        await expect(dispatch(runTool(requestFor(tool), leaving))).rejects.toMatchObject({ code: 'cancelled' });
        expect([history(), transport.openSockets(), jest.getTimerCount()]).toEqual([[], 0, 0]);
    });

    test('gives up within ten seconds on a network that drops everything', async () => {
        const network = { blockedPorts: [43, 53, 80, 443, 853] };
        const { dispatch, transport } = await openToolbox({ network });
        const startedAt = Date.now();
        const ending = await dispatch(runTool(requestFor(tool))).then(
            ({ report }) => report.result.outcome,
            ({ code }) => code,
        );

        expect(['warn', 'fail', 'timeout']).toContain(ending);
        expect(Date.now() - startedAt).toBeLessThan(TOOL_TIMEOUT_MS + 10);
        expect(transport.openSockets()).toBe(0);
    });
});

test('going offline is noticed even if the OS has not announced it', async () => {
    const { run, phone } = await openToolbox();
    jest.spyOn(phone.services.networkMonitor, 'onChange').mockReturnValue(() => {});
    setTimeout(() => phone.setNetwork('offline'), 5);
    await expect(run('dnsLookup', 'example.org')).rejects.toThrow('No network connection');
});

test('a repeated lookup asks the same source, and a run whose input was hidden is not repeated', async () => {
    const { run, history } = await openToolbox();
    await run('dnsLookup', 'example.org', '52', 'network');
    await run('httpHeaders', 'https://dns.nextdns.io/ab12cd');
    await run('domainCertificate', 'ab12cd.dns.nextdns.io');
    expect(history().map(fromToolRun).map(requestToRepeat)).toEqual([
        null,
        null,
        { tool: 'dnsLookup', text: 'example.org', type: 'TLSA', source: 'network' },
    ]);
});

test('invalid input sends and records nothing', async () => {
    const { run, history, traffic } = await openToolbox();
    await expect(run('dnsLookup', 'not a name', 'A')).rejects.toMatchObject({ code: 'invalid' });
    await expect(run('whois', 'co.uk')).rejects.toMatchObject({ code: 'invalid' });
    expect([history(), traffic]).toEqual([[], []]);
});

test('History keeps the last 50 runs, newest first', async () => {
    const { run, history } = await openToolbox();
    for (let count = 1; count <= 52; count++) await run('reverseDns', `192.0.2.${count}`);
    expect(history().map(({ input }) => input)).toEqual(Array.from({ length: 50 }, (_, at) => `192.0.2.${52 - at}`));
});

test('a result is still given when History cannot be written', async () => {
    const { dispatch, history, phone } = await openToolbox();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
    const { report, recorded } = await dispatch(runTool(requestFor('myIp')));
    await expect(recorded).rejects.toMatchObject({ code: 'storage' });
    expect([report.result.outcome, history()]).toEqual(['ok', []]);
});

test.each(['certInspector', 'dnsLookup'])(
    '%s blames a portal that the phone has found, and not the resolver',
    async tool => {
        const { run } = await openToolbox({ kind: 'android', network: 'portal', on: false });
        expect((await run(tool, 'example.org')).headline).toBe('This Wi-Fi needs a sign-in');
    },
);
