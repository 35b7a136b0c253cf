package harness.unit

import expo.modules.sottodns.core.support.BridgeCall
import expo.modules.sottodns.core.support.Failure
import expo.modules.sottodns.core.support.Log
import expo.modules.sottodns.core.support.TaskQueue
import expo.modules.sottodns.core.support.jsonOf
import expo.modules.sottodns.sockets.CallScope
import expo.modules.sottodns.sockets.CallScopes
import java.security.cert.CertificateException
import java.util.concurrent.CompletableFuture
import java.util.concurrent.TimeUnit
import javax.net.ssl.SSLException

class BridgeCallTest {
    private val lines = mutableListOf<String>()
    private val log = Log { lines.add(it.removePrefix("native: ").substringBefore(" in ")) }
    private val queue = TaskQueue(log)

    private fun call(startWork: () -> CompletableFuture<*>): String {
        val outcome = CompletableFuture<String>()
        BridgeCall(log, { outcome.complete("resolved $it") }, { outcome.complete("rejected $it") }).run(startWork)
        return outcome.get(30, TimeUnit.SECONDS)
    }

    private fun networkCall(work: () -> String) = call { CallScope(log).call(60_000, work = work) }

    fun `it resolves with text or with nothing, and rejects with a failure's code`() {
        assertEquals("resolved text", call { queue.submit("read") { "text" } })
        assertEquals("resolved null", call { queue.submit("write") {} })
        assertEquals("rejected storage", call { queue.submit("write") { throw Failure(Failure.STORAGE) } })
    }

    fun `an error before the work has started is a bug, and not the network's`() {
        assertEquals("rejected bug", call { CallScopes(log).once(1, jsonOf("timeoutMs" to null)) { jsonOf() } })
        assertEquals(listOf("BUG. Could not take a call from the app: JsonParseException"), lines)
    }

    fun `a method that this Android lacks is logged, and settles the call`() {
        assertEquals("rejected bug", call { queue.submit("draw") { throw NoSuchMethodError() } })
        assertEquals("rejected bug", networkCall { throw NoSuchMethodError() })
        val logged = listOf("Could not draw", "A network call failed").map { "BUG. $it: NoSuchMethodError" }
        assertEquals(logged, lines)
    }

    fun `a network error's causes are logged when they change, and cancelling is not`() {
        repeat(3) { assertEquals("rejected tls", networkCall { throw SSLException("id.example.net") }) }
        networkCall { throw SSLException(CertificateException()) }
        assertEquals("rejected cancelled", networkCall { throw Failure(Failure.CANCELLED) })
        val first = "Latest tls error: Failure tls, caused by SSLException"
        assertEquals(listOf(first, "$first, caused by CertificateException"), lines)
    }
}
