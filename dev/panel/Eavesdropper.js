import { useState } from 'react';

import { Failure } from '~/dns/failure';
import { readDomain, tryReading } from '~/tools/input';

const TIMEOUT_MS = 3000;

/** Looks a name up as any other app on the phone would, and returns a line for each thing that this put on the wire. */
async function overhear({ services, traffic }, name) {
    const from = traffic.length;
    const lookup = services.transport.lookup({ name, type: 'A', timeoutMs: TIMEOUT_MS });
    // Read before waiting, or the app's own checks could get in between.
    const lines = traffic.slice(from).map(({ port, readable }) => `Port ${port}: ${readable ?? 'encrypted bytes'}`);
    try {
        const { transport, answers } = await lookup;
        if (transport === 'cached') return ['Nothing. The phone answered from its cache.'];
        return answers.length > 0 ? lines : [...lines, 'The lookup found no address.'];
    } catch (error) {
        if (!(error instanceof Failure)) throw error;
        return [...lines, 'The lookup failed.'];
    }
}

export default function Eavesdropper({ phone }) {
    const [text, setText] = useState('my-bank.com');
    const [heard, setHeard] = useState('');

    async function lookUp(event) {
        event.preventDefault();
        const { value, error } = tryReading(readDomain, text);
        setHeard(error ?? 'Listening…');
        if (value) setHeard((await overhear(phone, value.name)).join('\n'));
    }

    return (
        <section aria-label="What the network can read">
            <h2>What the network can read</h2>
            <form className="buttons" onSubmit={lookUp}>
                <input aria-label="Name to look up" value={text} onChange={event => setText(event.target.value)} />
                <button>Look up</button>
            </form>
            {heard && <output>{heard}</output>}
        </section>
    );
}
