import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BookUser from 'lucide-react-native/icons/book-user';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const TOOL_ICONS = {
    resolverTest: ShieldCheck,
    hijackDetector: Radar,
    benchmark: Gauge,
    dnsLookup: Search,
    myIp: MapPin,
    reverseDns: Undo2,
    whois: BookUser,
    domainCertificate: BadgeCheck,
    certInspector: Link,
    httpHeaders: FileText,
};
