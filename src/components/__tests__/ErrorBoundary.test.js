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
    render(
        <ErrorBoundary>
            <Fragile />
        </ErrorBoundary>,
    );
    expect(screen.getByText('Sotto ran into a problem')).toBeOnTheScreen();

    broken = false;
    fireEvent.press(screen.getByText('Try again'));
    expect(screen.getByText('Mended')).toBeOnTheScreen();
});
