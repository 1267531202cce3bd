"""A couple's History as a CSV file."""
