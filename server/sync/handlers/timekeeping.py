from functools import partial

from projects.geofence import LocationFix
from sync.handlers import timekeeping_serializers as serializers
from sync.item_types import ItemData, ItemHandlers, get_device_timing
from sync.models import SyncItem
from timekeeping.models import BlockedAttempt, Punch
from timekeeping.services import blocked_punches, punches
from timekeeping.services.punch_input import PunchInput


def handle_clock_in(method: Punch.Method, item: SyncItem, data: ItemData) -> None:
    punches.record_clock_in(
        actor=item.user,
        punch=_build_punch(item, data, method),
        entry_id=data["entry_id"],
        project_id=data["project_id"],
        cost_code_id=data.get("cost_code_id"),
    )


def handle_clock_out(method: Punch.Method, item: SyncItem, data: ItemData) -> None:
    punches.record_clock_out(actor=item.user, punch=_build_punch(item, data, method), entry_id=data.get("entry_id"))


def handle_job_switch(item: SyncItem, data: ItemData) -> None:
    punches.record_job_switch(
        actor=item.user,
        punch=_build_punch(item, data, Punch.Method.SWITCH_JOB),
        entry_id=data["entry_id"],
        new_entry_id=data["new_entry_id"],
        project_id=data["project_id"],
        cost_code_id=data.get("cost_code_id"),
    )


def handle_break_start(method: Punch.Method, item: SyncItem, data: ItemData) -> None:
    punches.record_break_start(
        actor=item.user,
        punch=_build_punch(item, data, method),
        break_type=data["break_type"],
        entry_id=data.get("entry_id"),
    )


def handle_break_end(method: Punch.Method, item: SyncItem, data: ItemData) -> None:
    punches.record_break_end(actor=item.user, punch=_build_punch(item, data, method), entry_id=data.get("entry_id"))


def handle_blocked_attempt(kind: BlockedAttempt.Kind, item: SyncItem, data: ItemData) -> None:
    blocked_punches.log_blocked_attempt(
        actor=item.user, kind=kind, punch=_build_punch(item, data), project_id=data.get("project_id")
    )


def handle_help_request(item: SyncItem, data: ItemData) -> None:
    timing = get_device_timing(item, data)
    # The foreman records this time, so take only its age from the phone's clock.
    attempt_age = timing.device_created_at - min(data["first_attempt_at"], timing.device_created_at)
    blocked_punches.request_help(
        actor=item.user,
        project_id=data["project_id"],
        punch_type=data["punch_type"],
        cause=data["cause"],
        first_attempt_at=timing.occurred_at - attempt_age,
    )


def _build_punch(item: SyncItem, data: ItemData, method: Punch.Method = Punch.Method.OWN_PHONE) -> PunchInput:
    return PunchInput(
        timing=get_device_timing(item, data),
        device_id=item.device_id,
        method=method,
        user_id=data.get("user_id"),
        fix=_get_fix(data),
        face_score=data.get("face_score"),
        stated_at=data.get("stated_at"),
        reason=data.get("reason", ""),
        reviewer=item.resolved_by,
        review_reason=item.resolution_reason,
    )


def _get_fix(data: ItemData) -> LocationFix | None:
    if any(data.get(name) is None for name in ("lat", "lng", "accuracy_m")):
        return None
    return LocationFix(data["lat"], data["lng"], data["accuracy_m"], data.get("is_mocked", False))


PUNCH_HANDLERS: ItemHandlers = {
    serializers.ClockInItemSerializer: partial(handle_clock_in, Punch.Method.OWN_PHONE),
    serializers.ClockOutItemSerializer: partial(handle_clock_out, Punch.Method.OWN_PHONE),
    serializers.BreakStartItemSerializer: partial(handle_break_start, Punch.Method.OWN_PHONE),
    serializers.BreakEndItemSerializer: partial(handle_break_end, Punch.Method.OWN_PHONE),
    serializers.SwitchJobItemSerializer: handle_job_switch,
    serializers.CrewClockInItemSerializer: partial(handle_clock_in, Punch.Method.CREW_MODE),
    serializers.CrewClockOutItemSerializer: partial(handle_clock_out, Punch.Method.CREW_MODE),
    serializers.CrewBreakStartItemSerializer: partial(handle_break_start, Punch.Method.CREW_MODE),
    serializers.CrewBreakEndItemSerializer: partial(handle_break_end, Punch.Method.CREW_MODE),
    serializers.ForemanClockInItemSerializer: partial(handle_clock_in, Punch.Method.FOREMAN),
    serializers.ForemanClockOutItemSerializer: partial(handle_clock_out, Punch.Method.FOREMAN),
}

HANDLERS: ItemHandlers = {
    **PUNCH_HANDLERS,
    serializers.OutsideFenceAttemptItemSerializer: partial(handle_blocked_attempt, BlockedAttempt.Kind.OUTSIDE_FENCE),
    serializers.FaceMismatchItemSerializer: partial(handle_blocked_attempt, BlockedAttempt.Kind.FACE_MISMATCH),
    serializers.HelpRequestItemSerializer: handle_help_request,
}
