"""Sign-in by emailed code, and revocable sessions."""
