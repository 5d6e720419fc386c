#!/bin/bash
# Lints all Kotlin files, and tests the modules' core packages against real SSH servers.
set -euo pipefail

maven=(mvn --batch-mode --no-transfer-progress --file modules/pom.xml)

# The servers' namespace has no network. Surefire downloads its JUnit provider only when it runs a
# test, so one class that needs no server runs outside first.
"${maven[@]}" clean ktlint:check test -Dtest=BuildParityTest
tsx dev/native-test-servers/main.ts -- "${maven[@]}" --offline surefire:test
