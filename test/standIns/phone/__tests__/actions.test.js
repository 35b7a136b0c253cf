import { Failure } from '~/dns/failure';

import { actionCases } from '../../../native/actionCases';
import { runAction } from '../actions';
import { createContainer } from '../container';

describe.each(['iphone', 'android'])('the stand-in actions on %s agree with the native ones', kind => {
    test.each(actionCases(kind))('$name', ({ phone, plan, wish, snapshot, action, expected }) => {
        const memory = { plan, wish, snapshot };
        let applied = null;
        const dns = {
            status: () => ({
                setup: kind === 'iphone' ? 'select' : 'grant',
                canWrite: phone !== 'ungranted',
                selected: phone !== 'unselected',
            }),
            apply(config, rules) {
                if (phone === 'refusing') throw new Failure('disabled_by_os');
                applied = { config, rules };
            },
        };

        const result = runAction({ memory, dns, container: createContainer(memory) }, action.type, action.name);

        expect({ ...result, applied, wish: memory.wish, snapshot: memory.snapshot }).toEqual(expected);
    });
});
