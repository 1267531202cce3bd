"""Notices of what the partner did, and their delivery by push and email."""
