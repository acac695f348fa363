from timekeeping.models import Punch
from timekeeping.tests.helpers import create_entry


def create_punched_entry(*args, **fields):
    entry = create_entry(*args, **fields)
    times = dict.fromkeys(["punched_at", "device_created_at", "received_at"], entry.in_at)
    Punch.objects.create(company=entry.company, entry=entry, recorded_by=entry.user, type=Punch.Type.CLOCK_IN, **times)
    return entry
