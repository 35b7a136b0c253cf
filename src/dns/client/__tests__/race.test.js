import { sleep } from '~/dns/deadline';
import { Failure } from '~/dns/failure';

import { firstToAnswer } from '..';
import { addressesOf, outcomeOf, scriptedTransport } from '../../../../test/support/scriptedTransport';
import { BadReply } from '../reply';

const [V4, OTHER_V4, V6, OTHER_V6] = ['192.0.2.1', '192.0.2.2', '2001:db8::1', '2001:db8::2'];
const LIMITS = { timeoutMs: 3000 };

jest.useFakeTimers();
afterEach(() => expect(jest.getTimerCount()).toBe(0));

async function race(addresses, failures, signal) {
    const { connect } = scriptedTransport({ failures });
    const attempt = (address, limits) => connect({ address, ...limits }).then(() => address);
    return { ...(await outcomeOf(firstToAnswer(addresses, { ...LIMITS, signal }, attempt))), tried: addressesOf(connect) };
}

test('a prompt answer leaves the other addresses untried', async () => {
    expect(await race([V4, OTHER_V4, V6], {})).toEqual({ value: V4, ms: 10, tried: [V4] });
});

test('with no addresses there is one attempt, by name', async () => {
    expect((await race([], {})).tried).toStrictEqual([undefined]);
});

test('a silent family costs one delay, whatever the order of the list', async () => {
    const outcome = await race([V6, OTHER_V6, V4, OTHER_V4], { [V4]: 'silent', [OTHER_V4]: 'silent' });
    expect(outcome).toEqual({ value: V6, ms: 260, tried: [V4, V6] });
});

test('a failure starts the next attempt at once', async () => {
    expect(await race([V4, OTHER_V4], { [V4]: 'refused' })).toMatchObject({ value: OTHER_V4, ms: 20 });
});

test('the last of eight addresses is reached in time', async () => {
    const addresses = Array.from({ length: 8 }, (_, index) => `192.0.2.${index}`);
    const failures = Object.fromEntries(addresses.slice(0, 7).map(address => [address, 'silent']));
    expect(await race(addresses, failures)).toMatchObject({ value: addresses[7], ms: 1760 });
});

test.each([
    ['refused', 'refused', 'refused'],
    ['refused', 'tls', 'tls'],
    ['tls', 'refused', 'tls'],
    ['tls', 'silent', 'tls'],
    ['silent', 'tls', 'tls'],
    ['silent', 'refused', 'timeout'],
    ['refused', 'silent', 'refused'],
    ['silent', 'silent', 'timeout'],
])('IPv4 %s and IPv6 %s gives %s', async (overV4, overV6, code) => {
    expect((await race([V6, V4], { [V4]: overV4, [V6]: overV6 })).error).toMatchObject({ code });
});

test('what a verified server said outranks another address’s certificate', async () => {
    const failures = { [V4]: new Failure('tls'), [V6]: new BadReply('Not found.') };
    await expect(firstToAnswer([V4, V6], LIMITS, address => Promise.reject(failures[address]))).rejects.toBe(failures[V6]);
});

test('cancelling stops every attempt and starts no more', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 100);
    const outcome = await race([V4, V6, OTHER_V4], { [V4]: 'tls', [V6]: 'silent' }, controller.signal);
    expect(outcome).toMatchObject({ error: { code: 'cancelled' }, ms: 100, tried: [V4, V6] });
});

test('a result that comes too late to win is discarded', async () => {
    const discard = jest.fn();
    const together = sleep(300);
    const { value } = await outcomeOf(firstToAnswer([V4, V6], LIMITS, address => together.then(() => address), discard));
    expect([value, discard.mock.calls]).toEqual([V4, [[V6]]]);
});
