#!/bin/bash
# React Native's script takes a path to the compiler but no flags for it. docs/performance.md gives the reason for this one.
exec "$STOCK_HERMESC" -fstrip-function-names "$@"
