import { createEmitter } from './emitter';

/** One account's key-value store. Each phone gets its `SyncStore` from `connect`. */
export function createCloud() {
    const entries = {};
    const changes = createEmitter();
    return {
        connect: () => ({
            read: async () => ({ account: 'first', entries: { ...entries } }),
            async write(key, value) {
                entries[key] = value;
                changes.emit();
            },
            onChange: changes.subscribe,
        }),
    };
}
