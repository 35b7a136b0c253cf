import { describeChain, fetchResolverChain } from '../support/chain';
import { resolverDown } from '../support/failures';

export function certInspector(context) {
    const { resolver } = context;
    return fetchResolverChain(context).then(chain => {
        const result = describeChain(chain);
        return { ...result, detail: `From a connection to ${resolver.name}. ${result.detail}` };
    }, resolverDown(resolver));
}
