from exports.models.exports import Export
from exports.models.integrations import Destination, Format, Integration, Target
from exports.models.ledger import BilledTicket, ChangeMarker, LedgerLine, ManualAdjustment

__all__ = [
    "BilledTicket",
    "ChangeMarker",
    "Destination",
    "Export",
    "Format",
    "Integration",
    "LedgerLine",
    "ManualAdjustment",
    "Target",
]
