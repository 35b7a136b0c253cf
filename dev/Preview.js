import { useSyncExternalStore } from 'react';

import './preview.css';

import App from '../App';
import Panel from './panel/Panel';
import AppIcon from './surfaces/AppIcon';

export default function Preview({ phone }) {
    const runId = useSyncExternalStore(phone.onChange, phone.appRunId);

    return (
        <div className="preview">
            <main className="phone">
                {runId === null ? (
                    <div className="launcher">
                        <button aria-label="Open Sotto" onClick={phone.foreground}>
                            <AppIcon size={64} />
                            Sotto
                        </button>
                        <p>The app is closed. Tap its icon to open it.</p>
                    </div>
                ) : (
                    <App key={runId} services={phone.services} />
                )}
            </main>
            <Panel phone={phone} />
        </div>
    );
}
