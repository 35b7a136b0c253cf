import { useState } from 'react';

const SIMPLE = { turnOn: 'Turn on', turnOff: 'Turn off', getStatus: 'Get status' };

/** Runs the automation actions from outside the app, as Shortcuts or Tasker would. */
export default function Actions({ phone }) {
    const [name, setName] = useState('Quad9');
    const [result, setResult] = useState('');
    const run = type => () => setResult(phone.runAction(type, name).message);

    return (
        <section>
            <h2>Automation actions</h2>
            <div className="buttons">
                <input aria-label="Resolver name" value={name} onChange={event => setName(event.target.value)} />
                <button onClick={run('setResolver')}>Set resolver</button>
            </div>
            <div className="buttons">
                {Object.entries(SIMPLE).map(([type, label]) => (
                    <button key={type} onClick={run(type)}>
                        {label}
                    </button>
                ))}
            </div>
            {result && <output aria-label="Action result">{result}</output>}
        </section>
    );
}
