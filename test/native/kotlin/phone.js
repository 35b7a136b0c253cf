import { CAFE, START } from '../../scenarios/steps';
import { createDevice } from '../../standIns/phone/device';
import { routine } from './harness';

/** A device under the Kotlin switch. `run` takes the steps of test/scenarios, and returns what the last one gives. */
export function createPhone(fields) {
    const device = createDevice({ now: START, links: [CAFE], ...fields });
    const call = (name, ...args) => routine(device, name, ...args);
    const phone = { kind: 'android', device, call, run: (...steps) => steps.map(step => step(phone)).at(-1) };
    return phone;
}
