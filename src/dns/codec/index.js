export { decodeMessage } from './decode';
export { encodeQuery } from './encode';
export { DnsFormatError } from './error';
