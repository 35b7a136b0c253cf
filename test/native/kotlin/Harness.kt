package harness

import com.google.gson.JsonArray
import com.google.gson.JsonObject
import expo.modules.sottodns.core.Failure
import expo.modules.sottodns.core.Rules
import expo.modules.sottodns.core.jsonOf
import expo.modules.sottodns.core.optional
import expo.modules.sottodns.core.parseObject
import expo.modules.sottodns.core.parseSsid
import expo.modules.sottodns.core.transportBetween
import expo.modules.sottodns.sockets.Lines
import expo.modules.sottodns.sockets.Sockets
import expo.modules.sottodns.sockets.Tls
import expo.modules.sottodns.sockets.httpResponse
import java.io.File
import java.io.PrintStream
import java.security.KeyStore
import java.security.cert.CertificateFactory
import java.util.concurrent.CompletableFuture
import kotlin.system.exitProcess

private val HEADERS = listOf("Set-Cookie" to "a=1", "Set-Cookie" to "b=2")

fun JsonArray.text(index: Int): String? = get(index).takeUnless { it.isJsonNull }?.asString

private fun storeOf(vararg roots: Pair<String, File>) = KeyStore.getInstance("PKCS12").apply {
    load(null, null)
    for ((alias, file) in roots) {
        setCertificateEntry(alias, file.inputStream().use(CertificateFactory.getInstance("X.509")::generateCertificate))
    }
}

/** Lets the JavaScript tests call the Kotlin that needs no SDK. Each call and each answer is one line of JSON. */
class Harness(systemRoot: File, userRoot: File) {
    private val out = PrintStream(System.out, true, "UTF-8")
    private val lines = Lines()
    private val tls = Tls(storeOf("system:1" to systemRoot)) { storeOf("system:1" to systemRoot, "user:1" to userRoot) }
    private val sockets = Sockets(lines, tls) { check(!it.isConnected) }

    fun serve(call: JsonObject) {
        val phone = call.optional("phone")?.asJsonObject
        val name = call["name"].asString
        val args = call.getAsJsonArray("args")

        fun answer(value: Any?, error: Throwable?) {
            val code = error?.let { (it as? Failure)?.code ?: it.toString() }
            val given = value.takeUnless { it == Unit }
            out.println(jsonOf("id" to call["id"], "value" to given, "code" to code, "phone" to phone))
        }
        try {
            val result = if (phone == null) run(name, args) else TestPhone(phone).run(name, args)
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
        "close" -> lines.close(args[0].asInt)
        "closeAll" -> lines.closeAll()
        "hang" -> lines.once(args[0].asInt, args[1].asJsonObject) { CompletableFuture<JsonObject>().join() }
        "httpResponse" -> httpResponse(200, HEADERS, args[0].asString.byteInputStream(), args[1].asInt)
        "connectOn" -> Rules(args[0].asJsonArray.map { it.asJsonObject }).connectOn(args[1].asString) { args.text(2) }
        "parseSsid" -> parseSsid(args.text(0))
        "transportBetween" -> transportBetween(linkDnsOf(args[0]), linkDnsOf(args[1]))
        else -> error("There is no call named $name")
    }
}

fun main(roots: Array<String>) {
    val harness = Harness(File(roots[0]), File(roots[1]))
    System.`in`.bufferedReader().forEachLine { harness.serve(parseObject(it)) }
    exitProcess(0)
}
