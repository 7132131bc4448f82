package com.margelo.nitro.paremedia

import java.io.File
import kotlin.system.exitProcess
import kotlinx.coroutines.runBlocking

internal fun test(title: String, body: suspend () -> Unit) {
    try {
        runBlocking { body() }
        println("ok - $title")
    } catch (error: Throwable) {
        println("not ok - $title: $error")
        exitProcess(1)
    }
}

internal fun <Value> assertEqual(actual: Value, expected: Value) =
    check(actual == expected) { "Expected $expected, got $actual" }

internal suspend fun assertThrows(code: MediaErrorCode, body: suspend () -> Unit) {
    val error = checkNotNull(runCatching { body() }.exceptionOrNull()) { "Expected $code" }
    val message = convertError(error, MediaErrorCode.UNEXPECTED).message.orEmpty()
    assertEqual(message.substringBefore(' '), "[pare:${code.text}]")
}

internal fun createTemporaryFile(): File =
    File.createTempFile("pare", null).apply { deleteOnExit() }
