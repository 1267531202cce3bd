"""Socket.IO events that keep the open screens of both partners current."""
