import { createPhone } from '../../../test/standIns/phone';
import { startApp } from '../../../test/support/startApp';
import { grantWithShizuku, openShizukuDownload } from '../actions/setup';

let app;
afterEach(() => app.stop());

async function startWith(service, calls) {
    const phone = createPhone({ kind: 'android', permission: 'missing', latency: 0 });
    Object.assign(phone.services[service], calls);
    app = await startApp(phone);
    return phone;
}

test('Shizuku has not given the grant until Android says so', async () => {
    await startWith('permissions', { grantWithShizuku: async () => 'granted' });
    expect(await app.dispatch(grantWithShizuku())).toBe('failed');
});

test('a native error while asking Shizuku is a failure, and is logged with its cause', async () => {
    const error = Object.assign(new Error('binder died'), { code: 'ERR_UNEXPECTED' });
    const phone = await startWith('permissions', { grantWithShizuku: () => Promise.reject(error) });
    expect(await app.dispatch(grantWithShizuku())).toBe('failed');
    expect(await phone.services.logFile.read()).toMatch(/Could not ask Shizuku: .*ERR_UNEXPECTED/);
});

test('a bug while asking Shizuku is not put down to Shizuku', async () => {
    await startWith('permissions', { grantWithShizuku: () => Promise.reject(new TypeError()) });
    await expect(app.dispatch(grantWithShizuku())).rejects.toThrow(TypeError);
});

test('without a browser, the user is told where Shizuku is', async () => {
    await startWith('application', { openUrl: () => Promise.reject(new Error('No activity found')) });
    await expect(app.dispatch(openShizukuDownload())).rejects.toThrow('Shizuku is at shizuku.rikka.app');
});
