"""The signed-in user's account, including the flows that span packages: leaving and deleting."""
