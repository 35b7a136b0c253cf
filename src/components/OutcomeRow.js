import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { tones } from '~/global/theme';

import Badge from './Badge';
import Row from './Row';

export const CHECK_OUTCOMES = {
    pass: { icon: CircleCheck, tone: 'good', word: 'Pass' },
    warn: { icon: TriangleAlert, tone: 'warning', word: 'Warn' },
    fail: { icon: CircleX, tone: 'bad', word: 'Fail' },
    skipped: { icon: CircleDashed, tone: 'neutral', word: 'Not checked' },
    pending: { icon: CircleDashed, tone: 'neutral', word: 'Checking' },
};

/** One check and how it came out, told by shape, word and colour. */
export default function OutcomeRow({ outcome, title, detail }) {
    const { icon, tone, word } = CHECK_OUTCOMES[outcome];
    return (
        <Row
            icon={icon}
            iconColor={tones[tone].ink}
            title={title}
            badge={<Badge tone={tone}>{word}</Badge>}
            subtitle={detail}
        />
    );
}
