"""What every HTTP route shares: validation, error responses and the OpenAPI description."""
