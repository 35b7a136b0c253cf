package harness.unit

import expo.modules.sottodns.core.storage.DiskFolder
import expo.modules.sottodns.core.storage.LogFile
import expo.modules.sottodns.core.support.Failure
import expo.modules.sottodns.core.support.Log
import java.io.File
import java.net.UnknownHostException
import kotlin.io.path.createTempDirectory

class LogTest {
    private fun inDirectory(test: (File) -> Unit) = createTempDirectory().toFile().also(test).deleteRecursively()

    private fun logIn(directory: File) = LogFile(DiskFolder(directory)) { 0 }

    private fun LogFile.lines() = read().join().lines().map { it.removePrefix("1970-01-01T00:00:00.000Z ") }

    fun `an error is logged by its classes, code and frames, and never by a message`() {
        var line = ""
        Log { line = it }.error("Could not dial", Failure(Failure.REFUSED, UnknownHostException("id.example.net")))
        val expected = "native: Could not dial: Failure refused, caused by UnknownHostException in LogTest"
        assertEquals(expected, line.substringBefore('#'))
        assertEquals(false, "example" in line)
    }

    fun `each entry is one line, with the time`() = inDirectory { directory ->
        val log = logIn(directory)
        assertEquals("", log.read().join())
        log.append("one\ntwo")
        assertEquals("1970-01-01T00:00:00.000Z one two", log.read().join())
    }

    fun `the last 300 lines outlast the process`() = inDirectory { directory ->
        logIn(directory).apply { repeat(310) { append("$it") } }.read().join()
        assertEquals((11..310).map(Int::toString), logIn(directory).apply { append("310") }.lines())
    }

    fun `a line that cannot be written is kept, and written with the next`() = inDirectory { directory ->
        val blocker = File(directory, "log.txt.draft").apply { mkdir() }
        val log = logIn(directory).apply { append("first") }
        assertEquals(listOf("first"), log.lines())
        blocker.delete()
        log.apply { append("second") }.read().join()
        assertEquals(listOf("first", "second"), logIn(directory).lines())
    }

    fun `a file that cannot be read does not hide the new lines`() = inDirectory { directory ->
        File(directory, "log.txt").mkdir()
        val lines = logIn(directory).apply { append("new") }.lines()
        assertEquals(listOf("native: Could not read the earlier lines", "new"), lines)
    }
}
