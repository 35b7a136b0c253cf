import { useCallback, useEffect, useRef, useState } from 'react';
import { dequal } from 'dequal';
import { useDispatch } from 'react-redux';

import { toastFailure } from '~/global/toast';
import { runTool } from '~/store/actions/tools';

// A run can be over between the two taps of a double tap.
const DOUBLE_TAP_MS = 500;

/**
 * One tool's latest `run`: `{ running, partial? }`, then `{ report, concealed }` or `{ failure }`. Starting another, clearing
 * it or leaving the screen cancels it.
 *
 * @param {import('~/tools/run').Request} [firstRequest] Runs as soon as the screen opens.
 */
export default function useToolRun(firstRequest) {
    const dispatch = useDispatch();
    const [run, setRun] = useState({});
    const latest = useRef(null);

    const cancel = useCallback(() => {
        latest.current?.controller.abort();
        latest.current = null;
    }, []);

    const start = useCallback(
        async request => {
            const startedAt = performance.now();
            const repeated = dequal(request, latest.current?.request);
            if (repeated && startedAt - latest.current.startedAt < DOUBLE_TAP_MS) return;

            cancel();
            latest.current = { request, startedAt, controller: new AbortController() };
            const { signal } = latest.current.controller;
            const show = next => signal.aborted || setRun(next);

            show({ running: true });
            try {
                const onProgress = partial => show({ running: true, partial });
                const { recorded, ...finished } = await dispatch(runTool(request, { signal, onProgress }));
                show(finished);
                recorded.catch(toastFailure);
            } catch (failure) {
                show({ failure });
            }
        },
        [cancel, dispatch],
    );

    useEffect(() => {
        if (firstRequest) start(firstRequest);
        return cancel;
    }, [cancel, firstRequest, start]);

    function clear() {
        cancel();
        setRun({});
    }

    return { run, start, clear };
}
