import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';

import App from '../../../App';
import { createPhone } from '../../../test/standIns/phone';
import { unreliable } from '../../../test/support/unreliable';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
    notificationAsync: jest.fn(),
}));
jest.setTimeout(120_000);
jest.useFakeTimers();

const wait = () => act(() => jest.advanceTimersByTimeAsync(2000));

// The browser tests see react-native-web. These render React Native's own components, which are stricter about stray text.

test('install and one tap connect, and both the tap and the result are felt', async () => {
    render(<App services={createPhone().services} />);
    await wait();
    fireEvent.press(screen.getByText('Install DNS configuration'));
    await wait();

    fireEvent.press(screen.getByRole('switch', { name: 'Protection' }));
    expect(screen.getByText('Checking')).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledTimes(1);

    await wait();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('a phone that cannot be read at launch gets a way to try again', async () => {
    render(<App services={unreliable(createPhone(), new Map([['status', 'fail']])).services} />);
    await wait();
    fireEvent.press(screen.getByText('Try again'));
    await wait();
    expect(screen.getByText('Welcome to Sotto')).toBeOnTheScreen();
});
