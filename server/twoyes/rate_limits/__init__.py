"""Sliding-window rate limits, counted in PostgreSQL so that they hold while Redis is down."""
