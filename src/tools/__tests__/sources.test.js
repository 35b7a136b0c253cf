import { readReverseQuestion } from '../input';
import { isLocalName } from '../sources';

test.each([
    ['nas.lan', 'A', true],
    ['_ipp._tcp.home.arpa', 'PTR', true],
    ['printer', 'TXT', true],
    ['lan', 'SOA', true],
    ['168.192.in-addr.arpa', 'NS', true],
    ['milan.example', 'A', false],
    ['lan.example.org', 'A', false],
    ['org', 'DS', false],
    ['.', 'A', false],
])('whether %s %s is local: %s', (name, type, expected) => expect(isLocalName(name, type)).toBe(expected));

const isLocalAddress = ip => isLocalName(readReverseQuestion(ip).name, 'PTR');

test.each(
    '10.0.0.1 172.16.0.1 172.31.9.9 192.168.0.1 169.254.1.1 127.0.0.1 100.64.0.1 100.127.0.1 fd00::1 fe80::1 ::1'.split(' '),
)('%s is a private address', ip => expect(isLocalAddress(ip)).toBe(true));

test.each('1.0.0.10 110.0.0.1 172.15.0.1 172.32.0.1 172.116.0.1 100.63.0.1 100.128.0.1 2001:db8::1 2620:fe::fd'.split(' '))(
    '%s is a public address',
    ip => expect(isLocalAddress(ip)).toBe(false),
);
