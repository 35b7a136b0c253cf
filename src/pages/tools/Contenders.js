import { memo } from 'react';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { colors } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { selectTickedResolvers, tickResolver } from '~/store/actions/tools';
import { selectResolvers } from '~/store/selectors';

function Tick({ resolver }) {
    const dispatch = useDispatch();
    const ticked = useSelector(state => selectTickedResolvers(state).includes(resolver));
    return (
        <Row
            role="checkbox"
            aria-checked={ticked}
            icon={ticked ? SquareCheck : Square}
            iconColor={ticked ? colors.accent : colors.muted}
            title={resolver.name}
            trailing={null}
            onPress={() => dispatch(tickResolver(resolver.id, !ticked)).catch(toastFailure)}
        />
    );
}

/** Which resolvers Benchmark times. Redrawing a long list during a run would add to the times, hence the memo. */
export default memo(function Contenders() {
    const resolvers = useSelector(selectResolvers);
    return (
        <Section title="Resolvers to time">
            <Card>
                {resolvers.map(resolver => (
                    <Tick key={resolver.id} resolver={resolver} />
                ))}
            </Card>
        </Section>
    );
});
