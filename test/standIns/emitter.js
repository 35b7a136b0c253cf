/** An event with no payload. As on a phone, listeners hear of it after the call that caused it has returned. */
export function createEmitter() {
    const listeners = new Set();
    return {
        emit: () => void Promise.resolve().then(() => listeners.forEach(listener => listener())),
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        listenerCount: () => listeners.size,
    };
}
