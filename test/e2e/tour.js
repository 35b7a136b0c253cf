import { TOOLS } from '../../src/tools/table';

/** From Home with a custom resolver on, opens every screen in turn, calls `look` with its name on each, and ends at Home. */
export async function tour(app, look, tools = Object.values(TOOLS)) {
    async function inside(name, opening, deeper) {
        await opening;
        await app.screen.getByRole('heading', { name, exact: true }).first().waitFor();
        await look(name);
        await deeper?.();
        await app.back();
    }
    const press = name => app.screen.getByRole('button', { name }).click();
    const via = (name, deeper) => inside(name, press(name), deeper);

    await look('Home');
    await via('How we know');
    await inside('Pause protection', press('Pause'));
    await via('A site won’t open?');
    await inside('Resolvers', app.visit('Resolvers'), () => via('Add resolver'));
    await inside('Rules', app.visit('Rules'));
    await via('Tools', async () => {
        for (const { name } of tools) await via(name);
        await via('History');
    });
    await via('Settings', async () => {
        await via('Share set-up');
        await via('Import set-up');
        await via('Automation');
        await via('About', () => via('Privacy policy'));
    });
}
