export { decodeMessage, isTruncated } from './decode';
export { encodeQuery } from './encode';
export { DnsFormatError } from './error';
export { typeCode, typeName } from './records';
