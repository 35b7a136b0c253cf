import { describeOnPhone, phone } from './phone';

const LONG_MS = 600_000;
const SILENT = '';

const open = (id, script, { timeoutMs = LONG_MS, keep = false } = {}) => phone.call('open', id, timeoutMs, script, keep);
const use = (id, script, timeoutMs = LONG_MS) => phone.call('use', id, timeoutMs, script);
const codeOf = call => call.then(null, error => error.code);

describeOnPhone('a call on a socket', () => {
    test.each([
        ['first second refused', 'first'],
        ['tls first', 'tls'],
    ])('that finishes with "%s" settles once, and frees its socket once', async (script, outcome) => {
        expect(await codeOf(open(1, script))).toBe(outcome);
        await phone.call('close', 1);
        expect(await codeOf(use(1, 'late'))).toBe('cancelled');
        expect(phone.events).toEqual(['started', 'freed']);
    });

    test('times out, and frees a socket that was to be kept', async () => {
        expect(await codeOf(open(1, SILENT, { timeoutMs: 1, keep: true }))).toBe('timeout');
        expect(phone.events).toEqual(['started', 'freed']);
    });

    test('never starts if its close came first', async () => {
        await phone.call('close', 1);
        expect(await codeOf(open(1, 'ready'))).toBe('cancelled');
        expect(phone.events).toEqual([]);
    });

    test.each(['close', 'closeAll'])('is cancelled by %s, with every other on its stream', async closing => {
        await open(1, 'ready', { keep: true });
        const calls = [];
        while (calls.length < 2) {
            calls.push(codeOf(use(1, SILENT)));
            await phone.next('started');
        }
        await phone.call(closing, 1);
        expect(await Promise.all(calls)).toEqual(['cancelled', 'cancelled']);
        expect(phone.events.filter(event => event === 'freed')).toHaveLength(1);
    });

    test('that fails closes its own stream and no other', async () => {
        await Promise.all([1, 2].map(id => open(id, 'ready', { keep: true })));
        expect(await use(1, 'bytes')).toBe('bytes');
        expect(await codeOf(use(1, SILENT, 1))).toBe('timeout');
        expect(await codeOf(use(1, 'bytes'))).toBe('refused');
        expect(await use(2, 'bytes')).toBe('bytes');
    });
});

describeOnPhone('the Local Network permission', () => {
    test('is named, ahead of the timeout, if a socket still waits for it', async () => {
        expect(await codeOf(open(1, 'prompt', { timeoutMs: 1000 }))).toBe('local_network_denied');
        expect(phone.events).toEqual(['started', 'freed']);
    });

    test.each([
        ['works', ['answer'], 'answer'],
        ['fails in another way', ['tls'], 'tls'],
        ['is made while really offline', ['offline', 'timeout'], 'refused'],
        ['is allowed at the prompt', ['offline offline', 'ready refused', 'answer'], 'answer'],
        ['is said to have no data connection, and is then allowed', ['noData', 'ready', 'answer'], 'answer'],
        ['fails again once it is allowed', ['offline', 'ready', 'offline'], 'refused'],
        ['is not allowed', ['offline', 'prompt'], 'local_network_denied'],
    ])('settles an HTTP request that %s, and frees each socket once', async (_, scripts, outcome) => {
        const timeoutMs = scripts.includes('prompt') ? 2000 : LONG_MS;
        expect(await codeOf(phone.call('retry', 1, timeoutMs, ...scripts))).toBe(outcome);
        expect(phone.events).toEqual(scripts.flatMap(() => ['started', 'freed']));
    });

    test.each([
        ['https://nas.example.net/dns-query', 'nas.example.net 443'],
        ['https://[2001:db8::1]:8443/', '2001:db8::1 8443'],
        ['http://nas.example.net/', '192.0.2.1 80'],
        ['https://nas.example.net:70000/', null],
    ])('is asked about for the host that %s connects to', async (url, peer) => {
        const request = { url, address: '192.0.2.1', method: 'GET', headers: {}, maxBytes: 0, timeoutMs: 1 };
        expect(await phone.read('peerOf', JSON.stringify(request))).toBe(peer);
    });
});
