"""A couple's shared rules, and the changes that one partner proposes and the other confirms."""
