import { useEffect, useState } from 'react';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useSelector } from 'react-redux';

const MINUTE_MS = 60_000;

/** How old the status is, in words that keep up with the clock. */
export default function useCheckedAgo() {
    const checkedAt = Date.parse(useSelector(state => state.protection.checkedAt));
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 2);
        return () => clearInterval(timer);
    }, []);
    return now - checkedAt >= MINUTE_MS ? `Checked ${formatDistanceStrict(checkedAt, now)} ago` : 'Checked just now';
}
