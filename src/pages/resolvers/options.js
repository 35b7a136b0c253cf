import { FILTERING_NAMES, filterName, PROTOCOL_NAMES } from '~/dns/resolver';

export const PROTOCOL_OPTIONS = Object.entries(PROTOCOL_NAMES).map(([value, label]) => ({ value, label }));

/** Each kind of filtering, under the name that the list would show for this endpoint, if there is one yet. */
export const filteringOptions = endpoint =>
    Object.entries(FILTERING_NAMES).map(([value, label]) => ({
        value,
        label: endpoint ? filterName({ ...endpoint, filtering: value }) : label,
    }));
