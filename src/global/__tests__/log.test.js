import { Failure, failureFrom } from '~/dns/failure';

import { createLog } from '../log';

let lines, log;
beforeEach(() => {
    lines = [];
    log = createLog({ append: line => lines.push(line) });
});

test('an error is logged once, with its causes by name and code, and with no message', () => {
    const native = Object.assign(new Error('Could not reach ab12cd.dns.example.net'), { code: 'tls' });
    const error = failureFrom(native, 'refused');
    log.error('The probe failed', error);
    log.error('An action failed', error);
    expect(lines).toEqual(['app: The probe failed: Failure refused, caused by Error tls']);
});

test('a bug is marked as one, with the functions that it came from', () => {
    function parseAddress() {
        return new TypeError('Invalid URL:\n    at secret (https://dns.example.net/ab12cd)');
    }
    log.error('The check failed', parseAddress());
    expect(lines[0]).toMatch(/^app: BUG\. The check failed: TypeError in parseAddress < /);
    expect(lines[0]).not.toMatch(/secret|example|\//);
});

test('cancelling is not logged', () => {
    log.error('A tool failed', new Failure('cancelled'));
    expect(lines).toEqual([]);
});
