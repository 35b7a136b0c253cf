import { createNamer } from '~/dns/naming';
import { hostedFilterOf } from '~/dns/providers';
import { DEFAULT_PORTS } from '~/dns/resolver';
import { MAX_NAME_LENGTH } from '~/dns/schema';

import { selectOs, selectResolver, selectResolvers } from '../selectors';
import { protectWith } from './protection';
import { saveResolver } from './resolvers';

/** A hosted filter's host holds its account id, which a name must not. */
const nameFor = host => hostedFilterOf(host)?.service.name ?? host.slice(0, MAX_NAME_LENGTH);

/** Makes the Private DNS that the phone is on the selected resolver, adding it if need be, and switches Sotto on. */
export const keepResolverInUse = () => async (dispatch, getState) => {
    const { id, name, host } = selectOs(getState()).inUse;
    const listed = selectResolver(getState(), id);
    const fields = {
        name: createNamer(selectResolvers(getState()))(id ? name : nameFor(host)),
        protocol: 'dot',
        serverName: host,
        port: DEFAULT_PORTS.dot,
        bootstrapIps: [],
        filtering: 'none',
        synced: false,
    };
    await dispatch(protectWith(listed ? id : await dispatch(saveResolver(fields))));
};
