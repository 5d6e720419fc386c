#!/bin/bash
# PID 1 of a test host: gives it an /etc of its own and a read-only view of the root file system.
set -euo pipefail

# This mount point exists only inside isolate.sh, so the script fails here anywhere else.
mount -t tmpfs -o mode=755 etc /run/testbed/etc
cd /run/testbed/etc
mkdir -p alternatives avahi/services device doorctl ssh
cp /etc/ld.so.cache .
mount --bind -o ro /etc/alternatives alternatives
mount -t tmpfs -o size=64k config doorctl
mount -t tmpfs avahi /run/avahi-daemon
mount -t tmpfs dbus /run/dbus

printf '%s\n' root:x:0:0::/:/bin/false sshd:x:100:100::/:/bin/false avahi:x:101:101::/:/bin/false > passwd
printf '%s\n' root:x:0: sshd:x:100: avahi:x:101: > group
mount --rbind . /etc
mount -o remount,bind,ro /

ip link set lo up
echo ready
sleep infinity &
wait
