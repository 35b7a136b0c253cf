import { change, configOf, dohResolver, KIDS, OFF, ON, osError, runAction, turnOn } from './fixtures';
import { describeOnPhone, phone } from './phone';

describeOnPhone('an action', () => {
    beforeEach(() => turnOn());

    test.each(['ΟΙΚΟΣ', 'İstanbul', 'STRAẞE', '家 🏠'])('finds the resolver %s by the key that the app made', async name => {
        await change({ config: configOf(KIDS, dohResolver(name, 'other')) });
        expect(await runAction('setResolver', `\u00a0${name} `)).toMatchObject({ ok: true });
        expect(phone.os.saved.server.url).toMatch(/other$/);
    });

    test('toggles off, on, and out of a pause', async () => {
        await runAction('toggle');
        expect(phone.os.saved.rules).toEqual(OFF);
        await runAction('toggle');
        expect(phone.os.saved.rules).toEqual(ON);
        await runAction('pause');
        await runAction('toggle');
        expect(phone.os.saved.rules).toEqual(ON);
    });

    test('resumes from the reminder, which never turns on', async () => {
        await runAction('pause');
        expect(phone.os.reminder).toMatchObject({ button: 'Resume' });
        await runAction('resume');
        expect(phone.os).toMatchObject({ saved: { rules: ON }, reminder: null });

        await runAction('turnOff');
        await runAction('resume');
        expect(phone.os.saved.rules).toEqual(OFF);
    });

    test('shows the reminder again, with the reason, if Resume fails', async () => {
        await runAction('pause');
        phone.os.errors.save = [osError(2)];
        const { message } = await runAction('resume');
        expect(message).toBe('The phone did not accept the DNS configuration.');
        expect(phone.os.reminder).toMatchObject({ body: message, button: 'Resume' });

        await runAction('resume');
        expect(phone.os).toMatchObject({ saved: { rules: ON }, reminder: null });
    });

    test('shows the reminder again if Sotto was deselected during the pause', async () => {
        await runAction('pause');
        phone.os.selected = false;
        await runAction('resume');
        expect(phone.os.reminder).toMatchObject({ body: expect.stringMatching(/^Was changed in Settings\./) });
    });

    test('is logged without the name that was typed', async () => {
        await runAction('setResolver', 'dns.example.org');
        expect(await phone.call('readLog')).toMatch(/native: Action: setResolver$/);
    });

    test('pauses even if iOS will not take the reminder', async () => {
        phone.os.errors.setReminder = [osError(1, 'UNErrorDomain')];
        expect(await runAction('pause')).toMatchObject({ ok: true, message: expect.stringMatching(/^Paused\./) });
        expect(await phone.call('readLog')).toContain('Could not set the reminder: unavailable, caused by UNErrorDomain 1');
    });
});
