from datetime import UTC, datetime
from typing import Any

from django.db import models

from timekeeping.worked_time import Break


class BreakListField(models.JSONField):
    """Stores `list[Break]` in the entry's row, so that payroll reads one table with no join."""

    def from_db_value(self, value: Any, expression: Any, connection: Any) -> list[Break]:
        return [
            Break(
                start=datetime.fromisoformat(stored["start"]),
                end=stored["end"] and datetime.fromisoformat(stored["end"]),
                type=stored["type"],
                is_auto_ended=stored["isAutoEnded"],
            )
            # The value is NULL on the empty side of an outer join.
            for stored in super().from_db_value(value, expression, connection) or []
        ]

    def get_prep_value(self, value: Any) -> list[dict[str, Any]]:
        return serialize_breaks(value)


def serialize_breaks(breaks: list[Break]) -> list[dict[str, Any]]:
    return [
        {
            "start": format_instant(entry_break.start),
            "end": format_instant(entry_break.end),
            "type": entry_break.type,
            "isAutoEnded": entry_break.is_auto_ended,
        }
        for entry_break in breaks
    ]


def format_instant(instant: datetime | None) -> str | None:
    return instant.astimezone(UTC).isoformat().replace("+00:00", "Z") if instant else None
