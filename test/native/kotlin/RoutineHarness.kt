package harness

import com.google.gson.JsonArray
import com.google.gson.JsonObject
import expo.modules.sottodns.core.model.Change
import expo.modules.sottodns.core.status.CheckedStatus
import expo.modules.sottodns.core.storage.DiskFolder
import expo.modules.sottodns.core.support.Failure
import expo.modules.sottodns.core.support.Log
import expo.modules.sottodns.core.support.child
import expo.modules.sottodns.core.support.jsonOf
import expo.modules.sottodns.core.support.long
import expo.modules.sottodns.core.support.parseObject
import expo.modules.sottodns.core.support.string
import expo.modules.sottodns.core.support.stringOrNull
import expo.modules.sottodns.core.support.strings
import expo.modules.sottodns.core.switching.Action
import expo.modules.sottodns.core.switching.Actions
import expo.modules.sottodns.core.switching.DnsSwitch
import expo.modules.sottodns.core.switching.Outcome
import java.io.File

private val ACTIONS = mapOf(
    "setResolver" to "app.sotto.action.SET_RESOLVER",
    "turnOn" to "app.sotto.action.TURN_ON",
    "turnOff" to "app.sotto.action.TURN_OFF",
    "pause" to "app.sotto.action.PAUSE",
    "pauseOnWifi" to "app.sotto.action.PAUSE_ON_WIFI",
    "getStatus" to "app.sotto.action.GET_STATUS",
)

/** One process of the app. A device with a `folder` keeps its files in that real directory. */
private class AppProcess(json: JsonObject) {
    val id = json.long("processId")
    private val device = Device(json)
    private val log = Log { device.append("log", it) }
    private val folder = json.stringOrNull("folder")?.let { DiskFolder(File(it)) } ?: DeviceFolder(device)
    private val dnsSwitch = DnsSwitch(folder, device.asPhone(), log)
    private val actions = Actions(dnsSwitch, log)

    fun answer(call: JsonObject): JsonObject {
        device.json = call.child("device")
        val result = runCatching { run(call.string("name"), call.getAsJsonArray("args")) }
        val error = result.exceptionOrNull()
        val loggedBug = device.json.strings("log").firstOrNull { it.startsWith("native: BUG") }
        return when {
            loggedBug != null -> jsonOf("crash" to loggedBug)
            error is Failure -> jsonOf("device" to device.json, "code" to error.code)
            error != null -> jsonOf("crash" to error.stackTraceToString())
            else -> jsonOf("device" to device.json, "value" to result.getOrNull().takeUnless { it == Unit })
        }
    }

    private fun run(name: String, args: JsonArray): Any = when (name) {
        "apply" -> dnsSwitch.apply(Change.from(args[0].asJsonObject))
        "remove" -> dnsSwitch.apply(Change.OFF)
        "status" -> dnsSwitch.status()
        "observe" -> dnsSwitch.observe()
        "reconcile" -> dnsSwitch.reconcile()
        "delayWatcherAlert" -> dnsSwitch.alerts.delayWatcherAlert()
        "endAlertDelay" -> dnsSwitch.alerts.endDelay()
        "writeSnapshot" -> dnsSwitch.recordCheck((args[0] as? JsonObject)?.let(CheckedStatus::from))
        "runAction" -> actions.run(actionIn(args), args.text(1)).toJson()
        "receiveBroadcast" -> actions.runWithToken(actionIn(args), args.text(1), args.text(2), ::reply).toJson()
        else -> error("There is no call named $name")
    }

    private fun actionIn(args: JsonArray) = checkNotNull(Action.of(ACTIONS[args.text(0)]))

    private fun reply(outcome: Outcome) = device.set("reply", outcome.toJson())

    private fun Outcome.toJson() = jsonOf("ok" to ok, "message" to message)
}

/** Answers the calls of test/native/compiledRoutine.js. */
fun main() {
    var process: AppProcess? = null
    System.`in`.bufferedReader().forEachLine { line ->
        val call = parseObject(line)
        val device = call.child("device")
        val current = process?.takeIf { it.id == device.long("processId") } ?: AppProcess(device)
        process = current
        output.println(current.answer(call))
    }
}
