import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for the whole app when it cannot go on. Even then, protection can be turned off. */
export default function Breakdown({ onRetry, onTurnOff }) {
    return (
        <EmptyState
            icon={TriangleAlert}
            title="Sotto ran into a problem"
            message="Your phone’s DNS setting does not depend on the app, and stays as it was."
        >
            <Button onPress={onRetry}>Try again</Button>
            <Button kind="text" onPress={onTurnOff}>
                Turn protection off
            </Button>
        </EmptyState>
    );
}
