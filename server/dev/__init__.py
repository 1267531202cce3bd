"""The development server and its tools. The `twoyes` package imports nothing from here."""
