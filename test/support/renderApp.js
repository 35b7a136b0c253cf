import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';

/** Under Jest's fake timers: does something to the phone, if given, and lets what follows play out. */
export const settle = (change, ms = 2000) =>
    act(async () => {
        change?.();
        await jest.advanceTimersByTimeAsync(ms);
    });

export async function press(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
}

/** Launches the whole app on a stand-in phone, with React Native's own components. */
export async function renderApp(phone) {
    render(<App services={phone.services} />);
    await settle();
    return phone;
}

export const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();

export const expectNoText = text => expect(screen.queryAllByText(text)).toHaveLength(0);
