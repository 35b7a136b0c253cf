import fc from 'fast-check';

import { play } from '../support/clock';
import { sequences } from './steps';
import { createWorld } from './world';

const TIMEOUT_MS = 3_600_000;

/**
 * Declares the test of guarantees 1 to 3 on seeded sequences. `npm run test:model` raises their number.
 *
 * @param {{ kind: 'iphone' | 'android', count: number, seed: number, routine?: import('../standIns/phone/device').Routine }} options
 */
export function describeModel({ kind, count, seed, routine }) {
    describe(`the model on ${kind}`, () => {
        beforeAll(() => jest.useFakeTimers());
        afterAll(() => jest.useRealTimers());

        const holds = fc.asyncProperty(sequences, async ({ privateDns, steps }) => {
            jest.clearAllTimers();
            const world = await createWorld({ kind, routine, privateDns });
            for (const [name, ...args] of steps) {
                await world[name](...args);
                await play(0);
                world.checkNothingDestroyed();
            }
            await world.visitEveryNetwork();
            await world.recover();
        });

        test(
            'Sotto undoes only what it did, says only what is true, and can always be turned off',
            () =>
                fc.assert(holds, {
                    seed,
                    numRuns: Number(process.env.MODEL_SEQUENCES ?? count),
                    includeErrorInReport: true,
                }),
            TIMEOUT_MS,
        );
    });
}
