"""The Twoyes API server."""
