const PAGES = {
    dns: 'System Settings, at DNS',
    app: 'System Settings, at Sotto',
    date: 'System Settings, at Date & Time',
    battery: 'System Settings, at Battery',
    shizuku: 'Shizuku',
};

/** What the app last handed to another app. The preview opens and sends nothing. */
export default function SentOut({ phone: { memory } }) {
    return (
        <>
            {memory.opened && (
                <section aria-label="Last opened">
                    <h2>Last opened</h2>
                    <pre>{PAGES[memory.opened] ?? memory.opened}</pre>
                </section>
            )}
            {memory.sharedText && (
                <section aria-label="Last shared">
                    <h2>Last shared</h2>
                    <pre tabIndex={0}>{memory.sharedText}</pre>
                </section>
            )}
        </>
    );
}
