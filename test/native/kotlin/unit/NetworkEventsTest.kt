package harness.unit

import expo.modules.sottodns.core.network.AttachedNetwork
import expo.modules.sottodns.core.network.LinkDns
import expo.modules.sottodns.core.network.LinkType
import expo.modules.sottodns.core.network.NetworkEvents

class NetworkEventsTest {
    private val wifi = AttachedNetwork("1", LinkType.WIFI)
    private val cellular = AttachedNetwork("2", LinkType.CELLULAR)
    private val automatic = LinkDns(host = null, active = false)
    private val heard = mutableListOf<String>()
    private val events = NetworkEvents({ heard.add("network") }, { heard.add("dns") }, { heard.add("roam") })

    fun `a new signal strength is no change of network, though a Wi-Fi may have a new name`() {
        listOf(wifi, cellular, wifi, cellular).forEach(events::capabilitiesChanged)
        assertEquals(listOf("network", "network", "roam"), heard)
    }

    fun `a portal and a loss of reach are changes of network`() {
        listOf(wifi, wifi.copy(validated = false), wifi.copy(validated = false, portal = true))
            .forEach(events::capabilitiesChanged)
        assertEquals(listOf("network", "network", "network"), heard)
    }

    fun `new DNS servers are told from a new Private DNS, and from anything else about a link`() {
        events.linkPropertiesChanged("1", listOf("192.0.2.1"), automatic)
        events.linkPropertiesChanged("1", listOf("192.0.2.1"), automatic)
        events.linkPropertiesChanged("1", listOf("192.0.2.2"), automatic)
        events.linkPropertiesChanged("1", listOf("192.0.2.2"), LinkDns("dns.example.net", active = true))
        assertEquals(listOf("network", "network", "dns"), heard)
    }

    fun `a lost network does not count while Android still lists it, until it is available again`() {
        val listed = listOf(wifi, cellular).associateBy { it.id }
        events.capabilitiesChanged(wifi)
        events.networkLost(wifi.id)
        assertEquals(setOf(cellular.id), events.withoutLost(listed).keys)
        events.capabilitiesChanged(wifi)
        assertEquals(listed, events.withoutLost(listed))
        assertEquals(listOf("network", "network", "network"), heard)
    }
}
