package harness

import com.google.gson.JsonObject
import expo.modules.sottodns.core.network.AttachedNetwork
import expo.modules.sottodns.core.network.LinkDns
import expo.modules.sottodns.core.status.Alert
import expo.modules.sottodns.core.status.Shortcuts
import expo.modules.sottodns.core.status.Snapshot
import expo.modules.sottodns.core.status.tileText
import expo.modules.sottodns.core.storage.Folder
import expo.modules.sottodns.core.support.Failure
import expo.modules.sottodns.core.support.booleanOrNull
import expo.modules.sottodns.core.support.child
import expo.modules.sottodns.core.support.childOrNull
import expo.modules.sottodns.core.support.children
import expo.modules.sottodns.core.support.enum
import expo.modules.sottodns.core.support.jsonOf
import expo.modules.sottodns.core.support.long
import expo.modules.sottodns.core.support.longOrNull
import expo.modules.sottodns.core.support.string
import expo.modules.sottodns.core.support.stringOrNull
import expo.modules.sottodns.core.support.strings
import expo.modules.sottodns.core.switching.Clock
import expo.modules.sottodns.core.switching.GlobalSettings
import expo.modules.sottodns.core.switching.Links
import expo.modules.sottodns.core.switching.Phone
import expo.modules.sottodns.core.switching.Surfaces
import expo.modules.sottodns.core.switching.Watcher
import java.io.IOException
import java.time.Instant
import java.time.ZoneOffset
import java.time.format.DateTimeFormatter

/**
 * The plain-data device of test/standIns/phone/device.js, which is changed in place. Tests of the Kotlin alone may also set
 * `hidesKeys` and `surfacesFail`, and read `nameReads`, `draws`, `announcements`, `tile` and `shortcuts`.
 */
class Device(var json: JsonObject) {
    operator fun get(flag: String) = json.booleanOrNull(flag) == true

    operator fun set(name: String, value: Any?) = json.add(name, jsonOf(name to value)[name])

    fun count(name: String) = set(name, (json.longOrNull(name) ?: 0) + 1)

    fun append(list: String, value: Any) = json.getAsJsonArray(list).add(jsonOf(list to value)[list])

    fun asPhone() =
        Phone(DeviceSettings(this), DeviceLinks(this), DeviceWatcher(this), DeviceSurfaces(this), DeviceClock(this))
}

class DeviceFolder(private val device: Device) : Folder {
    private val files get() = device.json.child("files")

    override fun exists(name: String) = files.has(name)

    override fun read(name: String) =
        files.stringOrNull(name)?.also { failIf(name in device.json.strings("unreadableFiles")) }

    override fun write(name: String, text: String) {
        failIf(device["diskFull"])
        record("file", name, text)
        files.addProperty(name, text)
    }

    override fun rename(from: String, to: String) {
        if (!exists(from)) return
        record("rename", from, to)
        files.add(to, files.remove(from))
    }

    override fun delete(name: String) {
        if (!exists(name)) return
        record("file", name, null)
        files.remove(name)
    }

    private fun record(vararg write: String?) {
        failIf(device["diskReadOnly"])
        device.append("writes", write.toList())
    }

    private fun failIf(fails: Boolean) {
        if (fails) throw Failure(Failure.STORAGE, IOException("A message that names kids.example.net"))
    }
}

private class DeviceSettings(private val device: Device) : GlobalSettings {
    override val canWrite get() = device["granted"]

    override fun get(key: String) =
        if (device["hidesKeys"]) throw SecurityException() else device.json.child("setting").stringOrNull(fieldOf(key))

    override fun put(key: String, value: String) {
        if (!canWrite) throw SecurityException()
        if (device["osRefuses"]) return
        device.append("writes", listOf("setting", fieldOf(key), value))
        device.json.child("setting").addProperty(fieldOf(key), value)
    }

    private fun fieldOf(key: String) = key.removePrefix("private_dns_")
}

private class DeviceLinks(private val device: Device) : Links {
    private val links
        get() = if (device["linksUnreadable"]) throw SecurityException("Home") else device.json.children("links")

    override fun attached() = links.map { AttachedNetwork(it.string("id"), it.enum("type")) }

    override fun ssid(): String? {
        device.count("nameReads")
        return links.firstOrNull { it.string("type") == "wifi" }?.stringOrNull("ssid")
    }

    override fun dns() = device.json.childOrNull("linkDns")?.let { LinkDns(it.stringOrNull("host"), active = true) }
}

private class DeviceWatcher(private val device: Device) : Watcher {
    override val isRunning get() = device["watcherRunning"]

    override fun start() = device.set("watcherRunning", isRunning || device["watcherAllowed"])

    override fun stop() = device.set("watcherRunning", false)
}

private class DeviceSurfaces(private val device: Device) : Surfaces {
    override fun show(snapshot: Snapshot) {
        device.count("draws")
        set("widget", snapshot)
        set("tile", snapshot.tileText("Sotto").run { listOf(label, subtitle, spoken) })
    }

    override fun showAlert(alert: Alert?) = set("alert", alert)

    override fun showShortcuts(shortcuts: Shortcuts) =
        set("shortcuts", shortcuts.menu.map { listOfNotNull(it.id, it.label, it.action.intentAction, it.resolverName) })

    override fun announceStatus() = device.count("announcements")

    private fun set(name: String, value: Any?) =
        if (device["surfacesFail"]) throw IllegalStateException() else device.set(name, value)
}

private class DeviceClock(private val device: Device) : Clock {
    override fun now() = device.json.long("now")

    override fun bootId() = device.json.long("bootId")

    override fun format(time: Long): String =
        DateTimeFormatter.ofPattern("HH:mm").format(Instant.ofEpochMilli(time).atOffset(ZoneOffset.UTC))

    override fun wakeAt(time: Long?) = device.set("wakeAt", time)
}
