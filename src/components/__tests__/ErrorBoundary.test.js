import { Text } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import ErrorBoundary from '../ErrorBoundary';

test('a screen that throws gives way to a message, and can be tried again', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let broken = true;
    function Fragile() {
        if (broken) throw new Error('Broken');
        return <Text>Mended</Text>;
    }
    const [onError, onTurnOff] = [jest.fn(), jest.fn()];
    render(
        <ErrorBoundary onError={onError} onTurnOff={onTurnOff}>
            <Fragile />
        </ErrorBoundary>,
    );
    expect(screen.getByText('Sotto ran into a problem')).toBeOnTheScreen();
    expect(onError).toHaveBeenCalledWith(new Error('Broken'));
    fireEvent.press(screen.getByText('Turn protection off'));
    expect(onTurnOff).toHaveBeenCalled();

    broken = false;
    fireEvent.press(screen.getByText('Try again'));
    expect(screen.getByText('Mended')).toBeOnTheScreen();
});
