package harness.unit

import expo.modules.sottodns.core.network.AttachedNetwork
import expo.modules.sottodns.core.network.LinkType
import expo.modules.sottodns.core.network.NetworkDetails
import expo.modules.sottodns.core.network.report
import expo.modules.sottodns.core.permissions.LocationAccess
import expo.modules.sottodns.core.support.parseObject

class NetworkDetailsTest {
    private val wifi = AttachedNetwork("1", LinkType.WIFI)
    private val cellular = AttachedNetwork("2", LinkType.CELLULAR)

    private fun assertReports(expected: String, default: String?, vararg networks: AttachedNetwork) {
        val details = object : NetworkDetails {
            override fun attached() = networks.toList()

            override fun ssid() = null

            override fun dns() = null

            override fun defaultId() = default

            override fun isVpnUp() = default == "vpn"

            override fun visibleSsid() = "Hotel"

            override fun dnsServers(id: String) = listOf("192.0.2.$id")
        }
        assertEquals(parseObject("{location: foreground, $expected}"), details.report(LocationAccess.FOREGROUND))
    }

    fun `behind a portal it is about the Wi-Fi, though Android prefers mobile data`() = assertReports(
        "type: wifi, ssid: Hotel, dnsServers: ['192.0.2.1'], vpn: false, portal: true, limited: true",
        cellular.id,
        cellular,
        wifi.copy(portal = true, validated = false),
    )

    fun `under a VPN it is about the link that carries the VPN`() = assertReports(
        "type: cellular, ssid: null, dnsServers: ['192.0.2.2'], vpn: true, portal: false, limited: false",
        "vpn",
        cellular,
    )

    fun `with two Wi-Fi networks it is about the one in use, and has no name`() = assertReports(
        "type: wifi, ssid: null, dnsServers: ['192.0.2.3'], vpn: false, portal: false, limited: false",
        "3",
        wifi,
        wifi.copy(id = "3"),
    )

    fun `with no link, nothing is limited`() =
        assertReports("type: none, ssid: null, dnsServers: [], vpn: false, portal: false, limited: false", null)
}
