jest.mock('../native', () => ({ native: { readNetwork: async () => '{"type":"wifi"}' }, listen: () => () => {} }));

/** The monitor on the real NetInfo, of which only the native half is replaced. */
function loadOn(platform) {
    jest.resetModules().clearAllMocks();
    const { NativeModules, Platform } = require('react-native');
    Platform.OS = platform;
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'cellular', isConnected: true });
    return { networkMonitor: require('../networkMonitor').networkMonitor, netInfo: NativeModules.RNCNetInfo };
}

test('on iOS, NetInfo reports a change, and is told never to call out or to read the Wi-Fi name', async () => {
    const { networkMonitor, netInfo } = loadOn('ios');
    await new Promise(resolve => networkMonitor.onChange(resolve));

    const [[{ reachabilityShouldRun, shouldFetchWiFiSSID }]] = netInfo.configure.mock.calls;
    expect(reachabilityShouldRun()).toBe(false);
    expect(shouldFetchWiFiSSID).toBeFalsy();
});

test('the link type comes from the OS, whatever NetInfo has cached', async () => {
    expect(await loadOn('ios').networkMonitor.current()).toEqual({ type: 'wifi' });
});

test('on Android, NetInfo gets neither of the calls that make it read the Wi-Fi name', () => {
    const { networkMonitor, netInfo } = loadOn('android');
    const stop = networkMonitor.onChange(() => {});
    stop();

    expect(netInfo.addListener).not.toHaveBeenCalled();
    expect(netInfo.getCurrentState).not.toHaveBeenCalled();
});
