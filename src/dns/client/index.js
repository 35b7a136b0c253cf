export { createClient, queryOnce } from './encrypted';
export { queryPlain } from './plain';
export { firstToAnswer } from './race';
