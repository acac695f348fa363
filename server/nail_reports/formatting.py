from decimal import Decimal
from fractions import Fraction

from django.utils.translation import gettext as _

from common.formatting import format_quantity
from nail_reports.models import NailItem

TAPE_DIVISIONS_PER_INCH = 16


def format_spacing(spacing_in: Decimal | None) -> str:
    """Return `5-1/2 in` for a multiple of 1/16, as read from a tape measure, and otherwise a decimal."""
    if spacing_in is None:
        return ""
    if spacing_in * TAPE_DIVISIONS_PER_INCH % 1 == 0:
        inches = "-".join(str(part) for part in divmod(Fraction(spacing_in), 1) if part)
    else:
        inches = format_quantity(spacing_in)
    return _("%(inches)s in") % {"inches": inches}


def format_item_title(item: NailItem) -> str:
    return f"{item.get_assembly_display()} · {item.get_spacing_type_display().lower()}"
