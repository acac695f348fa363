from timekeeping.models.entries import BLOCKING_FLAGS, Flag, TimeEntry, TimeEntryRevision
from timekeeping.models.evidence import BlockedAttempt, Punch
from timekeeping.models.worker_requests import CorrectionRequest, HelpRequest, WeekSignOff

__all__ = [
    "BLOCKING_FLAGS",
    "BlockedAttempt",
    "CorrectionRequest",
    "Flag",
    "HelpRequest",
    "Punch",
    "TimeEntry",
    "TimeEntryRevision",
    "WeekSignOff",
]
