from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from exports.models import Export


@dataclass(frozen=True)
class Attachment:
    export: Export
    content: bytes
    content_type: str
    manual_adjustment_count: int


@dataclass(frozen=True)
class Message:
    """What one delivery carries. Every attempt at the same export produces an equal message."""

    id: UUID
    created_at: datetime
    company_name: str
    language: str
    # None in a test delivery.
    attachment: Attachment | None = None
