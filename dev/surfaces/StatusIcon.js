import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

const BY_STATE = { connected: ShieldCheck, applied: Shield, off: ShieldOff, error: ShieldAlert };
const BY_ERROR_CODE = { iphone: { no_network: WifiOff, unconfirmed: CircleQuestionMark }, android: {} };

/** The nearest Lucide icon to the one that this kind of phone draws for a snapshot. */
export default function StatusIcon({ kind, snapshot: { cause, errorCode, state }, size }) {
    const Icon = cause.startsWith('paused') ? CirclePause : (BY_ERROR_CODE[kind][errorCode] ?? BY_STATE[state]);
    return <Icon size={size} />;
}
