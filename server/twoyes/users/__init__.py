"""Users and their memberships in couples."""
