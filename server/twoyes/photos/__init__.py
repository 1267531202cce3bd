"""The photo of a purchase request."""
