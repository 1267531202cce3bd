"""Checks that crashes of the server and its services neither lose nor repeat a write."""
