import { FILTERING_NAMES, PROTOCOL_NAMES } from '~/dns/resolver';

const optionsOf = names => Object.entries(names).map(([value, label]) => ({ value, label }));

export const PROTOCOL_OPTIONS = optionsOf(PROTOCOL_NAMES);
export const FILTERING_OPTIONS = optionsOf(FILTERING_NAMES);
