package harness

import com.google.gson.JsonArray
import com.google.gson.JsonElement
import com.google.gson.JsonObject
import expo.modules.sottodns.core.Action
import expo.modules.sottodns.core.Actions
import expo.modules.sottodns.core.Backup
import expo.modules.sottodns.core.DnsSwitch
import expo.modules.sottodns.core.GlobalSettings
import expo.modules.sottodns.core.LinkDns
import expo.modules.sottodns.core.Links
import expo.modules.sottodns.core.Order
import expo.modules.sottodns.core.Plan
import expo.modules.sottodns.core.SharedContainer
import expo.modules.sottodns.core.Snapshot
import expo.modules.sottodns.core.Snapshots
import expo.modules.sottodns.core.Watcher
import expo.modules.sottodns.core.WishChange
import expo.modules.sottodns.core.optional
import java.io.File

fun linkDnsOf(json: JsonElement?) = (json as? JsonObject)?.let {
    LinkDns(it.optional("host")?.asString, it["active"].asBoolean)
}

/**
 * The switch on the phone that [state] describes (see phone.js), which it changes in place. One is made for each call, so
 * that whatever the switch remembers has to come from its files, as it does in a new process.
 */
class TestPhone(private val state: JsonObject) {
    private val settings = object : GlobalSettings {
        private val table = state.getAsJsonObject("settings")

        override val canWrite = state["granted"].asBoolean

        override fun get(key: String) =
            if (state["hidesKeys"].asBoolean) throw SecurityException() else table.optional(key)?.asString

        override fun put(key: String, value: String) {
            if (!canWrite) throw SecurityException()
            if (state["ignoresWrites"].asBoolean) return
            table.addProperty(key, value)
            val history = state.getAsJsonArray("history").apply { add(table.deepCopy()) }
            check(history.size() != state.optional("killedAtWrite")?.asInt) { "killed" }
        }
    }

    private val links = object : Links {
        private val link = state["link"] as? JsonObject

        override fun type() = link?.get("type")?.asString

        override fun ssid() = link?.optional("ssid")?.asString.also { state.addProperty("usedLocation", true) }

        override fun dns() = linkDnsOf(state["linkDns"])
    }

    private val watcher = object : Watcher {
        override val isRunning get() = state["watching"].asBoolean

        override fun start() = state.addProperty("watching", isRunning || state["letsWatcherStart"].asBoolean)

        override fun stop() = state.addProperty("watching", false)
    }

    private val folder = File(state["folder"].asString)
    private val container = SharedContainer(folder)
    private val dnsSwitch = DnsSwitch(folder, container, settings, links, watcher)
    private val snapshots = Snapshots(container, dnsSwitch)

    fun run(name: String, args: JsonArray): Any? = when (name) {
        "apply" -> dnsSwitch.apply(Order(args[0].asJsonObject))
        "remove" -> dnsSwitch.remove()
        "follow" -> dnsSwitch.follow()
        "resume" -> dnsSwitch.resume()
        "status" -> dnsSwitch.status()
        "readWish" -> container.readWish().toJson()
        "changeWish" -> container.changeWish(WishChange(args[0].asJsonObject)).toJson()
        "writePlan" -> container.writePlan(Plan(args[0].asJsonObject))
        "writeSnapshot" -> container.writeSnapshot(Snapshot(args[0].asJsonObject))
        "storedSnapshot" -> container.readSnapshot()?.json
        "currentSnapshot" -> snapshots.current()?.json
        "admits" -> container.readPlan()?.admits(args.text(0))
        "runAction" -> runAction(checkNotNull(Action.of(args.text(0))), args.text(1))
        "readCloud" -> Backup(folder).read()
        "writeCloud" -> Backup(folder).write(args[0].asString, args[1].asString)
        else -> error("There is no call named $name")
    }

    private fun runAction(action: Action, name: String?) =
        with(Actions(container, dnsSwitch, snapshots).run(action, name)) { listOf(ok, message) }
}
