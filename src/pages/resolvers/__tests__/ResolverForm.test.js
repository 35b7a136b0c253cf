import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { parseResolverAddress } from '~/dns/input/address';
import { deleteResolver, saveResolver } from '~/store/actions/resolvers';
import { save } from '~/store/actions/storage';
import { settingsChanged } from '~/store/reducers/settings';
import { selectCustomResolvers } from '~/store/selectors';
import * as stores from '~/store/store';

import App from '../../../../App';
import { createPhone } from '../../../../test/standIns/phone';

jest.setTimeout(120_000);
jest.useFakeTimers();

const LAB = { name: 'Home lab', ...parseResolverAddress('lab.example.net'), filtering: 'none', synced: false };

const settle = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function press(name) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
}

/** Opens Resolvers. `run` changes the store behind the screen's back, as sync does. */
async function openResolvers(phoneOptions) {
    const createStore = jest.spyOn(stores, 'createStore');
    render(<App services={createPhone(phoneOptions).services} />);
    await settle();
    await press('Install DNS configuration');
    fireEvent.press(screen.getByTestId('resolver-row'));
    await settle();

    const store = createStore.mock.results.at(-1).value;
    return {
        custom: () => selectCustomResolvers(store.getState()),
        run: thunk => act(() => Promise.all([store.dispatch(thunk), jest.advanceTimersByTimeAsync(2000)])),
    };
}

async function openEdit() {
    const app = await openResolvers();
    await press('Add resolver');
    fireEvent.changeText(screen.getByLabelText('Name'), LAB.name);
    fireEvent.changeText(screen.getByLabelText('DoH URL'), LAB.serverName);
    await press('Save');
    fireEvent(screen.getByRole('radio', { name: /^Home lab,/ }), 'accessibilityAction', {
        nativeEvent: { actionName: 'Edit' },
    });
    await settle();
    return { ...app, id: app.custom()[0].id };
}

test('saving a new name keeps an address that changed while the form was open', async () => {
    const { run, custom, id } = await openEdit();
    await run(saveResolver({ id, ...parseResolverAddress('new.example.net') }));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lab');
    await press('Save');
    expect(custom()).toMatchObject([{ id, name: 'Lab', serverName: 'new.example.net' }]);
});

test.each([
    ['stays deleted if the form is untouched', 'Home lab', []],
    ['is added again if the form was changed', 'Lab', [{ ...LAB, name: 'Lab' }]],
])('a resolver that is deleted while its form is open %s', async (_, name, resolvers) => {
    const { run, custom, id } = await openEdit();
    await run(deleteResolver(id));
    expect(screen.getByText('Deleted on another device')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await press('Save');
    expect(custom()).toMatchObject(resolvers);
});

test('a row says that it syncs only while sync is on', async () => {
    const { run } = await openEdit();
    fireEvent.press(screen.getByRole('switch', { name: /Sync this resolver/ }));
    await press('Save');
    expect(screen.queryByText('Synced')).toBeNull();
    await run(save(settingsChanged({ syncEnabled: true })));
    expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('trusting this Wi-Fi on Android says that it needs location all the time', async () => {
    await openResolvers({ kind: 'android', location: 'undetermined' });
    await press('Add resolver');
    fireEvent.changeText(screen.getByLabelText('DoT server name'), '192.168.4.2');
    await press('Trust this Wi-Fi');
    expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
    await press('Continue');
    await press('Not now');
    expect(screen.getByText(/“Café Aroma” is on the trusted list.*all the time/)).toBeOnTheScreen();
});
