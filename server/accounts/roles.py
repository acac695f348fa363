from django.db import models


class Role(models.TextChoices):
    """In ascending order of rights."""

    WORKER = "worker", "Worker"
    FOREMAN = "foreman", "Foreman"
    PM = "pm", "Project manager"
    ADMIN = "admin", "Admin"


ROLE_RANKS = {role: rank for rank, role in enumerate(Role.values)}
CREW_ROLES = [Role.WORKER, Role.FOREMAN]
