/** The addresses in a reply, or in an answer from the system resolver. */
export const addressesIn = ({ answers }) =>
    answers.filter(({ type }) => type === 'A' || type === 'AAAA').map(({ text }) => text);

/** Whether this is the address with which most filters answer for a blocked name. */
export const isZeroAddress = address => address === '0.0.0.0' || address === '::';

export const realAddressesIn = reply => addressesIn(reply).filter(address => !isZeroAddress(address));

/** Twenty letters that nobody has registered and no cache holds. */
export const randomLabel = random => String.fromCharCode(...random.bytes(20).map(byte => 97 + (byte % 26)));
