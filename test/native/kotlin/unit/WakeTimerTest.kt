package harness.unit

import expo.modules.sottodns.core.watcher.WakeTimer

private const val QUARTER_HOUR_MS = 900_000L

class WakeTimerTest {
    private val scheduler = ManualScheduler()
    private var asleepMs = 0L
    private val wakes = mutableListOf<Long>()
    private val timer = WakeTimer(scheduler, { scheduler.elapsed + asleepMs }) { wakes.add(scheduler.elapsed) }

    fun `it wakes once, at the last time that was set`() {
        listOf(5000L, QUARTER_HOUR_MS + 1, QUARTER_HOUR_MS + 1).forEach(timer::set)
        scheduler.advance(2 * QUARTER_HOUR_MS)
        assertEquals(listOf(QUARTER_HOUR_MS + 1), wakes)
    }

    fun `a time that passed while the phone slept is noticed within ten seconds`() {
        timer.set(QUARTER_HOUR_MS)
        asleepMs = QUARTER_HOUR_MS
        scheduler.advance(10_000)
        assertEquals(1, wakes.size)
    }

    fun `cancelling leaves nothing running`() {
        timer.set(QUARTER_HOUR_MS)
        timer.set(null)
        scheduler.advance(10_000)
        assertEquals(true to 0, scheduler.isIdle to wakes.size)
    }
}
