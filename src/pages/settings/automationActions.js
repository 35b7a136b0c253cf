/** The automation actions, by their names in Shortcuts and their broadcasts on Android. */
export const ACTIONS = [
    {
        title: 'Set resolver',
        broadcast: 'app.sotto.action.SET_RESOLVER',
        effect: 'Selects a resolver by its name. If protection is off, it stays off.',
    },
    {
        title: 'Turn protection on',
        broadcast: 'app.sotto.action.TURN_ON',
        effect: 'Applies the selected resolver, following your rules.',
    },
    {
        title: 'Turn protection off',
        broadcast: 'app.sotto.action.TURN_OFF',
        effect: 'Stops using the resolver. It works offline too.',
    },
    {
        title: 'Get status',
        broadcast: 'app.sotto.action.GET_STATUS',
        effect: 'Names the resolver, and says whether it is applied.',
    },
];

export const EXAMPLE = { title: 'Example: a family filter from 8 pm', resolver: 'AdGuard Family' };
