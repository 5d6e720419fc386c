#!/bin/sh
# Event script of udhcpc, which passes the lease in environment variables.
if [ "$1" = bound ]; then
  printf '{"ip":"%s","prefix":%s,"gateway":"%s","dns":["%s"]}\n' "$ip" "$mask" "$router" "$dns"
fi
