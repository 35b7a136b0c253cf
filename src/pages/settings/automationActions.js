/**
 * The actions that both phones have, by their names in Shortcuts and their broadcasts on Android.
 *
 * @param {import('~/services/dnsApplier').Capabilities} capabilities
 */
export const actionsFor = ({ endsTimedPause }) => [
    {
        title: 'Set resolver',
        broadcast: 'app.sotto.action.SET_RESOLVER',
        effect: 'Selects a resolver by its name. If protection is off, it stays off.',
    },
    {
        title: 'Turn protection on',
        broadcast: 'app.sotto.action.TURN_ON',
        effect: 'Applies the selected resolver, following your rules. It also ends a pause.',
    },
    {
        title: 'Turn protection off',
        broadcast: 'app.sotto.action.TURN_OFF',
        effect: 'Stops using the resolver. It works offline too.',
    },
    {
        title: endsTimedPause ? 'Pause for 15 minutes' : 'Pause and remind me',
        broadcast: 'app.sotto.action.PAUSE',
        effect: endsTimedPause
            ? 'Protection then comes back by itself.'
            : 'iOS has no timer to end a pause, so Sotto reminds you to resume after 15 minutes.',
    },
    {
        title: 'Pause on this Wi-Fi',
        broadcast: 'app.sotto.action.PAUSE_ON_WIFI',
        effect: endsTimedPause
            ? 'Lasts until you leave it, or for 12 hours at most. Away from Wi-Fi, it pauses for 15 minutes.'
            : 'Other networks stay protected. If Sotto cannot read a Wi-Fi name, it acts like “Pause and remind me”.',
    },
    {
        title: 'Get status',
        broadcast: 'app.sotto.action.GET_STATUS',
        effect: 'Gives the status that the widget shows, and makes no new check.',
    },
];

export const EXAMPLE = { title: 'Example: a family filter from 8 pm', resolver: 'AdGuard Family' };
