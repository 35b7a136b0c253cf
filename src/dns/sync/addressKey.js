import { formatAddress } from '../input/address';
import { otherEndpoint } from '../providers';

/** Equal for two endpoints that are the same resolver. */
export function addressKey(endpoint) {
    const overDot = endpoint.protocol === 'doh' ? otherEndpoint(endpoint) : null;
    return formatAddress(overDot ?? endpoint).replace(/%([0-9a-f]{2})/gi, (escaped, hex) => {
        const character = String.fromCharCode(parseInt(hex, 16));
        return /[\w.~-]/.test(character) ? character : escaped.toUpperCase();
    });
}
