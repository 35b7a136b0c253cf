import AxeBuilder from '@axe-core/playwright';

import { expect } from './fixtures';

/** Runs in the page. Lists the controls that are too small for a thumb, and the text that runs out of its screen. */
function findLayoutFaults(phone) {
    const inFront = element =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
    const all = selector => [...phone.querySelectorAll(selector)].filter(inFront);
    const named = element => element.ariaLabel ?? element.textContent;

    const small = all('[role=button], [role=switch], [role=radio], [role=checkbox], input, textarea').filter(
        ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
    );
    const overflowing = all('[dir=auto]').filter(text => text.getBoundingClientRect().right > phone.clientWidth + 1);
    return [...small.map(each => `Too small: ${named(each)}`), ...overflowing.map(each => `Overflows: ${named(each)}`)];
}

/** The front screen has no serious accessibility fault, no small touch target and no text past its edge. */
export async function expectFinished({ page, screen }, name) {
    await expect(async () => {
        const { violations } = await new AxeBuilder({ page }).include('main.phone').setLegacyMode().analyze();
        const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
        expect(
            serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
            name,
        ).toEqual([]);
        expect(await screen.evaluate(findLayoutFaults), name).toEqual([]);
        // A fade that is still running reads as low contrast.
    }).toPass({ timeout: 15_000 });
}
