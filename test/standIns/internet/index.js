export { NETWORKS, traitsOf } from './networks';
export { createTransport } from './transport';
