import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { MESSAGES } from '~/dns/failure';
import { toastFailure } from '~/global/toast';
import { runTool } from '~/store/actions/tools';

const NOT_RECORDED = { message: 'This result was not saved to History. Free some space on the phone.' };

const toastUnrecorded = error => toastFailure(error.message === MESSAGES.storage ? NOT_RECORDED : error);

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

    const cancel = useCallback(() => latest.current?.abort(), []);

    const start = useCallback(
        async request => {
            cancel();
            latest.current = new AbortController();
            const { signal } = latest.current;
            const show = next => signal.aborted || setRun(next);

            show({ running: true });
            try {
                const onProgress = partial => show({ running: true, partial });
                const { recorded, ...finished } = await dispatch(runTool(request, { signal, onProgress }));
                show(finished);
                recorded.catch(toastUnrecorded);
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
