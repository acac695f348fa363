from exports.models.exports import Export
from exports.models.integrations import Destination, Format, Integration, Target
from exports.models.ledger import BilledTicket, ChangeMarker, ManualAdjustment, PayrollLine

__all__ = [
    "BilledTicket",
    "ChangeMarker",
    "Destination",
    "Export",
    "Format",
    "Integration",
    "ManualAdjustment",
    "PayrollLine",
    "Target",
]
