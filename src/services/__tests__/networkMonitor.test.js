import { AppState } from 'react-native';
import NetInfo from '@react-native-community/netinfo';

import { networkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    fetch: async () => ({ type: 'none', isConnected: false }),
    addEventListener: jest.fn(),
}));
jest.mock('../native', () => ({ native: { readNetwork: async () => '{"type":"wifi"}' }, listen: () => () => {} }));

test('NetInfo is told never to call out', () => {
    const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
    expect(reachabilityShouldRun()).toBe(false);
});

test('the link type comes from the OS, whatever NetInfo has cached', async () => {
    expect(await networkMonitor.current()).toEqual({ type: 'wifi' });
});

test('NetInfo has no listener while the app is in the background', () => {
    let listeners = 0;
    NetInfo.addEventListener.mockImplementation(() => {
        listeners++;
        return () => listeners--;
    });
    const stop = networkMonitor.onChange(() => {});
    const [, setAppState] = AppState.addEventListener.mock.lastCall;

    const counts = ['inactive', 'background', 'active'].map(appState => {
        setAppState(appState);
        return listeners;
    });
    stop();
    expect([...counts, listeners]).toEqual([1, 0, 1, 0]);
});
