import { mkdirSync, readFileSync, rmSync } from 'node:fs';

import { NATIVE_BUG } from '~/dns/failure';
import { logFile } from '~/services/logFile';

import { change, KIDS, osError, pathOf, runAction, trusting, turnOn } from './fixtures';
import { describeOnPhone, phone } from './phone';

const TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z /;

async function readLines() {
    const lines = (await logFile.read()).split('\n');
    for (const line of lines) expect(line).toMatch(TIME);
    return lines.map(line => line.replace(TIME, ''));
}

describeOnPhone('the log', () => {
    test('keeps the last 300 lines, in order, from one process to the next', async () => {
        const lines = Array.from({ length: 305 }, (_, index) => `app: ${index}`);
        await Promise.all(lines.map(logFile.append));
        await logFile.read();
        await phone.restart();
        await logFile.append('app: two\nlines');
        expect(await readLines()).toEqual([...lines.slice(6), 'app: two lines']);
    });

    test('keeps lines in memory while its file cannot be used, and saves them afterwards', async () => {
        mkdirSync(pathOf('log.txt'), { recursive: true });
        await logFile.append('app: first');
        expect(await readLines()).toEqual(['app: first', expect.stringMatching(/^native: Could not read the log: storage/)]);

        rmSync(pathOf('log.txt'), { recursive: true });
        await logFile.append('app: second');
        await logFile.read();
        expect(readFileSync(pathOf('log.txt'), 'utf8')).toMatch(/first\n.+second$/);
    });

    test('follows the profile and the switch, and adds nothing while they stay the same', async () => {
        await turnOn(KIDS, trusting('Home'));
        await change({});
        await change({ enabled: false });
        expect(await readLines()).toEqual([
            'native: DNS profile: none',
            'native: DNS profile: DoH; disconnect wifi (named: 1), connect any; selected',
            'native: Switch: on_by_rules',
            'native: DNS profile: DoH; disconnect any; selected',
            'native: Switch: off',
        ]);
    });

    test('calls an error that is no Failure a bug, as does the code that JavaScript gets', async () => {
        await expect(phone.call('request', 1, '{}')).rejects.toMatchObject({ code: NATIVE_BUG });
        expect(await readLines()).toEqual([expect.stringMatching(/^native: BUG\. A call from the app failed: /)]);
    });

    test('has iOS’s errors by domain and code, without the address that their description quotes', async () => {
        await turnOn();
        phone.os.errors.save = [osError(2)];
        await runAction('pauseOnWifi');
        const lines = await readLines();
        expect(lines).toContain(
            'native: Could not save the DNS profile: disabled_by_os, caused by NEConfigurationErrorDomain 2',
        );
        expect(lines.join()).not.toMatch(/example|Cafe|Kids/);
    });
});
