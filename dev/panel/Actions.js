import { useState } from 'react';

const WITHOUT_INPUT = {
    turnOn: 'Turn on',
    turnOff: 'Turn off',
    getStatus: 'Get status',
    pause: 'Pause',
    pauseOnWifi: 'Pause on this Wi-Fi',
};

/** Runs the actions as Shortcuts does on an iPhone, and as Tasker's broadcasts do on Android, which need the token. */
export default function Actions({ phone }) {
    const [name, setName] = useState('Quad9');
    const [token, setToken] = useState('');
    const [result, setResult] = useState('');
    const usesBroadcasts = phone.kind === 'android';

    function run(type) {
        const { message } = usesBroadcasts ? phone.sendBroadcast(type, name, token) : phone.runAction(type, name);
        setResult(message);
    }

    return (
        <section aria-label="Automation actions">
            <h2>Automation actions</h2>
            {usesBroadcasts && (
                <label>
                    Token
                    <input
                        value={token}
                        placeholder="Settings › Automation"
                        onChange={event => setToken(event.target.value)}
                    />
                </label>
            )}
            <div className="buttons">
                <input aria-label="Resolver name" value={name} onChange={event => setName(event.target.value)} />
                <button onClick={() => run('setResolver')}>Set resolver</button>
            </div>
            <div className="buttons">
                {Object.entries(WITHOUT_INPUT).map(([type, label]) => (
                    <button key={type} onClick={() => run(type)}>
                        {label}
                    </button>
                ))}
            </div>
            {result && <output aria-label="Action result">{result}</output>}
        </section>
    );
}
