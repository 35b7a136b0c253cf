import { isBug } from '~/dns/failure';

const MAX_FRAMES = 4;

/** The functions at the top of an error's stack. The rest of a frame is left out, since it can be a URL. */
function framesOf({ stack = '', message }) {
    const frames = stack.replace(message, '').matchAll(/^\s+at (?:async )?([\w$.<>]+) \(/gm);
    return Array.from(frames, match => match[1]).slice(0, MAX_FRAMES);
}

/** An error and its causes, by name and code. A message is never logged, since it may quote an address or a name. */
function describe(error) {
    const own = [error?.name, error?.code].filter(Boolean).join(' ') || typeof error;
    return error?.cause ? `${own}, caused by ${describe(error.cause)}` : own;
}

/**
 * The app's log, which the user can copy from Settings. Give it fixed words and codes only: never a resolver's address, a
 * Wi-Fi name or a looked-up name.
 *
 * @param {import('~/services/logFile').LogFile} logFile
 */
export function createLog(logFile) {
    const write = line => void logFile.append(`app: ${line}`);
    const logged = new WeakSet();

    return {
        info: write,

        /** Logs an error once, however many callers it passes through. Cancelling is no error. */
        error(event, error) {
            if (error?.code === 'cancelled' || logged.has(error)) return;
            if (error instanceof Error) logged.add(error);
            if (isBug(error)) write(`BUG. ${event}: ${describe(error)} in ${framesOf(error).join(' < ')}`);
            else write(`${event}: ${describe(error)}`);
        },
    };
}
