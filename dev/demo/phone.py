import math
from datetime import datetime
from random import Random
from typing import Any
from uuid import uuid4

import time_machine

from accounts.models import User
from projects.models import Project
from sync.services.batches import process_batch

METERS_PER_LATITUDE_DEGREE = 111_195


class DemoPhone:
    """Uploads sync items as `user`, with measurements that vary but repeat from one seed to the next."""

    def __init__(self, user: User) -> None:
        self.user = user
        self.random = Random(user.full_name)

    def send_item(self, item_type: str, sent_at: datetime, *, expected_code: str = "", **fields: Any) -> None:
        item = {"id": uuid4().hex, "type": item_type, "deviceCreatedAt": sent_at.isoformat(), "isOffline": False}
        with time_machine.travel(sent_at.timestamp()):
            [result] = process_batch(
                actor=self.user, device_id=f"demo-{self.user.id}", device_sent_at=sent_at, items=[item | fields]
            )
        if result.item.code != expected_code:
            raise RuntimeError(
                f"{item_type} of {self.user.full_name} at {sent_at} has code={result.item.code!r}, "
                f"expected {expected_code!r}: {result.item.detail}"
            )

    def create_fix(self, project: Project, distance_m: float | None = None) -> dict[str, Any]:
        """Return a fix at `distance_m` from the site pin, by default inside the geofence."""
        offset_degrees = (distance_m or self.random.uniform(10, 70)) / METERS_PER_LATITUDE_DEGREE
        bearing = self.random.uniform(0, math.tau)
        return {
            "lat": project.site_lat + offset_degrees * math.cos(bearing),
            "lng": project.site_lng + offset_degrees * math.sin(bearing) / math.cos(math.radians(project.site_lat)),
            "accuracyM": self.random.randint(5, 18),
        }

    def create_evidence(self, project: Project, distance_m: float | None = None) -> dict[str, Any]:
        """Return a fix and a passing face score."""
        return {**self.create_fix(project, distance_m), "faceScore": round(self.random.uniform(0.86, 0.96), 3)}
