"""Who may use each route. Everyone else must be refused."""
