"""Couples: pairing, invites, and the lock that every write of a couple takes."""
