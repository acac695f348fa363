from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from accounts.models import User
from projects.geofence import LocationFix
from timekeeping.models import Flag, Punch

MAX_CLOCK_OFFSET = timedelta(minutes=2)
MAX_SYNC_DELAY = timedelta(minutes=10)


@dataclass(frozen=True, kw_only=True)
class DeviceTiming:
    """The clock readings of a phone and of the server for one uploaded item."""

    device_created_at: datetime
    device_sent_at: datetime
    received_at: datetime
    is_offline: bool
    # The last server time that the phone saw, plus its uptime since.
    earliest_possible_at: datetime | None = None

    @property
    def occurred_at(self) -> datetime:
        return self.device_created_at if self.is_offline else self.received_at

    @property
    def is_late_sync(self) -> bool:
        return abs(self.received_at - self.occurred_at) > MAX_SYNC_DELAY

    @property
    def has_clock_skew(self) -> bool:
        is_clock_off = abs(self.received_at - self.device_sent_at) > MAX_CLOCK_OFFSET
        # A phone that is fast within the tolerance is ahead of the server, but never of its own send time.
        is_in_future = self.device_created_at > max(self.received_at, self.device_sent_at)
        is_backdated = (
            self.earliest_possible_at is not None
            and self.earliest_possible_at - self.device_created_at > MAX_CLOCK_OFFSET
        )
        return self.is_offline and (is_clock_off or is_in_future or is_backdated)


@dataclass(frozen=True, kw_only=True)
class PunchInput:
    timing: DeviceTiming
    device_id: str
    method: Punch.Method = Punch.Method.OWN_PHONE
    # The worker whose time a foreman's phone records; None on the worker's own phone.
    user_id: UUID | None = None
    fix: LocationFix | None = None
    face_score: float | None = None
    # The time and reason that a foreman entered under Record time.
    stated_at: datetime | None = None
    reason: str = ""
    # The PM who applies this punch after its rejection. Their decision replaces the checks of the evidence.
    reviewer: User | None = None
    review_reason: str = ""

    @property
    def punched_at(self) -> datetime:
        return (self.stated_at or self.timing.occurred_at).replace(microsecond=0)

    def list_flags(self) -> list[Flag]:
        conditions = {
            Flag.LATE_SYNC: self.timing.is_late_sync,
            Flag.CLOCK_SKEW: self.timing.has_clock_skew,
            Flag.MOCK_LOCATION: self.fix is not None and self.fix.is_mocked,
            Flag.RECORDED_BY_FOREMAN: self.method == Punch.Method.FOREMAN,
        }
        return [flag for flag, is_set in conditions.items() if is_set]
