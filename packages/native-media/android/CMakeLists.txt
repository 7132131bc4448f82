cmake_minimum_required(VERSION 3.22.1)
project(PareNativeMedia)

set(CMAKE_CXX_STANDARD 20)

add_library(PareNativeMedia SHARED src/main/cpp/on-load.cpp)

include(${CMAKE_SOURCE_DIR}/../nitrogen/generated/android/PareNativeMedia+autolinking.cmake)

target_link_libraries(PareNativeMedia android log)
