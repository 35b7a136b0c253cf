package harness

import com.google.gson.JsonArray
import com.google.gson.JsonObject
import expo.modules.sottodns.core.model.Rules
import expo.modules.sottodns.core.network.Link
import expo.modules.sottodns.core.network.LinkDns
import expo.modules.sottodns.core.network.parseSsid
import expo.modules.sottodns.core.network.transportBetween
import expo.modules.sottodns.core.storage.Backup
import expo.modules.sottodns.core.storage.DiskFolder
import expo.modules.sottodns.core.support.Failure
import expo.modules.sottodns.core.support.Log
import expo.modules.sottodns.core.support.boolean
import expo.modules.sottodns.core.support.child
import expo.modules.sottodns.core.support.children
import expo.modules.sottodns.core.support.enum
import expo.modules.sottodns.core.support.jsonOf
import expo.modules.sottodns.core.support.parseObject
import expo.modules.sottodns.core.support.stringOrNull
import expo.modules.sottodns.sockets.CallScopes
import expo.modules.sottodns.sockets.Sockets
import expo.modules.sottodns.sockets.Tls
import expo.modules.sottodns.sockets.connectTimeoutMs
import expo.modules.sottodns.sockets.httpResponse
import harness.unit.runTest
import java.io.File
import java.io.PrintStream
import java.security.KeyStore
import java.security.cert.CertificateFactory
import java.util.concurrent.CompletableFuture
import kotlin.system.exitProcess

private val HEADERS = listOf("Set-Cookie" to "a=1", "Set-Cookie" to "b=2")

val output = PrintStream(System.out, true, "UTF-8")

fun JsonArray.text(index: Int): String? = get(index).takeUnless { it.isJsonNull }?.asString

private fun JsonArray.linkDns(index: Int) =
    (get(index) as? JsonObject)?.let { LinkDns(it.stringOrNull("host"), it.boolean("active")) }

private fun matchRule(case: JsonObject) = with(case.child("network")) {
    Rules.from(case.children("rules")).match(Link(enum("type")) { stringOrNull("ssid") })
}

private fun storeOf(vararg roots: Pair<String, File>) = KeyStore.getInstance("PKCS12").apply {
    load(null, null)
    for ((alias, file) in roots) {
        setCertificateEntry(alias, file.inputStream().use(CertificateFactory.getInstance("X.509")::generateCertificate))
    }
}

/** Lets the JavaScript tests call the sockets and the parts of core/. Each call and each answer is one line of JSON. */
class Harness(systemRoot: File, userRoot: File) {
    private val log = Log {}
    private val scopes = CallScopes(log)
    private val tls = Tls(storeOf("system:1" to systemRoot)) { storeOf("system:1" to systemRoot, "user:1" to userRoot) }
    private val sockets = Sockets(scopes, tls) { check(!it.isConnected) }

    fun serve(call: JsonObject) {
        val name = call["name"].asString
        val args = call.getAsJsonArray("args")

        fun answer(value: Any?, error: Throwable?) {
            val code = error?.let { (it as? Failure)?.code ?: it.toString() }
            val given = value.takeUnless { it == Unit }
            output.println(jsonOf("id" to call["id"], "value" to given, "code" to code))
        }
        try {
            val result = run(name, args)
            if (result is CompletableFuture<*>) result.whenComplete(::answer) else answer(result, null)
        } catch (error: Exception) {
            answer(null, error)
        }
    }

    private fun run(name: String, args: JsonArray): Any? = when (name) {
        "connect" -> sockets.connect(args[0].asInt, parseObject(args[1].asString))
        "write" -> sockets.write(args[0].asInt, args[1].asString, args[2].asInt)
        "read" -> sockets.read(args[0].asInt, args[1].asInt)
        "exchange" -> sockets.exchange(args[0].asInt, parseObject(args[1].asString))
        "inspect" -> sockets.inspect(args[0].asInt, parseObject(args[1].asString))
        "close" -> scopes.close(args[0].asInt)
        "closeAll" -> scopes.closeAll()
        "hang" -> scopes.once(args[0].asInt, args[1].asJsonObject) { CompletableFuture<JsonObject>().join() }
        "httpResponse" -> httpResponse(200, HEADERS, args[0].asString.byteInputStream(), args[1].asInt)
        "connectTimeoutMs" -> connectTimeoutMs(args[0].asJsonObject)
        "matchRule" -> matchRule(args[0].asJsonObject)
        "parseSsid" -> parseSsid(args.text(0))
        "transportBetween" -> transportBetween(args.linkDns(0), args.linkDns(1))
        "readCloud" -> backupIn(args[0].asString).read()
        "writeCloud" -> backupIn(args[0].asString).write(args[1].asString, args[2].asString)
        "runTest" -> runTest(args[0].asString, args[1].asString)
        else -> error("There is no call named $name")
    }

    private fun backupIn(folder: String) = Backup(DiskFolder(File(folder)), log) {
        File(folder, "requested").createNewFile()
    }
}

fun main(roots: Array<String>) {
    val harness = Harness(File(roots[0]), File(roots[1]))
    System.`in`.bufferedReader().forEachLine { harness.serve(parseObject(it)) }
    exitProcess(0)
}
