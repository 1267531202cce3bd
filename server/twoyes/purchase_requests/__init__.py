"""Purchase requests: the state machine, the timeline and History."""
