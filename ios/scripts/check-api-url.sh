#!/bin/sh
# Xcode build phase. react-native-config builds without complaint when API_URL is missing.
set -eu

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

if ! grep -Eqs "^API_URL=[\"']?https?://" "$env_file"; then
  echo "error: API_URL is not set in $env_file. Copy .env.example to .env." >&2
  exit 1
fi

if [ "$CONFIGURATION" != Debug ] && grep -Eq "^API_URL=[\"']?http://" "$env_file"; then
  echo "error: A release build requires an https API_URL in $env_file." >&2
  exit 1
fi
