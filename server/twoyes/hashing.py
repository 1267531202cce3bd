"""Keyed hashes, for values that the server must recognize but not store."""

import hashlib
import hmac

from flask import current_app


def compute_keyed_hash(value: str) -> bytes:
    """Return the HMAC-SHA256 of `value`, keyed with SECRET_KEY."""
    secret_key: str = current_app.config["HASH_KEY"]
    return hmac.digest(secret_key.encode(), value.encode(), hashlib.sha256)
