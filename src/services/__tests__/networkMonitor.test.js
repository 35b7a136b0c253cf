import NetInfo from '@react-native-community/netinfo';

import { networkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('../native', () => ({ native: { readNetwork: async () => '{"ssid":null,"vpn":false}' } }));

test('NetInfo is told never to call out', () => {
    const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
    expect(reachabilityShouldRun()).toBe(false);
});

test.each([
    [{ type: 'wifi', isConnected: true, isInternetReachable: false }, 'wifi'],
    [{ type: 'ethernet', isConnected: true }, 'other'],
    [{ type: 'unknown', isConnected: null }, 'other'],
    [{ type: 'none', isConnected: false }, 'none'],
])('%o is the link type %s', async (state, type) => {
    NetInfo.fetch.mockResolvedValue(state);
    expect(await networkMonitor.current()).toEqual({ type, ssid: null, vpn: false });
});
