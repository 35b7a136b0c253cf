import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** How a run came out, told by shape, word and colour. */
export const OUTCOMES = {
    ok: { icon: CircleCheck, tone: 'good', word: 'OK' },
    warn: { icon: TriangleAlert, tone: 'warning', word: 'Warn' },
    fail: { icon: CircleX, tone: 'bad', word: 'Fail' },
};
