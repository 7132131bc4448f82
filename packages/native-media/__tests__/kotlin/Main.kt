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
    testOutputTimeline()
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

/** A picture of 10 s, whose longest frame lasts 3 s. */
private fun makeTimeline(keepsDelay: Boolean = true) =
    OutputTimeline(10_000_000, 3_000_000, keepsDelay)

/** Passes frames as Transformer does when there is sound: with the first moved to 0. */
private fun muxFrames(timeline: OutputTimeline, vararg timesUs: Long) =
    timesUs.mapIndexed { index, timeUs ->
        timeline.recordEncodedFrame(timeUs)
        timeline.addMuxedFrame(if (index == 0) 0 else timeUs)
    }

private fun findPictureEnd(vararg timesUs: Long) =
    makeTimeline().also { muxFrames(it, *timesUs) }.findPictureEnd()

private fun testOutputTimeline() {
    test("a picture that starts after the sound keeps its delay") {
        assertEqual(muxFrames(makeTimeline(), 200_000, 233_333), listOf(200_000L, 233_333L))
    }
    test("the first frame after a cut starts at 0") {
        assertEqual(muxFrames(makeTimeline(), 20_000, 53_333), listOf(0L, 53_333L))
    }
    test("a time range starts at 0 however late its first frame is") {
        assertEqual(muxFrames(makeTimeline(keepsDelay = false), 200_000), listOf(0L))
    }
    test("the last of reordered frames lasts until the picture has its duration") {
        assertEqual(findPictureEnd(200_000, 8_000_000, 4_000_000), 10_200_000L)
    }
    test("a truncated picture is extended by at most the longest frame") {
        assertEqual(findPictureEnd(0, 5_000_000), 8_000_000L)
    }
    test("a frame after the expected end is not cut") {
        assertEqual(findPictureEnd(0, 10_000_000), null)
    }
    test("a picture without frames has no end") {
        assertEqual(findPictureEnd(), null)
    }
    test("sound that outlasts the picture is kept to the end of the source") {
        val timeline = makeTimeline().apply { sourceDurationUs = 12_000_000 }
        val results = listOf(11_999_999L, 12_000_000L).map(timeline::isAudioPadding)
        assertEqual(results, listOf(false, true))
    }
    test("a header that understates the duration cuts no sound during the picture") {
        val timeline = makeTimeline().apply { sourceDurationUs = 1_000_000 }
        assertEqual(timeline.isAudioPadding(9_999_999), false)
    }
    test("no sound is cut from a source of unknown duration") {
        val timeline = makeTimeline().apply { sourceDurationUs = Long.MIN_VALUE + 1 }
        assertEqual(timeline.isAudioPadding(60_000_000), false)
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
