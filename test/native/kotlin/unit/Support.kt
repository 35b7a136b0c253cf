package harness.unit

import expo.modules.sottodns.core.support.Scheduler
import java.lang.reflect.InvocationTargetException

/** Runs one test for unit.suite.js, on a new instance of its class. Gives "passed", or the error with its stack. */
fun runTest(className: String, name: String): String = try {
    val type = Class.forName("harness.unit.$className")
    type.getMethod(name).invoke(type.getConstructor().newInstance())
    "passed"
} catch (error: InvocationTargetException) {
    error.targetException.stackTraceToString()
}

fun assertEquals(expected: Any?, actual: Any?) = check(expected == actual) { "Expected $expected, but got $actual" }

/** A scheduler whose time moves only when the test says so. */
class ManualScheduler : Scheduler {
    private class Entry(val dueAt: Long, val task: () -> Unit)

    private val waiting = mutableListOf<Entry>()

    var elapsed = 0L
        private set

    val isIdle get() = waiting.isEmpty()

    override fun schedule(delayMs: Long, task: () -> Unit) {
        waiting.add(Entry(elapsed + delayMs, task))
    }

    fun advance(ms: Long) {
        val end = elapsed + ms
        while (true) {
            val next = waiting.filter { it.dueAt <= end }.minByOrNull { it.dueAt } ?: break
            waiting.remove(next)
            elapsed = next.dueAt
            next.task()
        }
        elapsed = end
    }
}
