import { expect } from './fixtures';

export const LAB_URL = 'https://lab.example.net/Ab12Cd';

export const rowOf = (app, name) => app.radio(new RegExp(`^${name},`));

export const addressField = app => app.field(/^(DoH URL|DoT server name)$/);

/** From Resolvers, opens the form and fills it in. */
export async function draftResolver(app, name, address) {
    await app.button('Add resolver').click();
    await app.field('Name').fill(name);
    await addressField(app).fill(address);
}

export async function addResolver(app, name, address, filtering) {
    await draftResolver(app, name, address);
    if (filtering) await app.radio(filtering).click();
    await app.button('Save').click();
    await expect(rowOf(app, name)).toBeVisible();
}

/** Presses Edit or Delete without swiping. */
export async function actOn(app, name, action) {
    await app.button(`Actions for ${name}`).click();
    await app.button(`${action} ${name}`).click();
}

/** Replaces the stored resolvers with this many, and reopens the app at Home. */
export async function storeResolvers(app, count) {
    const at = new Date().toISOString();
    const resolvers = Array.from({ length: count }, (_, index) => ({
        id: crypto.randomUUID(),
        name: `Site ${index + 1}`,
        protocol: 'dot',
        serverName: `site${index + 1}.example.net`,
        port: 853,
        bootstrapIps: [],
        filtering: 'none',
        isPreset: false,
        synced: false,
        createdAt: at,
        updatedAt: at,
    }));
    const text = JSON.stringify({ ...(await storedData(app)), resolvers });
    await app.page.evaluate(data => window.phone.services.storage.setItem('sotto/data', data), text);
    await app.page.reload();
}

export const storedData = async app => JSON.parse((await app.memory()).storage['sotto/data']);
