export { createClient, queryOnce } from './encrypted';
export { inspectPeer } from './handshake';
export { queryPlain } from './plain';
export { firstToAnswer } from './race';
