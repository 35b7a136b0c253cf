/** Returns a function that runs its jobs one at a time, in the order given. A job's failure reaches only its own caller. */
export function createQueue() {
    let tail = Promise.resolve();
    return job => {
        const result = tail.then(job);
        tail = result.catch(() => {});
        return result;
    };
}
