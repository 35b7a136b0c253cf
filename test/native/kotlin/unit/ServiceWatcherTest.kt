package harness.unit

import expo.modules.sottodns.core.support.Log
import expo.modules.sottodns.core.watcher.Observers
import expo.modules.sottodns.core.watcher.ServiceWatcher
import expo.modules.sottodns.core.watcher.WatcherHost

class ServiceWatcherTest {
    private val refused = mutableSetOf<String>()
    private val calls = mutableListOf<String>()
    private val scheduler = ManualScheduler()
    private val log = Log {}
    private val registrations = listOf("networks", "setting").associateWith { { call(it) } }
    private val host = object : WatcherHost {
        override fun startService() = call("service")

        override fun scheduleBackstop() = call("backstop")

        override fun cancelBackstop() = call("cancel")
    }
    private val watcher = ServiceWatcher(host, Observers(registrations, scheduler, log) { call("recovered") }, log)

    private fun call(name: String) {
        if (name in refused) throw SecurityException()
        calls.add(name)
    }

    fun `it does not run until a refused callback has been registered, which is retried`() {
        refused.add("networks")
        watcher.start()
        scheduler.advance(60_000)
        assertEquals(false, watcher.isRunning)

        refused.clear()
        scheduler.advance(60_000)
        assertEquals(true, watcher.isRunning)
        assertEquals(listOf("setting", "backstop", "service", "networks", "recovered"), calls)
        assertEquals(true, scheduler.isIdle)
    }

    fun `a service that is refused leaves the backstop to try again`() {
        refused.add("service")
        watcher.start()
        assertEquals(false, watcher.isRunning)
        assertEquals("backstop", calls.last())
    }

    fun `a job scheduler that throws stops neither a start nor a stop`() {
        refused.addAll(listOf("backstop", "cancel"))
        watcher.start()
        assertEquals(true, watcher.isRunning)
        watcher.onServiceStarted { call("stopSelf") }
        watcher.stop()
        assertEquals(false to "stopSelf", watcher.isRunning to calls.last())
    }

    fun `starting again registers and starts nothing twice`() {
        repeat(2) { watcher.start() }
        assertEquals(listOf("networks", "setting", "service"), calls.filter { it != "backstop" })
    }

    fun `the end of a service that was stopped is not taken for the end of the next`() {
        watcher.start()
        watcher.onServiceStarted {}
        watcher.stop()
        watcher.start()
        watcher.onServiceDestroyed()
        assertEquals(true, watcher.isRunning)

        watcher.onServiceStarted {}
        watcher.onServiceDestroyed()
        assertEquals(false, watcher.isRunning)
    }

    fun `nothing makes it run again once the phone is shutting down`() {
        watcher.start()
        watcher.onShutdown()
        watcher.start()
        assertEquals(false, watcher.isRunning)
    }
}
