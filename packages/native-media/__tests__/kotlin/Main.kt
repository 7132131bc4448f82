package com.margelo.nitro.paremedia

import java.io.IOException
import java.nio.ByteBuffer

private val sampleData = ByteArray(600_000) { (it.toLong() * it % 251).toByte() }

private fun bytesOf(vararg values: Int) = ByteArray(values.size) { values[it].toByte() }

private fun readAll(buffer: ByteBuffer) = ByteArray(buffer.capacity()).also { buffer.get(it) }

private fun makeSegment(marker: Int, text: String) =
    bytesOf(0xFF, marker, 0, text.length + 2) + text.toByteArray()

private fun makeJpeg(vararg segments: ByteArray) =
    segments.fold(bytesOf(0xFF, 0xD8), ByteArray::plus) + bytesOf(0xFF, 0xDA, 0, 2, 0xFF, 0xD9)

fun main() {
    testFrameTimes()
    testZlib()
    testJpegExif()
    testFiles()
    testCancellation()
    testPixels()
}

private fun testFrameTimes() {
    test("the frame at a time is found among reordered frames") {
        val timesUs = sequenceOf(0L, 400, 200, 100, 300, 800, 600)
        assertEqual(listOf(299L, 300L).map { findFrameTime(timesUs, it) }, listOf(200L, 300L))
    }
    test("a time before the first presented frame selects that frame") {
        assertEqual(findFrameTime(sequenceOf(-100L, 200, 50), 0), 50L)
    }
    test("the frame search stops soon after the time") {
        assertEqual(findFrameTime(generateSequence(0L) { it + 100 }, 1050), 1000L)
    }
}

private fun testZlib() {
    val stream = readAll(deflateData(sampleData, 6, false))
    test("deflated data inflates to its input with either strategy") {
        for (isFiltered in listOf(false, true)) {
            val deflated = readAll(deflateData(sampleData, 9, isFiltered))
            assertEqual(inflateData(deflated, 600_000), ByteBuffer.wrap(sampleData))
        }
    }
    test("empty input deflates to the empty zlib stream") {
        val expected = bytesOf(0x78, 0x9C, 3, 0, 0, 0, 0, 1)
        assertEqual(deflateData(ByteArray(0), 6, false), ByteBuffer.wrap(expected))
    }
    test("a truncated zlib stream is corrupt") {
        val truncated = stream.copyOf(stream.size - 1)
        assertThrows(MediaErrorCode.CORRUPT_FILE) { inflateData(truncated, Long.MAX_VALUE) }
    }
    test("a zlib stream one byte over maxOutputBytes is corrupt") {
        assertThrows(MediaErrorCode.CORRUPT_FILE) { inflateData(stream, sampleData.size - 1L) }
    }
}

private fun testJpegExif() {
    val jfif = makeSegment(0xE0, "JFIF")
    test("embedding Exif replaces Exif and XMP, and keeps JFIF and the profile") {
        val profile = makeSegment(0xE2, "ICC_PROFILE")
        val jpeg = makeJpeg(jfif, makeSegment(0xE1, "Exif"), profile, makeSegment(0xE1, "XMP"))
        val expected = makeJpeg(jfif, makeSegment(0xE1, "Exif\u0000\u0000new"), profile)
        assertEqual(embedExif("new".toByteArray(), jpeg).asList(), expected.asList())
    }
    test("a JPEG cut anywhere before its scan is corrupt") {
        val jpeg = makeJpeg(jfif, makeSegment(0xDB, "table"))
        for (length in 0..20) {
            assertThrows(MediaErrorCode.CORRUPT_FILE) { embedExif(bytesOf(), jpeg.copyOf(length)) }
        }
    }
    test("Exif too large for a JPEG segment is refused") {
        assertThrows(MediaErrorCode.ENCODE_FAILED) { embedExif(ByteArray(65_528), makeJpeg()) }
    }
}

private fun testFiles() {
    test("a range beyond 4 GiB is written, and read up to the end of the file") {
        val file = createTemporaryFile()
        writeFileRange(file, 5_000_000_000, bytesOf(1, 2, 3))
        val range = file.inputStream().use { readFileRange(it.channel, 5_000_000_001, 10) }
        assertEqual(readAll(range).asList(), bytesOf(2, 3).asList())
    }
    test("a failed write leaves no file") {
        val file = createTemporaryFile()
        runCatching { writeOutput(file.path) { throw IOException() } }
        assertEqual(file.exists(), false)
    }
    test("the digest is SHA-256 in lowercase hexadecimal") {
        assertEqual(
            computeSha256("abc".byteInputStream()),
            "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
        )
    }
    test("a system error gets the code of its cause and loses the file name") {
        val error = Exception(IOException("IMG_0001.mp4: No space left on device"))
        assertEqual(
            convertError(error, MediaErrorCode.ENCODE_FAILED).message,
            "[pare:not-enough-space] java.lang.Exception, caused by java.io.IOException"
        )
    }
}

private fun testCancellation() {
    test("a cancelled token starts no work") {
        val cancellation = Cancellation().apply { cancel() }
        assertThrows(MediaErrorCode.CANCELLED) {
            cancellation.runCancellable<Unit> { error("The work was started") }
        }
    }
    test("cancelling blocking work throws only after the work has returned") {
        val cancellation = Cancellation()
        var didReturn = false
        assertThrows(MediaErrorCode.CANCELLED) {
            cancellation.runCancellable {
                cancellation.cancel()
                deflateData(sampleData, 9, false)
                didReturn = true
            }
        }
        assertEqual(didReturn, true)
    }
}

private fun testPixels() {
    test("luma spans the full range and weighs green most") {
        val rgba = bytesOf(0, 0, 0, 255, 255, 255, 255, 255, 0, 255, 0, 255)
        assertEqual(convertToLuma(rgba).asList(), bytesOf(0, 255, 182).asList())
    }
    test("one alpha sample below the maximum is transparency") {
        val results = listOf(255, 254).map { isOpaque(bytesOf(0, 0, 0, 255, 0, 0, 0, it)) }
        assertEqual(results, listOf(true, false))
    }
}
