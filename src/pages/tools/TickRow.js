import { memo } from 'react';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useDispatch, useSelector } from 'react-redux';

import Row from '~/components/Row';
import { colors } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import { selectTickedResolvers, tickResolver } from '~/store/actions/tools';

/** Whether Benchmark times a resolver. Redrawing these rows during a run would add to the times, hence the memo. */
export default memo(function TickRow({ resolver }) {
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
});
