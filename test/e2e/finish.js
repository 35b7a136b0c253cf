import AxeBuilder from '@axe-core/playwright';

import { expect } from './fixtures';

/** Runs in the page. Lists the controls that are too small for a thumb, and the text that runs out of its screen. */
function findLayoutErrors(phone) {
    const inFront = element =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
    const all = selector => [...phone.querySelectorAll(selector)].filter(inFront);
    const named = element => element.ariaLabel ?? element.textContent;

    const small = all('[role=button], [role=switch], [role=radio], [role=checkbox], input, textarea').filter(
        ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44,
    );
    const edge = phone.getBoundingClientRect().right;
    const overflowing = all('[dir=auto]').filter(text => text.getBoundingClientRect().right > edge + 1);
    return [...small.map(each => `Too small: ${named(each)}`), ...overflowing.map(each => `Overflows: ${named(each)}`)];
}

/** The front screen has no small touch target and no text past its edge. */
export const expectFits = ({ screen }, name) => expect.poll(() => screen.evaluate(findLayoutErrors), name).toEqual([]);

async function findSeriousViolations(page) {
    // Loading axe takes longer than running it, so a page that has it already is given a script that does nothing.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'undefined' : undefined;
    const axe = new AxeBuilder({ page, axeSource }).include('main.phone').options({ resultTypes: ['violations'] });
    const { violations } = await axe.setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** The front screen fits, and has no serious accessibility violation. */
export async function expectFinished(app, name) {
    // A fade that is still running reads as low contrast, so this is tried again.
    await expect.poll(() => findSeriousViolations(app.page), name).toEqual([]);
    await expectFits(app, name);
}
