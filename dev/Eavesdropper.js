import { useState } from 'react';

const NAME = 'my-bank.com';

/** Looks a name up as any other app on the phone would, and shows what that put on the wire. */
export default function Eavesdropper({ phone: { services, traffic } }) {
    const [heard, setHeard] = useState('');

    async function lookUp() {
        setHeard('Listening…');
        const from = traffic.length;
        const outcome = await services.transport.lookup({ name: NAME, type: 'A', timeoutMs: 3000 }).then(
            () => [],
            () => ['The lookup failed.'],
        );
        const contacts = traffic.slice(from).filter(({ by }) => by === 'system');
        setHeard(
            [...contacts.map(({ port, readable }) => `Port ${port}: ${readable ?? 'encrypted bytes'}`), ...outcome].join(
                '\n',
            ),
        );
    }

    return (
        <section>
            <h2>What the network can read</h2>
            <button onClick={lookUp}>Look up {NAME} from another app</button>
            {heard && <output>{heard}</output>}
        </section>
    );
}
