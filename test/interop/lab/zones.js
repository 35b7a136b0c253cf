/** The records with which every zone starts. */
export const APEX = `
@ 60 SOA ns1.lab.test. hostmaster.lab.test. 1 7200 900 1209600 60
@ 300 NS ns1.lab.test.`;

const DIGEST = '0a1b2c3d'.repeat(8);
const KEY = Buffer.from(DIGEST).toString('base64');

/** All that the lab's unbound knows. Any other name in these zones is NXDOMAIN, and any name outside them REFUSED. */
export const ZONES = {
    'lab.test': `${APEX}
@ 300 NS ns2.lab.test.
@ 300 MX 10 mail.lab.test.
@ 300 MX 20 backup.lab.test.
@ 300 TXT "v=spf1 ip4:192.0.2.0/24 -all"
@ 300 TXT "two" "parts, \\"quoted\\"" "caf\\195\\169"
@ 300 CAA 0 issue "ca.example"
@ 300 HTTPS 1 . alpn=h3,h2 port=8443 ipv4hint=192.0.2.1 ipv6hint=2001:db8::1
ns1 300 A 127.0.0.1
ns2 300 A 127.0.0.1
_sip._tcp 300 SRV 10 60 5060 www.lab.test.
www 300 A 192.0.2.1
www 300 AAAA 2001:db8::1
alias 300 CNAME www
hop1 60 CNAME hop2
hop2 120 CNAME alias
*.any 300 A 192.0.2.2
mia- 300 A 192.0.2.4
xn--collegi-xma 300 A 192.0.2.5
xn--i-7iq 300 A 192.0.2.6
my\\032printer\\.2 300 A 192.0.2.7
zero 300 A 0.0.0.0
child 300 DS 2371 13 2 ${DIGEST}
keys 300 DNSKEY 257 3 13 ${KEY}
keys 300 CDS 2371 13 2 ${DIGEST}
keys 300 CDNSKEY 257 3 13 ${KEY}
keys 300 SSHFP 4 2 ${DIGEST}
keys 300 SMIMEA 3 1 1 ${DIGEST}
keys 300 OPENPGPKEY ${KEY}
_443._tcp 300 TLSA 3 1 1 ${DIGEST}
sip 300 NAPTR 100 10 "S" "SIP+D2T" "" _sip._tcp.lab.test.
sip 300 NAPTR 200 10 "U" "E2U+sip" "!^(.*)$!sip:\\\\1@lab.test!" .
sip 300 URI 10 1 "sip:desk@lab.test"
sip 300 HINFO "a phone" "its system"
sip 300 RP admin.lab.test. www.lab.test.
sip 300 TYPE65280 \\# 3 0a0bff
large 300 TXT ${`"${'x'.repeat(250)}" `.repeat(8)}
`,
    '2.0.192.in-addr.arpa': `${APEX}
1 300 PTR www.lab.test.
9 300 PTR one.lab.test.
9 300 PTR two.lab.test.
129 300 CNAME 129.128/26
129.128/26 300 PTR classless.lab.test.
`,
    '8.b.d.0.1.0.0.2.ip6.arpa': `${APEX}
1${'.0'.repeat(23)} 300 PTR www.lab.test.
`,
    com: `${APEX}
example 300 A 192.0.2.3
`,
    net: `${APEX}
*.root-servers 300 A 198.41.0.4
`,
};
