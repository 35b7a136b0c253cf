package harness.unit

import expo.modules.sottodns.core.permissions.AdbHelper
import expo.modules.sottodns.core.permissions.Grant
import expo.modules.sottodns.core.permissions.GrantOutcome
import expo.modules.sottodns.core.support.Log
import expo.modules.sottodns.core.switching.GlobalSettings
import java.util.concurrent.CompletableFuture
import java.util.concurrent.TimeUnit

class GrantTest {
    private var running = true
    private var granted = false
    private var answer = CompletableFuture.completedFuture(true)
    private var runCommand: (List<String>) -> Process = { ProcessBuilder("true").start() }

    private val helper = object : AdbHelper {
        override val isRunning get() = running

        override fun requestPermission() = answer

        override fun start(command: List<String>) = runCommand(command)
    }

    private val settings = object : GlobalSettings {
        override val canWrite get() = granted

        override fun get(key: String) = null

        override fun put(key: String, value: String) = Unit
    }

    private fun request(timeoutMs: Long = 20_000) = Grant(helper, settings, Log {}, timeoutMs, timeoutMs).request("app.test")

    fun `it runs the command that adb would`() {
        runCommand = { command ->
            granted = command == listOf("pm", "grant", "app.test", "android.permission.WRITE_SECURE_SETTINGS")
            ProcessBuilder("true").start()
        }
        assertEquals(GrantOutcome.GRANTED, request())
    }

    fun `a command that ends well and grants nothing has failed`() = assertEquals(GrantOutcome.FAILED, request())

    fun `it says when Shizuku is not running`() {
        running = false
        assertEquals(GrantOutcome.NOT_RUNNING, request())
    }

    fun `it says when the user refuses`() {
        answer = CompletableFuture.completedFuture(false)
        assertEquals(GrantOutcome.REFUSED, request())
    }

    fun `it fails when Shizuku dies midway`() {
        runCommand = { throw IllegalStateException() }
        assertEquals(GrantOutcome.FAILED, request())
    }

    fun `it stops waiting for an answer that never comes`() {
        answer = CompletableFuture()
        assertEquals(GrantOutcome.FAILED to true, request(timeoutMs = 10) to answer.isCancelled)
    }

    fun `it ends a command that hangs`() {
        val process = ProcessBuilder("sleep", "60").start()
        runCommand = { process }
        assertEquals(GrantOutcome.FAILED to true, request(timeoutMs = 10) to process.waitFor(20, TimeUnit.SECONDS))
    }
}
