import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import { testEndpoint } from '~/store/actions/testEndpoint';

const PENDING = { outcome: 'pending', detail: 'Sending a query to this resolver…' };

const ADVICE = {
    timeout: 'Check the address, or try another network.',
    tls: 'Check the name, the bootstrap IPs and the server’s certificate.',
    refused: 'Check the address and its port.',
};

function describe({ ok, ms, code, message }) {
    if (ok) return { outcome: 'pass', detail: `Answered in ${ms} ms.` };
    return { outcome: 'fail', detail: code ? `${message} ${ADVICE[code]}` : message };
}

/** The form's Test. Its `result` is null or `{ outcome, detail }`; `clear` and leaving the screen both end a running one. */
export default function useEndpointTest() {
    const dispatch = useDispatch();
    const running = useRef(null);
    const [result, setResult] = useState(null);

    useEffect(() => () => running.current?.abort(), []);

    function clear() {
        running.current?.abort();
        setResult(null);
    }

    async function run(endpoint) {
        running.current = new AbortController();
        const { signal } = running.current;
        setResult(PENDING);
        const described = describe(await dispatch(testEndpoint(endpoint, signal)).catch(({ message }) => ({ message })));
        if (signal.aborted) return;
        setResult(described);
        AccessibilityInfo.announceForAccessibility(described.detail);
    }

    return { result, run, clear };
}
