import { useState } from 'react';

import './surfaces.css';

import Notifications from './Notifications';
import Toggle from './Toggle';
import Widgets from './Widgets';

const NO_SNAPSHOT = {
    cause: '',
    state: 'applied',
    tone: 'neutral',
    headline: 'Sotto',
    footnote: 'Tap to open',
    switchOn: false,
};

/** All that the phone shows of Sotto outside the app. */
export default function Surfaces({ phone }) {
    const [error, setError] = useState(null);
    const snapshot = phone.widget() ?? NO_SNAPSHOT;

    function toggle() {
        const { ok, message } = phone.runAction(snapshot.switchOn ? 'turnOff' : 'turnOn');
        setError(ok ? null : { message, basis: phone.widget()?.basis });
    }

    return (
        <>
            <Widgets kind={phone.kind} snapshot={snapshot} onOpen={phone.openHome} onToggle={toggle} />
            <Toggle kind={phone.kind} snapshot={snapshot} onToggle={toggle} />
            {error && error.basis === snapshot.basis && <output aria-label="Switch error">{error.message}</output>}
            <Notifications phone={phone} />
        </>
    );
}
