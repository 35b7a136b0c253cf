package harness.unit

import expo.modules.sottodns.core.support.CoalescedTask
import expo.modules.sottodns.core.support.Log
import expo.modules.sottodns.core.support.TaskQueue

class TaskQueueTest {
    private val lines = mutableListOf<String>()
    private val queue = TaskQueue(Log(lines::add))

    fun `tasks run in order, also after one that throws`() {
        val done = mutableListOf<Int>()
        queue.schedule(0) { error("first") }
        val failed = queue.submit("divide") { throw ArithmeticException() }
        repeat(500) { number -> queue.submit("count") { done.add(number) } }
        queue.submit("wait") {}.join()
        assertEquals((0..<500).toList(), done)
        assertEquals(true, failed.handle { _, error -> error is ArithmeticException }.join())
        assertEquals("native: BUG. Could not divide: ArithmeticException", lines[1].substringBefore(" in "))
    }

    fun `a burst of requests makes one run, and a request during that run makes another`() {
        val scheduler = ManualScheduler()
        var runs = 0
        lateinit var task: CoalescedTask
        task = CoalescedTask(scheduler) { if (++runs == 1) task.request() }
        repeat(1000) { task.request() }
        scheduler.advance(0)
        assertEquals(2, runs)
    }
}
