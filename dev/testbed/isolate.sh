#!/bin/bash
# Runs a command in new network, mount, UTS and PID namespaces, which no packet or process leaves.
set -euo pipefail

if [[ $(uname) != Linux || $EUID != 0 ]]; then
  echo 'The testbed requires Linux and root: sshd does not run in a user namespace.' >&2
  exit 1
fi

run_isolated() {
  mount -t tmpfs testbed /run
  mkdir -p /run/testbed/{bin,etc} /run/{sshd,avahi-daemon,dbus}
  echo "$OUTER_NETWORK_NAMESPACE" > /run/testbed/outer-network-namespace
  ip link set lo up
  esbuild dev/testbed/device/{doorctl,deviceService}.ts --bundle --platform=node \
    --banner:js="#!$(node --print process.execPath)" --outdir=/run/testbed/bin --log-level=warning
  chmod +x /run/testbed/bin/*
  mv /run/testbed/bin/doorctl{.js,}
  cp dev/testbed/device/printLease.sh /run/testbed/bin
  "$@"
}

OUTER_NETWORK_NAMESPACE=$(readlink /proc/self/ns/net)
export OUTER_NETWORK_NAMESPACE

# The shell stays as PID 1, where it reaps orphaned processes.
exec unshare --net --mount --uts --pid --fork --kill-child --mount-proc \
  bash -euc "$(declare -f run_isolated); trap exit INT; run_isolated \"\$@\"; exit" testbed "$@"
