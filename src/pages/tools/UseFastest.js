import { useDispatch, useSelector } from 'react-redux';

import Button from '~/components/Button';
import { unsupportedReason } from '~/dns/resolver';
import { toastDone, toastFailure } from '~/global/toast';
import { chooseResolver } from '~/store/actions/protection';
import { selectActiveResolver, selectOs, selectResolver } from '~/store/selectors';
import { answeredMost } from '~/tools/report/result';

function selectBetterResolver(state, ranking) {
    const fastest = ranking
        .filter(answeredMost)
        .map(({ resolverId }) => selectResolver(state, resolverId))
        .find(resolver => resolver && !unsupportedReason(resolver, selectOs(state).protocols));
    return fastest === selectActiveResolver(state) ? undefined : fastest;
}

/** Offers the fastest resolver of a benchmark that this phone can apply, unless that one is active already. */
export default function UseFastest({ result }) {
    const dispatch = useDispatch();
    const resolver = useSelector(state => selectBetterResolver(state, result.sections[0].rows));
    if (!resolver) return null;

    const choose = () =>
        dispatch(chooseResolver(resolver.id)).then(() => toastDone(`${resolver.name} selected`), toastFailure);
    return <Button onPress={choose}>Use {resolver.name}</Button>;
}
