const FIRST_WISH = { enabled: false, resolverId: null, revision: 0 };

/** The shared container, as native code has it: synchronous. */
export function createContainer(memory) {
    memory.wish ??= FIRST_WISH;
    return {
        readWish: () => memory.wish,
        changeWish: change => (memory.wish = { ...memory.wish, ...change, revision: memory.wish.revision + 1 }),
        writePlan: plan => void (memory.plan = plan),
        writeSnapshot: snapshot => void (memory.snapshot = snapshot),
    };
}
