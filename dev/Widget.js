/** The snapshot that the phone's widgets would draw. */
export default function Widget({ snapshot }) {
    const fields = Object.entries(snapshot ?? {}).filter(([, value]) => value);
    return (
        <section>
            <h2>Widget snapshot</h2>
            <output aria-label="Widget snapshot">
                {fields.map(([name, value]) => `${name}: ${value}`).join('\n') || 'None yet'}
            </output>
        </section>
    );
}
