import { Failure } from '~/dns/failure';
import { setProtection } from '~/store/actions/protection';
import { runTool } from '~/store/actions/tools';
import { selectDesired } from '~/store/selectors';
import { TOOLS } from '~/tools/table';

/** A request for each tool, with the example that its field shows. */
export const TOOL_REQUESTS = Object.entries(TOOLS).map(([tool, { field }]) => ({
    tool,
    text: field?.example,
}));

/**
 * Toggles protection and runs a tool, `rounds` times, taking the tools in turn. No toggle waits for the last one's check.
 *
 * @returns {Promise<number>} How many of the runs gave a result.
 */
export async function workOut(app, rounds, signalFor = () => undefined) {
    let results = 0;
    for (let round = 0; round < rounds; round++) {
        await app.dispatch(setProtection(!selectDesired(app.getState()).enabled));
        // Each tool twice in a row, so that it runs with protection both on and off.
        const request = TOOL_REQUESTS[Math.floor(round / 2) % TOOL_REQUESTS.length];
        try {
            await app.dispatch(runTool(request, { signal: signalFor(round) }));
            results++;
        } catch (error) {
            if (!(error instanceof Failure)) throw error;
        }
    }
    await app.settled();
    return results;
}
